import { findEclipseAtLunation } from '../ephemeris/eclipses';
import { findNextLunation } from '../ephemeris/lunations';
import { getPosition } from '../ephemeris/positions';
import { findNextStation, findPreviousStation, STATIONING_PLANETS } from '../ephemeris/stations';
import { formatInstant, parseInstant } from '../instants';
import { getDegreeInSign, getSign, PLANETS } from '../zodiac';
import { createSkyEvent } from './skyEvents';

function describePlanet({ body, longitude }, retrogrades) {
  return {
    body,
    longitude,
    sign: getSign(longitude),
    degreeInSign: getDegreeInSign(longitude),
    // Taken from the list, so that the two agree even in the millisecond of a station.
    retrograde: retrogrades.some((retrograde) => retrograde.body === body),
  };
}

function describeLunation(lunation) {
  return { ...createSkyEvent(lunation), isEclipse: findEclipseAtLunation(lunation) !== null };
}

function describeRetrograde({ body, timeMs: endMs }, timeMs) {
  const startMs = findPreviousStation(body, timeMs).timeMs;
  return { body, startUtc: formatInstant(startMs), endUtc: formatInstant(endMs) };
}

function describeStation(station) {
  const endUtc =
    station.type === 'stationRetrograde'
      ? formatInstant(findNextStation(station.body, station.timeMs).timeMs)
      : null;
  return { ...createSkyEvent(station), endUtc };
}

/**
 * Returns `{ planets, nextNewMoon, nextFullMoon, retrogrades, nextStation }` at `instantUtc`.
 * `nextStation.endUtc` is the end of the retrograde that it starts, or null for a direct station.
 */
export function computeSkyOverview({ instantUtc }) {
  const timeMs = parseInstant(instantUtc);
  const nextStations = STATIONING_PLANETS.map((body) => findNextStation(body, timeMs));
  const retrogrades = nextStations
    .filter((station) => station.type === 'stationDirect')
    .map((station) => describeRetrograde(station, timeMs));
  const [earliestStation] = [...nextStations].sort((first, second) => first.timeMs - second.timeMs);
  return {
    planets: PLANETS.map((body) => describePlanet(getPosition(body, timeMs), retrogrades)),
    nextNewMoon: describeLunation(findNextLunation('newMoon', timeMs)),
    nextFullMoon: describeLunation(findNextLunation('fullMoon', timeMs)),
    retrogrades,
    nextStation: describeStation(earliestStation),
  };
}
