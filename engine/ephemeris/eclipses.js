import { SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { millisecondsInHour } from 'date-fns/constants';
import { createAstroTime } from './astroTime';
import { findLunations } from './lunations';
import { memoizeByBody } from './memoize';
import { computeMoonCoordinates } from './moon';
import { interpolateLongitude } from './segments';

const ECLIPSES_BY_BODY = {
  Sun: { type: 'solarEclipse', searchEclipse: SearchGlobalSolarEclipse },
  Moon: { type: 'lunarEclipse', searchEclipse: SearchLunarEclipse },
};

/** No eclipse occurs with the Moon farther from the ecliptic, in degrees. */
const MAX_ECLIPSE_LATITUDE = 1.65;

/** An upper bound on the time between greatest eclipse and its lunation. */
const MAX_PEAK_OFFSET_MS = millisecondsInHour;

const MAX_CACHED_LUNATIONS = 32;

const getEclipse = memoizeByBody((body, lunationMs) => {
  // The library's search continues for months until it finds an eclipse, so rule most out first.
  if (Math.abs(computeMoonCoordinates(lunationMs).latitude) > MAX_ECLIPSE_LATITUDE) return null;

  const { type, searchEclipse } = ECLIPSES_BY_BODY[body];
  const { peak } = searchEclipse(createAstroTime(lunationMs - MAX_PEAK_OFFSET_MS));
  const timeMs = peak.date.getTime();
  if (timeMs > lunationMs + MAX_PEAK_OFFSET_MS) return null;
  return { type, body, timeMs, longitude: interpolateLongitude(body, timeMs) };
}, MAX_CACHED_LUNATIONS);

/**
 * Returns `{ type, body, timeMs, longitude }` for the greatest eclipse at a new or full moon, or
 * null. Penumbral eclipses count, and so do solar eclipses visible from anywhere on Earth.
 */
export function findEclipseAtLunation({ type, timeMs }) {
  return getEclipse(type === 'newMoon' ? 'Sun' : 'Moon', timeMs);
}

/** Returns the eclipses at lunations of `lunationType` in [`startMs`, `endMs`), in time order. */
export function findEclipses({ lunationType, startMs, endMs }) {
  return findLunations({
    type: lunationType,
    startMs: startMs - MAX_PEAK_OFFSET_MS,
    endMs: endMs + MAX_PEAK_OFFSET_MS,
  })
    .map(findEclipseAtLunation)
    .filter((eclipse) => eclipse && eclipse.timeMs >= startMs && eclipse.timeMs < endMs);
}
