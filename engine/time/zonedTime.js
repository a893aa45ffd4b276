// Conversions between ISO UTC instants and the date and clock time of a named zone.
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { parseInstant } from '../instants';
import { addDaysToDate } from './calendar';
import {
  getUtcOffsetMs,
  listNearbyOffsetsMs,
  listValidOffsetsMs,
  parseLocalMs,
} from './utcOffsets';

const MIDNIGHT = '00:00';
const NOON = '12:00';

function convertUtcToLocal({ instantUtc, zoneName }) {
  const instantMs = parseInstant(instantUtc);
  const localMs = instantMs + getUtcOffsetMs(zoneName, instantMs);
  const [date, isoTime] = new Date(localMs).toISOString().split('T');
  return { date, time: isoTime.slice(0, 'HH:mm'.length) };
}

export function getLocalDate({ instantUtc, zoneName }) {
  return convertUtcToLocal({ instantUtc, zoneName }).date;
}

/** Returns 'HH:mm', with the seconds truncated. */
export function getLocalTime({ instantUtc, zoneName }) {
  return convertUtcToLocal({ instantUtc, zoneName }).time;
}

/**
 * Returns the instant of a clock time. A repeated time gives the earlier instant, and a skipped
 * time moves forward by the length of the gap.
 */
export function convertLocalToUtc({ date, time, zoneName }) {
  const localMs = parseLocalMs(date, time);
  const offsetMs =
    listValidOffsetsMs(zoneName, localMs)[0] ?? listNearbyOffsetsMs(zoneName, localMs)[0];
  return new Date(localMs - offsetMs).toISOString();
}

export function getLocalNoonUtc({ date, zoneName }) {
  return convertLocalToUtc({ date, time: NOON, zoneName });
}

/** Returns the local day as `startUtc` (inclusive) and `endUtc` (exclusive). */
export function getLocalDayBounds({ date, zoneName }) {
  return {
    startUtc: convertLocalToUtc({ date, time: MIDNIGHT, zoneName }),
    endUtc: convertLocalToUtc({ date: addDaysToDate(date, 1), time: MIDNIGHT, zoneName }),
  };
}

/** Returns the instant of a clock time at `utcOffsetMinutes`, rounded to a whole second. */
export function subtractUtcOffset({ date, time, utcOffsetMinutes }) {
  if (!Number.isFinite(utcOffsetMinutes)) {
    throw new RangeError(`Expected a finite utcOffsetMinutes, got ${utcOffsetMinutes}`);
  }
  const offsetMs = Math.round(utcOffsetMinutes * secondsInMinute) * millisecondsInSecond;
  return new Date(parseLocalMs(date, time) - offsetMs).toISOString();
}

/** Returns `{ startUtc, endUtc }` for the local days from `firstDate` to `lastDate`, inclusive. */
export function getDateRangeBounds({ firstDate, lastDate, zoneName }) {
  return {
    startUtc: getLocalDayBounds({ date: firstDate, zoneName }).startUtc,
    endUtc: getLocalDayBounds({ date: lastDate, zoneName }).endUtc,
  };
}
