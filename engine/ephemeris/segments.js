import { millisecondsInDay } from 'date-fns/constants';
import { getSignedDifference, normalizeDegrees } from '../angles';
import { memoizeByGroup } from '../memoize';
import { evaluateCubic, evaluateCubicSlope, fitCubic } from './cubic';
import { findTime } from './findTime';
import { getSample, MAX_CACHED_SAMPLES, SAMPLING } from './samples';

export function getSegmentLengthMs(body) {
  return SAMPLING[body].segmentDays * millisecondsInDay;
}

function splitAtStation(cubic, startMs, endMs) {
  const getSpeed = (timeMs) => evaluateCubicSlope(cubic, timeMs - startMs);
  if (getSpeed(startMs) * getSpeed(endMs) >= 0) return [{ startMs, endMs }];

  const stationMs = findTime(getSpeed, { startMs, endMs });
  return [
    { startMs, endMs: stationMs },
    { startMs: stationMs, endMs },
  ];
}

/**
 * Returns the motion of `body` between the grid times `index` and `index + 1`:
 * `getLongitude(timeMs)` in [0, 360) degrees, and the one or two `arcs` on which it is monotonic.
 */
export const getSegment = memoizeByGroup((body, index) => {
  const length = getSegmentLengthMs(body);
  const startMs = index * length;
  const endMs = startMs + length;
  const start = getSample(body, startMs);
  const end = getSample(body, endMs);
  const cubic = fitCubic({
    startValue: start.longitude,
    startSlope: start.speed / millisecondsInDay,
    endValue: start.longitude + getSignedDifference(end.longitude, start.longitude),
    endSlope: end.speed / millisecondsInDay,
    length,
  });
  // Adjacent segments must agree exactly where they meet, or a crossing there could be lost.
  const getLongitude = (timeMs) =>
    timeMs === endMs ? end.longitude : normalizeDegrees(evaluateCubic(cubic, timeMs - startMs));

  const arcs = splitAtStation(cubic, startMs, endMs).map((arc) => ({
    startMs: arc.startMs,
    endMs: arc.endMs,
    startLongitude: getLongitude(arc.startMs),
    endLongitude: getLongitude(arc.endMs),
  }));
  return { getLongitude, arcs };
}, MAX_CACHED_SAMPLES);

/** Returns the longitude that searches use, in [0, 360) degrees and within 4″ of `getPosition`. */
export function interpolateLongitude(body, timeMs) {
  return getSegment(body, Math.floor(timeMs / getSegmentLengthMs(body))).getLongitude(timeMs);
}
