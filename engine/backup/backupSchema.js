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
const textSchema = v.pipe(defineText(MAX_TEXT_LENGTH), v.nonEmpty());
const dateSchema = v.pipe(v.string(), v.check(isValidDate), ...dateRange);
const timeSchema = v.pipe(v.string(), v.check(isValidTime));
const instantSchema = v.pipe(
  v.string(),
  v.check((value) => new Date(value).toJSON() === value),
);
const epochMsSchema = v.pipe(v.number(), v.safeInteger());
const positiveIntegerSchema = v.pipe(defineRange(1, MAX_ORDINAL), v.integer());
const houseSchema = v.pipe(defineRange(1, 12), v.integer());
const eclipticLongitudeSchema = v.pipe(v.number(), v.minValue(0), v.ltValue(360));

const profileSchema = v.object({
  id: v.literal(PROFILE_ID),
  label: v.nullable(defineText(MAX_LABEL_LENGTH)),
  birthDate: dateSchema,
  birthTime: v.nullable(timeSchema),
  timeUnknown: v.boolean(),
  placeName: v.nullable(textSchema),
  latitude: v.pipe(v.number(), v.gtValue(-MAX_LATITUDE), v.ltValue(MAX_LATITUDE)),
  longitude: defineRange(-MAX_LONGITUDE, MAX_LONGITUDE),
  zoneName: v.nullable(textSchema),
  utcOffsetMinutes: defineRange(MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  birthUtc: instantSchema,
  houseSystem: v.picklist(['placidus', 'whole']),
  chartVersion: positiveIntegerSchema,
  updatedAt: epochMsSchema,
});

const natalPointSchema = v.object({
  body: v.picklist(NATAL_BODIES),
  longitude: eclipticLongitudeSchema,
  sign: v.picklist(SIGNS),
  degreeInSign: v.pipe(v.number(), v.minValue(0), v.ltValue(30)),
  house: v.nullable(houseSchema),
  retrograde: v.boolean(),
});

const chartSchema = v.object({
  chartVersion: positiveIntegerSchema,
  points: v.array(natalPointSchema),
  cusps: v.array(v.object({ house: houseSchema, longitude: eclipticLongitudeSchema })),
});

const transitHitSchema = v.object({
  transitBody: v.picklist(PLANETS),
  aspect: v.picklist(Object.keys(ASPECTS)),
  natalBody: v.picklist(NATAL_BODIES),
  house: v.nullable(houseSchema),
  orb: defineRange(0, MAX_ORB_DEGREES),
  applying: v.boolean(),
  score: defineRange(0, MAX_HIT_SCORE),
  rank: positiveIntegerSchema,
  contextText: textSchema,
});

const adviceItemsSchema = v.pipe(v.array(textSchema), v.maxLength(MAX_ADVICE_COUNT));

const readingSchema = v.object({
  date: dateSchema,
  chartVersion: positiveIntegerSchema,
  zoneName: textSchema,
  vibeScore: v.picklist(SCORES),
  vibeSum: v.pipe(v.number(), v.finite()),
  vibeText: textSchema,
  toneWord: textSchema,
  doItems: adviceItemsSchema,
  doHitRanks: v.array(positiveIntegerSchema),
  avoidItems: adviceItemsSchema,
  avoidHitRanks: v.array(positiveIntegerSchema),
  focusArea: v.picklist(FOCUS_AREAS),
  focusHouse: v.nullable(houseSchema),
  focusText: textSchema,
  moonPhase: v.picklist(MOON_PHASE_NAMES),
  moonSign: v.picklist(SIGNS),
  createdAt: epochMsSchema,
  hits: v.array(transitHitSchema),
});

const journalEntrySchema = v.object({
  date: dateSchema,
  mood: v.nullable(v.picklist(SCORES)),
  note: defineText(MAX_NOTE_LENGTH),
  updatedAt: epochMsSchema,
});

/** The content of a backup file, apart from its `format` and `formatVersion` fields. */
export const BACKUP_SCHEMA = v.object({
  createdUtc: v.pipe(instantSchema, ...dateRange),
  profile: profileSchema,
  charts: v.array(chartSchema),
  readings: v.array(readingSchema),
  journal: v.array(journalEntrySchema),
  preferences: v.object({
    dailyEnabled: v.boolean(),
    dailyTime: timeSchema,
    skyAlerts: v.boolean(),
    offerAnswered: v.boolean(),
    lockEnabled: v.boolean(),
  }),
});

/** Returns whether `text` is a date that a backup file can hold. */
export function isStorableDate(text) {
  return v.is(dateSchema, text);
}
