import { getSignedDifference, isInArc } from '../angles';
import { findTime } from './findTime';
import { getSample, SAMPLING } from './samples';
import { getSegment, getSegmentLengthMs } from './segments';

function findArcCrossings({ startMs, endMs, startLongitude, endLongitude }, getLongitude, targets) {
  const retrograde = getSignedDifference(endLongitude, startLongitude) < 0;
  const lower = retrograde ? endLongitude : startLongitude;
  const upper = retrograde ? startLongitude : endLongitude;
  return targets
    .filter((target) => isInArc(target.longitude, lower, upper))
    .map((target) => {
      const getOffset = (timeMs) => getSignedDifference(getLongitude(timeMs), target.longitude);
      return { target, timeMs: findTime(getOffset, { startMs, endMs }), retrograde };
    });
}

function findSegmentCrossings(body, index, targets) {
  const { arcs, getLongitude } = getSegment(body, index);
  return arcs.flatMap((arc) => findArcCrossings(arc, getLongitude, targets));
}

/** Returns how many segments on each side of grid time `index` cannot reach any target. */
function countSkippableSegments(body, index, targets) {
  const { segmentDays, maxSpeed } = SAMPLING[body];
  const { longitude } = getSample(body, index * getSegmentLengthMs(body));
  const distances = targets.map((target) =>
    Math.abs(getSignedDifference(longitude, target.longitude)),
  );
  return Math.floor(Math.min(...distances) / (maxSpeed * segmentDays));
}

function* iterateCrossings({ body, targets, startMs, endMs }, direction) {
  const firstIndex = Math.floor(startMs / getSegmentLengthMs(body));
  const lastIndex = Math.floor(endMs / getSegmentLengthMs(body));
  let index = direction > 0 ? firstIndex : lastIndex;
  while (index >= firstIndex && index <= lastIndex) {
    const skippableCount = countSkippableSegments(body, index, targets);
    if (skippableCount === 0) {
      yield* findSegmentCrossings(body, index, targets)
        .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
        .sort((first, second) => direction * (first.timeMs - second.timeMs));
    }
    index += direction * Math.max(skippableCount, 1);
  }
}

/**
 * Returns `{ target, timeMs, retrograde }` for each time in [`startMs`, `endMs`) at which `body`
 * passes one of `targets`, in time order. A target is any object with a `longitude` in [0, 360).
 */
export function findCrossings({ body, targets, startMs, endMs }) {
  return Array.from(iterateCrossings({ body, targets, startMs, endMs }, 1));
}

/** Returns the first result of `findCrossings`, or null. Without `endMs` there always is one. */
export function findFirstCrossing({ body, targets, startMs, endMs = Infinity }) {
  return iterateCrossings({ body, targets, startMs, endMs }, 1).next().value ?? null;
}

/** Returns the last crossing before `endMs`. */
export function findLastCrossing({ body, targets, endMs }) {
  return iterateCrossings({ body, targets, startMs: -Infinity, endMs }, -1).next().value;
}
