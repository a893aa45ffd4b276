import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { MAX_UTC_OFFSET_MINUTES } from './limits';
import { applySign, DECIMAL_SOURCE, splitSign } from './numberText';

const MAX_OFFSET_HOURS = MAX_UTC_OFFSET_MINUTES / minutesInHour;
/** Every time zone in use today is offset by a multiple of this. */
const ZONE_STEP_MINUTES = 15;

const PARENTHESIZED_PATTERN = /^\((.+)\)$/;
const UTC_PREFIX_PATTERN = /^(utc|gmt) ?/;

/** 5:30, 5h30 or 0:09:21. */
const CLOCK_PATTERN = /^(\d{1,2})(?::| ?h ?)([0-5]\d)(?::([0-5]\d))?$/;
/** ISO 8601's hhmm: four digits after a sign, or with a leading zero. */
const COMPACT_CLOCK_PATTERN = /^([+-] ?\d\d|0\d)(\d\d)$/;
/** 5, 5.5 or 5.5 hours. */
const HOURS_PATTERN = /^(\d{1,2})(?:\.(\d+))? ?(h|hrs?|hours?)?$/;
/** 240, 44.5 or 240 min. */
const MINUTES_PATTERN = new RegExp(`^(${DECIMAL_SOURCE}) ?(m|mins?|minutes?)?$`);
/** 053 is more probably an incomplete 0530 than a count of minutes. */
const ZERO_PADDED_PATTERN = /^0\d\d/;
/** 400, 530 or 545, which can be 4:00, 5:30 or 5:45 without the colon. */
const COLONLESS_CLOCK_PATTERN = /^\d(00|30|45)$/;

/** "5.30" and "5.45" are common spellings of 5:30 and 5:45. Any other fraction is ambiguous. */
const MINUTES_BY_HOUR_FRACTION = { 0: 0, '00': 0, 25: 15, 30: 30, 45: 45, 5: 30, 50: 30, 75: 45 };

function parseClock(unsignedText) {
  const match = unsignedText.match(CLOCK_PATTERN);
  if (!match) return null;
  const [hours, minutes, seconds] = match.slice(1).map((field) => Number(field ?? 0));
  return { value: hours * minutesInHour + minutes + seconds / secondsInMinute };
}

function parseHours(unsignedText, hasUtcPrefix) {
  const [, hours, fraction = '0', unit] = unsignedText.match(HOURS_PATTERN) ?? [];
  if (!hours || !(unit || hasUtcPrefix)) return null;
  const minutes = MINUTES_BY_HOUR_FRACTION[fraction];
  if (minutes === undefined) return { errorCode: 'malformed' };
  return { value: Number(hours) * minutesInHour + minutes };
}

function parseMinutes(unsignedText, hasUtcPrefix) {
  const [, digits, unit] = unsignedText.match(MINUTES_PATTERN) ?? [];
  if (!digits) return { errorCode: 'malformed' };
  const value = Number(digits);
  if (unit || value === 0) return { value };
  if (hasUtcPrefix || ZERO_PADDED_PATTERN.test(digits)) return { errorCode: 'malformed' };
  if (COLONLESS_CLOCK_PATTERN.test(digits) && value % ZONE_STEP_MINUTES !== 0) {
    return { errorCode: 'ambiguousUnit' };
  }
  return value <= MAX_OFFSET_HOURS ? { errorCode: 'probablyHours' } : { value };
}

/** Parses normalized `text` to `{ value }` in minutes ahead of UTC, or `{ errorCode }`. */
export function parseOffsetNotation(text) {
  const label = text.replace(PARENTHESIZED_PATTERN, '$1');
  const hasUtcPrefix = UTC_PREFIX_PATTERN.test(label);
  const signedText = label.replace(UTC_PREFIX_PATTERN, '').replace(COMPACT_CLOCK_PATTERN, '$1:$2');
  if (signedText === '') return { value: 0 };

  const { sign, unsignedText } = splitSign(signedText);
  const { value, errorCode } =
    parseClock(unsignedText) ??
    parseHours(unsignedText, hasUtcPrefix) ??
    parseMinutes(unsignedText, hasUtcPrefix);
  return errorCode ? { errorCode } : { value: applySign(sign, value) };
}
