import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import { getSignedDifference, normalizeDegrees } from '../angles';
import { findCrossings, findFirstCrossing, findLastCrossing } from '../ephemeris/crossings';
import { interpolateLongitude } from '../ephemeris/segments';
import { formatInstant, parseInstant } from '../instants';
import { ASPECTS, getExactLongitudes, getMaxOrb } from './aspects';

const RETURN_WINDOW_MS = daysInYear * millisecondsInDay;

/** How far beyond its maximum orb a transit is still accepted, in degrees. */
const ORB_TOLERANCE_DEGREES = 0.01;

/** Keeps the requested instant strictly inside its period, in degrees. */
const EDGE_MARGIN_DEGREES = 1e-6;

function computeOrb({ transitBody, aspect, natalLongitude }, timeMs) {
  const separation = getSignedDifference(interpolateLongitude(transitBody, timeMs), natalLongitude);
  return Math.abs(Math.abs(separation) - ASPECTS[aspect].angle);
}

/** Returns the `body` and `targets` of a search for the given degree offsets from exact. */
function createSearch({ transitBody, aspect, natalLongitude }, offsets) {
  const targets = getExactLongitudes(aspect, natalLongitude).flatMap((exactLongitude) =>
    offsets.map((offset) => ({ longitude: normalizeDegrees(exactLongitude + offset) })),
  );
  return { body: transitBody, targets };
}

/**
 * Hits use direct positions and searches use interpolated ones, so a hit at the edge of its orb
 * can be arcseconds outside it here. The orb then widens just enough to contain `timeMs`.
 */
function getEnclosingOrb(transit, timeMs) {
  const orb = computeOrb(transit, timeMs);
  const maxOrb = getMaxOrb(transit);
  if (orb <= maxOrb + ORB_TOLERANCE_DEGREES) return Math.max(maxOrb, orb + EDGE_MARGIN_DEGREES);

  const name = `${transit.transitBody} ${transit.aspect} ${transit.natalBody}`;
  throw new RangeError(`${name} has orb ${orb} at ${formatInstant(timeMs)}; maxOrb is ${maxOrb}`);
}

/**
 * Returns `{ startUtc, exactInstantsUtc, endUtc, nextStartUtc }` for the unbroken in-orb interval
 * that contains `instantUtc`. `exactInstantsUtc` is empty if the planet turns back first.
 * `nextStartUtc` is when the same aspect is next in orb, or null if not within a year of `endUtc`.
 * Throws a RangeError if the transit is not in orb at `instantUtc`.
 */
export function findTransitPeriod({ transitBody, aspect, natalBody, natalLongitude, instantUtc }) {
  const transit = { transitBody, aspect, natalBody, natalLongitude };
  const timeMs = parseInstant(instantUtc);
  const orb = getEnclosingOrb(transit, timeMs);
  const edgeSearch = createSearch(transit, [-orb, orb]);

  const startMs = findLastCrossing({ ...edgeSearch, endMs: timeMs }).timeMs;
  const endMs = findFirstCrossing({ ...edgeSearch, startMs: timeMs }).timeMs;
  const exactCrossings = findCrossings({ ...createSearch(transit, [0]), startMs, endMs });
  const nextEntry = findFirstCrossing({
    ...edgeSearch,
    startMs: endMs + 1,
    endMs: endMs + RETURN_WINDOW_MS,
  });
  return {
    startUtc: formatInstant(startMs),
    exactInstantsUtc: exactCrossings.map((crossing) => formatInstant(crossing.timeMs)),
    endUtc: formatInstant(endMs),
    nextStartUtc: nextEntry ? formatInstant(nextEntry.timeMs) : null,
  };
}

/**
 * Returns `{ startUtc, endUtc }` for each in-orb interval of `transit` that overlaps
 * [`startMs`, `endMs`). The first and last keep their true ends, even outside that window.
 */
export function findPeriodsInWindow(transit, { startMs, endMs }) {
  const maxOrb = getMaxOrb(transit);
  const edgeSearch = createSearch(transit, [-maxOrb, maxOrb]);
  const edges = findCrossings({ ...edgeSearch, startMs, endMs });

  const startsInOrb = computeOrb(transit, startMs) < maxOrb;
  if (startsInOrb) edges.unshift(findLastCrossing({ ...edgeSearch, endMs: startMs }));
  const endsInOrb = edges.length % 2 === 1;
  if (endsInOrb) edges.push(findFirstCrossing({ ...edgeSearch, startMs: endMs }));

  return Array.from({ length: edges.length / 2 }, (_, index) => ({
    startUtc: formatInstant(edges[2 * index].timeMs),
    endUtc: formatInstant(edges[2 * index + 1].timeMs),
  }));
}
