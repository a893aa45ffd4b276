// `localMs` is a wall-clock date and time, encoded as if it were a UTC timestamp.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { isValidDate, isValidTime } from './calendar';
import { findHistoricalOffsetMs } from './historicalOffsets';
import { findZoneFormatter, getIntlOffsetMs } from './intlOffsets';

/** Returns whether the device can resolve `zoneName`, under its current or former name. */
export function isKnownZone(zoneName) {
  return findZoneFormatter(zoneName) !== null;
}

/** Returns local time minus UTC at `instantMs`. Throws if `zoneName` cannot be resolved. */
export function getUtcOffsetMs(zoneName, instantMs) {
  return findHistoricalOffsetMs(zoneName, instantMs) ?? getIntlOffsetMs(zoneName, instantMs);
}

export function parseLocalMs(date, time) {
  if (!isValidDate(date) || !isValidTime(time)) {
    throw new RangeError(`Expected date YYYY-MM-DD and time HH:mm, got "${date}" and "${time}"`);
  }
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the distinct offsets in effect within a day of `localMs`, in time order. */
export function listNearbyOffsetsMs(zoneName, localMs) {
  const instantsMs = [localMs - millisecondsInDay, localMs, localMs + millisecondsInDay];
  return [...new Set(instantsMs.map((instantMs) => getUtcOffsetMs(zoneName, instantMs)))];
}

/** Returns the offsets under which clocks in `zoneName` showed `localMs`, in time order. */
export function listValidOffsetsMs(zoneName, localMs) {
  return listNearbyOffsetsMs(zoneName, localMs).filter(
    (offsetMs) => getUtcOffsetMs(zoneName, localMs - offsetMs) === offsetMs,
  );
}

/**
 * Returns the UTC offsets of a clock time in minutes, east positive and possibly fractional: none
 * if clocks skipped it, and two, earlier instant first, if they repeated it.
 * Throws if `zoneName` cannot be resolved.
 */
export function resolveUtcOffsets({ zoneName, localDate, localTime }) {
  const offsetsMs = listValidOffsetsMs(zoneName, parseLocalMs(localDate, localTime));
  return offsetsMs.map((offsetMs) => offsetMs / millisecondsInMinute);
}
