import { SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { millisecondsInHour } from 'date-fns/constants';
import { createAstroTime } from './astroTime';
import { findLunations } from './lunations';
import { computeMoonCoordinates } from './moon';
import { interpolateLongitude } from './segments';

const ECLIPSES_BY_LUNATION_TYPE = {
  newMoon: { type: 'solarEclipse', body: 'Sun', searchEclipse: SearchGlobalSolarEclipse },
  fullMoon: { type: 'lunarEclipse', body: 'Moon', searchEclipse: SearchLunarEclipse },
};

// The ecliptic limits: the Moon's latitude in degrees below which a lunation is always an eclipse,
// and above which it never is.
const CERTAIN_ECLIPSE_LATITUDE = 1.4;
const MAX_ECLIPSE_LATITUDE = 1.62;

/** An upper bound on the time between greatest eclipse and its lunation. */
const MAX_PEAK_OFFSET_MS = millisecondsInHour;

function searchNextEclipse(lunation) {
  const { type, body, searchEclipse } = ECLIPSES_BY_LUNATION_TYPE[lunation.type];
  const { peak } = searchEclipse(createAstroTime(lunation.timeMs - MAX_PEAK_OFFSET_MS));
  const timeMs = peak.date.getTime();
  return { type, body, timeMs, longitude: interpolateLongitude(body, timeMs) };
}

/**
 * Returns whether a new or full moon is an eclipse, as seen from anywhere on Earth and counting
 * penumbral ones. The library's search is slow, so it decides only between the ecliptic limits.
 */
export function isEclipse(lunation) {
  const latitude = Math.abs(computeMoonCoordinates(lunation.timeMs).latitude);
  if (latitude < CERTAIN_ECLIPSE_LATITUDE) return true;
  if (latitude > MAX_ECLIPSE_LATITUDE) return false;
  return searchNextEclipse(lunation).timeMs < lunation.timeMs + MAX_PEAK_OFFSET_MS;
}

/**
 * Returns `{ type, body, timeMs, longitude }` for each eclipse at a lunation of `lunationType`
 * that is greatest in [`startMs`, `endMs`), in time order.
 */
export function findEclipses({ lunationType, startMs, endMs }) {
  return findLunations({
    type: lunationType,
    startMs: startMs - MAX_PEAK_OFFSET_MS,
    endMs: endMs + MAX_PEAK_OFFSET_MS,
  })
    .filter(isEclipse)
    .map(searchNextEclipse)
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}
