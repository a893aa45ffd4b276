import { findCrossings } from '../ephemeris/crossings';
import { findEclipses } from '../ephemeris/eclipses';
import { findLunations } from '../ephemeris/lunations';
import { findStations, STATIONING_PLANETS } from '../ephemeris/stations';
import { formatInstant, parseInstant } from '../instants';
import { DEGREES_PER_SIGN, getSign, PLANETS, SIGNS } from '../zodiac';

/** The Moon changes sign every two or three days, which would outnumber all other events. */
const INGRESS_BODIES = PLANETS.filter((body) => body !== 'Moon');
const SIGN_BOUNDARIES = SIGNS.map((_, index) => ({ longitude: index * DEGREES_PER_SIGN }));

function createIngress(body, { target: { longitude }, timeMs, retrograde }) {
  const sign = getSign(retrograde ? longitude - DEGREES_PER_SIGN : longitude);
  return { type: 'ingress', body, timeMs, longitude, sign };
}

function findIngresses({ startMs, endMs }) {
  return INGRESS_BODIES.flatMap((body) => {
    const crossings = findCrossings({ body, targets: SIGN_BOUNDARIES, startMs, endMs });
    return crossings.map((crossing) => createIngress(body, crossing));
  });
}

function findStationsOfType({ type, startMs, endMs }) {
  const stations = STATIONING_PLANETS.flatMap((body) => findStations({ body, startMs, endMs }));
  return stations.filter((station) => station.type === type);
}

const FINDERS_BY_TYPE = {
  newMoon: findLunations,
  firstQuarter: findLunations,
  fullMoon: findLunations,
  lastQuarter: findLunations,
  solarEclipse: (search) => findEclipses({ ...search, lunationType: 'newMoon' }),
  lunarEclipse: (search) => findEclipses({ ...search, lunationType: 'fullMoon' }),
  stationRetrograde: findStationsOfType,
  stationDirect: findStationsOfType,
  ingress: findIngresses,
};

/** Converts an ephemeris event to `{ type, body, instantUtc, longitude, sign }`. */
export function createSkyEvent({ type, body, timeMs, longitude, sign = getSign(longitude) }) {
  return { type, body, instantUtc: formatInstant(timeMs), longitude, sign };
}

/**
 * Returns the sky events of the given `types` (by default, all) in [`startUtc`, `endUtc`), in time
 * order. For an ingress, `sign` is the sign entered.
 */
export function findSkyEvents({ startUtc, endUtc, types = Object.keys(FINDERS_BY_TYPE) }) {
  const startMs = parseInstant(startUtc);
  const endMs = parseInstant(endUtc);
  return types
    .flatMap((type) => FINDERS_BY_TYPE[type]({ type, startMs, endMs }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(createSkyEvent);
}
