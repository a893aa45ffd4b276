import { connectToDatabase } from '../database/connection';
import { saveEntries } from '../database/journalRepository';
import { saveLockEnabled } from '../database/preferenceRepository';
import { buildReading } from '../engine/reading/buildReading';
import { SCORES } from '../engine/reading/limits';
import { addDaysToDate, listDates } from '../engine/time/calendar';
import { getLocalDate, getLocalNoonUtc } from '../engine/time/zonedTime';
import { createStores } from '../stores/createStores';

const SAMPLE_NOTES = [
  'Finally sent the message. It went better than the version in my head.',
  'Slow start. A long walk by the river helped more than I expected.',
  'Said yes to too many things again. Next week I will leave one evening free, and not apologize for it.',
  'Worked on the outline for an hour and lost track of time.',
  'Café, library, early night.',
  '',
];

function createSampleEntries({ today, entryCount, dayInterval, updatedAt }) {
  return Array.from({ length: entryCount }, (_, index) => ({
    date: addDaysToDate(today, -1 - index * dayInterval),
    mood: SCORES[(3 * index + 3) % SCORES.length],
    note: SAMPLE_NOTES[index % SAMPLE_NOTES.length],
    updatedAt,
  }));
}

/**
 * Saves `birthData` as if the app had been opened on each of the `pastReadingCount` days before the
 * date on `clock`, with `entryCount` journal entries that are `entryDayInterval` days apart.
 */
export function saveSampleData({ openDatabase, clock }, sample) {
  const { birthData, pastReadingCount = 0, entryCount = 0, entryDayInterval = 1 } = sample;
  const database = connectToDatabase(openDatabase);
  const zoneName = clock.getZoneName();
  let nowUtc = clock.getNowUtc();
  const today = getLocalDate({ instantUtc: nowUtc, zoneName });
  const services = { buildReading, clock: { ...clock, getNowUtc: () => nowUtc } };
  const { clockStore, profileStore, readingStore } = createStores({ services, database });

  profileStore.getState().saveBirthData(birthData);
  for (const date of listDates(addDaysToDate(today, -pastReadingCount), pastReadingCount)) {
    nowUtc = getLocalNoonUtc({ date, zoneName });
    clockStore.getState().refreshClock();
    readingStore.getState().saveTodayReading();
  }
  const updatedAt = Date.parse(nowUtc);
  saveEntries(
    database,
    createSampleEntries({ today, entryCount, dayInterval: entryDayInterval, updatedAt }),
  );
  saveLockEnabled(database, sample.isLockEnabled ?? false);
}
