import { findNatalPoint } from '../chart/natalChart';
import { parseInstant } from '../instants';
import { PLANETS } from '../zodiac';
import { getSpeedClass, getTransitWeight } from './aspects';
import { findExactTransits } from './exactTransits';
import { findPeriodsInWindow } from './transitPeriod';

const SLOW_PLANETS = PLANETS.filter((body) => getSpeedClass(body) === 'slow');
const MAX_TRANSIT_COUNT = 12;

/** A planet's further transits are listed only if the others do not reach `MAX_TRANSIT_COUNT`. */
const QUOTA_PER_PLANET = 4;

/** Breaks ties in weight: from the most personal point to those that a generation shares. */
const NATAL_BODY_PRIORITY = [
  'Sun',
  'Moon',
  'ASC',
  'MC',
  'Mercury',
  'Venus',
  'Mars',
  'Jupiter',
  'Saturn',
  'NorthNode',
  'Uranus',
  'Neptune',
  'Pluto',
];

function mergeExactPasses(exactTransits) {
  const transitsByKey = {};
  for (const { instantUtc, ...transit } of exactTransits) {
    const key = `${transit.transitBody} ${transit.aspect} ${transit.natalBody}`;
    transitsByKey[key] ??= { ...transit, exactInstantsUtc: [] };
    transitsByKey[key].exactInstantsUtc.push(instantUtc);
  }
  return Object.values(transitsByKey);
}

function compareByStrength(first, second) {
  return (
    getTransitWeight(second) - getTransitWeight(first) ||
    NATAL_BODY_PRIORITY.indexOf(first.natalBody) - NATAL_BODY_PRIORITY.indexOf(second.natalBody)
  );
}

/** Returns the strongest of `transits`, in their original order. */
function selectStrongestTransits(transits) {
  const ranked = [...transits].sort(compareByStrength);
  const withinQuota = SLOW_PLANETS.flatMap((body) =>
    ranked.filter(({ transitBody }) => transitBody === body).slice(0, QUOTA_PER_PLANET),
  ).sort(compareByStrength);
  const overQuota = ranked.filter((transit) => !withinQuota.includes(transit));
  const selected = [...withinQuota, ...overQuota].slice(0, MAX_TRANSIT_COUNT);
  return transits.filter((transit) => selected.includes(transit));
}

/**
 * Returns the strongest Jupiter to Pluto transits that are exact in [`startUtc`, `endUtc`), by
 * first exact instant, as `{ transitBody, aspect, natalBody, house, periods, exactInstantsUtc }`.
 */
export function findYearTransits({ natalChart, startUtc, endUtc }) {
  const timeWindow = { startMs: parseInstant(startUtc), endMs: parseInstant(endUtc) };
  const passes = findExactTransits({ natalChart, startUtc, endUtc, transitBodies: SLOW_PLANETS });
  return selectStrongestTransits(mergeExactPasses(passes)).map((transit) => {
    const natalLongitude = findNatalPoint(natalChart, transit.natalBody).longitude;
    return { ...transit, periods: findPeriodsInWindow({ ...transit, natalLongitude }, timeWindow) };
  });
}
