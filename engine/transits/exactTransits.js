import { isApproximateBody } from '../chart/keyPlacements';
import { findCrossings } from '../ephemeris/crossings';
import { formatInstant, parseInstant } from '../instants';
import { getLocalDayBounds } from '../time/zonedTime';
import { PLANETS } from '../zodiac';
import { ASPECTS, getExactLongitudes, getTransitWeight } from './aspects';

function listPointTargets(natalPoint) {
  return Object.keys(ASPECTS).flatMap((aspect) =>
    getExactLongitudes(aspect, natalPoint.longitude).map((longitude) => ({
      longitude,
      aspect,
      natalPoint,
    })),
  );
}

/** Without a birth time the natal Moon is uncertain by ±7°, too much to time a transit to it. */
function listChartTargets(natalChart) {
  return natalChart.points
    .filter(({ body }) => !isApproximateBody(natalChart, body))
    .flatMap(listPointTargets);
}

/**
 * Returns `{ transitBody, aspect, natalBody, house, instantUtc }` for each time in
 * [`startUtc`, `endUtc`) at which a transit of one of `transitBodies` is exact, in time order.
 */
export function findExactTransits({ natalChart, startUtc, endUtc, transitBodies = PLANETS }) {
  const startMs = parseInstant(startUtc);
  const endMs = parseInstant(endUtc);
  const targets = listChartTargets(natalChart);
  return transitBodies
    .flatMap((body) =>
      findCrossings({ body, targets, startMs, endMs }).map(({ target, timeMs }) => ({
        body,
        target,
        timeMs,
      })),
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ body, target, timeMs }) => ({
      transitBody: body,
      aspect: target.aspect,
      natalBody: target.natalPoint.body,
      house: target.natalPoint.house,
      instantUtc: formatInstant(timeMs),
    }));
}

/** Returns the exact transits from one local midnight to the next, whatever the day's length. */
export function findExactTransitsOnDate({ natalChart, date, zoneName }) {
  return findExactTransits({ natalChart, ...getLocalDayBounds({ date, zoneName }) });
}

/** Returns the first transit with the highest bodyWeight × aspectWeight, or null. */
export function selectStrongestTransit(transits) {
  const maxWeight = Math.max(...transits.map(getTransitWeight));
  return transits.find((transit) => getTransitWeight(transit) === maxWeight) ?? null;
}
