import * as v from 'valibot';
import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  MAX_UTC_OFFSET_MINUTES,
  MIN_BIRTH_DATE,
  MIN_UTC_OFFSET_MINUTES,
} from '../birth/limits';
import { MAX_LABEL_LENGTH, PROFILE_ID } from '../birth/profile';
import { MAX_NOTE_LENGTH } from '../journal/entries';
import { FOCUS_AREAS } from '../reading/focusAreas';
import { SCORES } from '../reading/limits';
import { MOON_PHASE_NAMES } from '../sky/moonPhase';
import { isValidDate, isValidTime } from '../time/calendar';
import { ASPECTS } from '../transits/aspects';
import { MAX_HIT_SCORE } from '../transits/transitHits';
import { NATAL_BODIES, PLANETS, SIGNS } from '../zodiac';

const MAX_TEXT_LENGTH = 1000;
const MAX_ADVICE_COUNT = 3;
const MAX_ORB_DEGREES = 8;

/** Leaves room to increment a chart version within a 32-bit integer. */
const MAX_ORDINAL = 1_000_000_000;

/** Calculations for a much later date would block the app while Pluto's orbit is integrated. */
const MAX_DATE = '2199-12-31';

const defineRange = (minimum, maximum) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
const defineText = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength));

const dateRange = [v.minValue(MIN_BIRTH_DATE), v.maxValue(MAX_DATE)];
const text = v.pipe(defineText(MAX_TEXT_LENGTH), v.nonEmpty());
const date = v.pipe(v.string(), v.check(isValidDate), ...dateRange);
const time = v.pipe(v.string(), v.check(isValidTime));
const instant = v.pipe(
  v.string(),
  v.check((value) => new Date(value).toJSON() === value),
);
const epochMs = v.pipe(v.number(), v.safeInteger());
const positiveInteger = v.pipe(defineRange(1, MAX_ORDINAL), v.integer());
const house = v.pipe(defineRange(1, 12), v.integer());
const eclipticLongitude = v.pipe(v.number(), v.minValue(0), v.ltValue(360));

const profile = v.object({
  id: v.literal(PROFILE_ID),
  label: v.nullable(defineText(MAX_LABEL_LENGTH)),
  birthDate: date,
  birthTime: v.nullable(time),
  timeUnknown: v.boolean(),
  placeName: v.nullable(text),
  latitude: v.pipe(v.number(), v.gtValue(-MAX_LATITUDE), v.ltValue(MAX_LATITUDE)),
  longitude: defineRange(-MAX_LONGITUDE, MAX_LONGITUDE),
  zoneName: v.nullable(text),
  utcOffsetMinutes: defineRange(MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  birthUtc: instant,
  houseSystem: v.picklist(['placidus', 'whole']),
  chartVersion: positiveInteger,
  updatedAt: epochMs,
});

const natalPoint = v.object({
  body: v.picklist(NATAL_BODIES),
  longitude: eclipticLongitude,
  sign: v.picklist(SIGNS),
  degreeInSign: v.pipe(v.number(), v.minValue(0), v.ltValue(30)),
  house: v.nullable(house),
  retrograde: v.boolean(),
});

const chart = v.object({
  chartVersion: positiveInteger,
  points: v.array(natalPoint),
  cusps: v.array(v.object({ house, longitude: eclipticLongitude })),
});

const transitHit = v.object({
  transitBody: v.picklist(PLANETS),
  aspect: v.picklist(Object.keys(ASPECTS)),
  natalBody: v.picklist(NATAL_BODIES),
  house: v.nullable(house),
  orb: defineRange(0, MAX_ORB_DEGREES),
  applying: v.boolean(),
  score: defineRange(0, MAX_HIT_SCORE),
  rank: positiveInteger,
  contextText: text,
});

const adviceItems = v.pipe(v.array(text), v.maxLength(MAX_ADVICE_COUNT));

const reading = v.object({
  date,
  chartVersion: positiveInteger,
  zoneName: text,
  vibeScore: v.picklist(SCORES),
  vibeSum: v.pipe(v.number(), v.finite()),
  vibeText: text,
  toneWord: text,
  doItems: adviceItems,
  doHitRanks: v.array(positiveInteger),
  avoidItems: adviceItems,
  avoidHitRanks: v.array(positiveInteger),
  focusArea: v.picklist(FOCUS_AREAS),
  focusHouse: v.nullable(house),
  focusText: text,
  moonPhase: v.picklist(MOON_PHASE_NAMES),
  moonSign: v.picklist(SIGNS),
  createdAt: epochMs,
  hits: v.array(transitHit),
});

const journalEntry = v.object({
  date,
  mood: v.nullable(v.picklist(SCORES)),
  note: defineText(MAX_NOTE_LENGTH),
  updatedAt: epochMs,
});

/** The content of a backup file, apart from its `format` and `formatVersion` fields. */
export const BACKUP_SCHEMA = v.object({
  createdUtc: v.pipe(instant, ...dateRange),
  profile,
  charts: v.array(chart),
  readings: v.array(reading),
  journal: v.array(journalEntry),
  preferences: v.object({
    dailyEnabled: v.boolean(),
    dailyTime: time,
    skyAlerts: v.boolean(),
    offerAnswered: v.boolean(),
    lockEnabled: v.boolean(),
  }),
});
