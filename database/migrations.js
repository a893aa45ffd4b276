/**
 * SQL scripts by schema version: the script at index N upgrades `user_version` N to N + 1.
 * A released script never changes. Column names equal the field names of the records.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE Chart (
    chartVersion INTEGER PRIMARY KEY CHECK (chartVersion >= 1)
  ) STRICT;

  CREATE TABLE Profile (
    id TEXT PRIMARY KEY CHECK (id = 'owner'),
    label TEXT,
    birthDate TEXT NOT NULL CHECK (birthDate IS date(birthDate) AND birthDate >= '1900-01-01'),
    birthTime TEXT CHECK (birthTime IS strftime('%H:%M', birthTime)),
    timeUnknown INTEGER NOT NULL CHECK (timeUnknown = (birthTime IS NULL)),
    placeName TEXT,
    latitude REAL NOT NULL CHECK (abs(latitude) < 90),
    longitude REAL NOT NULL CHECK (abs(longitude) <= 180),
    zoneName TEXT,
    utcOffsetMinutes REAL NOT NULL CHECK (utcOffsetMinutes BETWEEN -720 AND 840),
    birthUtc TEXT NOT NULL,
    houseSystem TEXT NOT NULL CHECK (houseSystem IN ('placidus', 'whole')),
    chartVersion INTEGER NOT NULL REFERENCES Chart,
    updatedAt INTEGER NOT NULL,
    CHECK (houseSystem = 'whole' OR abs(latitude) <= 66.5)
  ) STRICT;

  CREATE TABLE NatalPoint (
    id INTEGER PRIMARY KEY,
    chartVersion INTEGER NOT NULL REFERENCES Chart ON DELETE CASCADE,
    body TEXT NOT NULL,
    longitude REAL NOT NULL CHECK (longitude >= 0 AND longitude < 360),
    sign TEXT NOT NULL,
    degreeInSign REAL NOT NULL CHECK (degreeInSign >= 0 AND degreeInSign < 30),
    house INTEGER CHECK (house BETWEEN 1 AND 12),
    retrograde INTEGER NOT NULL CHECK (retrograde IN (0, 1)),
    UNIQUE (chartVersion, body)
  ) STRICT;

  CREATE TABLE HouseCusp (
    id INTEGER PRIMARY KEY,
    chartVersion INTEGER NOT NULL REFERENCES Chart ON DELETE CASCADE,
    house INTEGER NOT NULL CHECK (house BETWEEN 1 AND 12),
    longitude REAL NOT NULL CHECK (longitude >= 0 AND longitude < 360),
    UNIQUE (chartVersion, house)
  ) STRICT;

  CREATE TABLE Reading (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    chartVersion INTEGER NOT NULL REFERENCES Chart,
    zoneName TEXT NOT NULL,
    vibeScore INTEGER NOT NULL CHECK (vibeScore BETWEEN 1 AND 5),
    vibeSum REAL NOT NULL,
    vibeText TEXT NOT NULL,
    toneWord TEXT NOT NULL,
    doItems TEXT NOT NULL CHECK (json_array_length(doItems) <= 3),
    doHitRanks TEXT NOT NULL CHECK (json_array_length(doHitRanks) = json_array_length(doItems)),
    avoidItems TEXT NOT NULL CHECK (json_array_length(avoidItems) <= 3),
    avoidHitRanks TEXT NOT NULL
      CHECK (json_array_length(avoidHitRanks) = json_array_length(avoidItems)),
    focusArea TEXT NOT NULL,
    focusHouse INTEGER CHECK (focusHouse BETWEEN 1 AND 12),
    focusText TEXT NOT NULL,
    moonPhase TEXT NOT NULL,
    moonSign TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE TransitHit (
    id INTEGER PRIMARY KEY,
    readingId TEXT NOT NULL REFERENCES Reading ON DELETE CASCADE,
    transitBody TEXT NOT NULL,
    aspect TEXT NOT NULL CHECK (aspect IN ('conj', 'sext', 'square', 'trine', 'opp')),
    natalBody TEXT NOT NULL,
    house INTEGER CHECK (house BETWEEN 1 AND 12),
    orb REAL NOT NULL CHECK (orb >= 0),
    applying INTEGER NOT NULL CHECK (applying IN (0, 1)),
    score REAL NOT NULL CHECK (score >= 0),
    rank INTEGER NOT NULL CHECK (rank >= 1),
    contextText TEXT NOT NULL,
    UNIQUE (readingId, rank)
  ) STRICT;

  CREATE TABLE JournalEntry (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    note TEXT NOT NULL CHECK (length(note) <= 2000),
    searchText TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE NotificationPref (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    dailyEnabled INTEGER NOT NULL CHECK (dailyEnabled IN (0, 1)),
    dailyTime TEXT NOT NULL CHECK (dailyTime IS strftime('%H:%M', dailyTime)),
    skyAlerts INTEGER NOT NULL CHECK (skyAlerts IN (0, 1)),
    scheduledIds TEXT NOT NULL CHECK (json_type(scheduledIds) = 'array'),
    scheduledZoneName TEXT,
    permissionDenied INTEGER NOT NULL CHECK (permissionDenied IN (0, 1)),
    offerAnswered INTEGER NOT NULL CHECK (offerAnswered IN (0, 1))
  ) STRICT;

  CREATE TABLE LockPref (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lockEnabled INTEGER NOT NULL CHECK (lockEnabled IN (0, 1))
  ) STRICT;
  `,
];
