// Each parser returns `{ value }` or `{ errorCode }` for any text.
import { parseCoordinateNotation } from './coordinateNotation';
import { isSupportedOffset, MAX_LATITUDE, MAX_LONGITUDE } from './limits';
import { normalizeNumberText } from './numberText';
import { parseOffsetNotation } from './offsetNotation';

const MAX_TEXT_LENGTH = 64;

function parseTypedNumber(text, { parseNotation, isInRange }) {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { errorCode: 'empty' };
  if (normalizedText.length > MAX_TEXT_LENGTH) return { errorCode: 'malformed' };

  const { value, errorCode } = parseNotation(normalizedText);
  if (errorCode) return { errorCode };
  if (!isInRange(value)) return { errorCode: 'outOfRange' };
  return { value: Object.is(value, -0) ? 0 : value };
}

/**
 * Parses degrees, north positive.
 * Error codes: 'empty', 'malformed', 'outOfRange', 'wrongAxis', 'conflictingSign'.
 */
export function parseLatitude(text) {
  return parseTypedNumber(text, {
    parseNotation: (notation) => parseCoordinateNotation(notation, { n: '+', s: '-' }),
    isInRange: (degrees) => Math.abs(degrees) < MAX_LATITUDE,
  });
}

/** Parses degrees, east positive. The error codes are those of `parseLatitude`. */
export function parseLongitude(text) {
  return parseTypedNumber(text, {
    parseNotation: (notation) => parseCoordinateNotation(notation, { e: '+', w: '-' }),
    isInRange: (degrees) => Math.abs(degrees) <= MAX_LONGITUDE,
  });
}

/**
 * Parses minutes ahead of UTC.
 * Error codes: 'empty', 'malformed', 'outOfRange', 'probablyHours', 'ambiguousUnit'.
 */
export function parseUtcOffset(text) {
  return parseTypedNumber(text, {
    parseNotation: parseOffsetNotation,
    isInRange: isSupportedOffset,
  });
}
