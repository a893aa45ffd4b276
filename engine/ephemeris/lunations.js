import { millisecondsInDay } from 'date-fns/constants';
import { getSignedDifference } from '../angles';
import { findTime } from './findTime';
import { interpolateLongitude } from './segments';

/** The Moon's longitude minus the Sun's at each type of lunation, in degrees. */
export const LUNATION_ANGLES = { newMoon: 0, firstQuarter: 90, fullMoon: 180, lastQuarter: 270 };

const MEAN_NEW_MOON_MS = Date.parse('2000-01-06T14:20:00Z');
const SYNODIC_MONTH_MS = 29.530588861 * millisecondsInDay;

/** An upper bound on the time between a true lunation and the mean one. */
const MAX_DEVIATION_MS = millisecondsInDay;

function getMeanTime(type, monthIndex) {
  return MEAN_NEW_MOON_MS + (monthIndex + LUNATION_ANGLES[type] / 360) * SYNODIC_MONTH_MS;
}

/** Returns the first synodic month whose lunation of `type` can be at or after `timeMs`. */
function getFirstMonthIndex(type, timeMs) {
  return Math.ceil((timeMs - MAX_DEVIATION_MS - getMeanTime(type, 0)) / SYNODIC_MONTH_MS);
}

function computeLunation(type, monthIndex) {
  const getOffset = (trialMs) =>
    getSignedDifference(
      interpolateLongitude('Moon', trialMs) - interpolateLongitude('Sun', trialMs),
      LUNATION_ANGLES[type],
    );
  const meanMs = getMeanTime(type, monthIndex);
  const timeMs = findTime(getOffset, {
    startMs: meanMs - MAX_DEVIATION_MS,
    endMs: meanMs + MAX_DEVIATION_MS,
  });
  return { type, body: 'Moon', timeMs, longitude: interpolateLongitude('Moon', timeMs) };
}

/** Returns `{ type, body, timeMs, longitude }` for the first lunation of `type` after `timeMs`. */
export function findNextLunation(type, timeMs) {
  const monthIndex = getFirstMonthIndex(type, timeMs);
  const lunation = computeLunation(type, monthIndex);
  return lunation.timeMs > timeMs ? lunation : computeLunation(type, monthIndex + 1);
}

/** Returns the lunations of `type` in [`startMs`, `endMs`), in time order. */
export function findLunations({ type, startMs, endMs }) {
  const lunations = [];
  let monthIndex = getFirstMonthIndex(type, startMs);
  while (getMeanTime(type, monthIndex) - MAX_DEVIATION_MS < endMs) {
    lunations.push(computeLunation(type, monthIndex));
    monthIndex += 1;
  }
  return lunations.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}
