import { isEclipse } from '../ephemeris/eclipses';
import { findNextLunation } from '../ephemeris/lunations';
import { getPosition } from '../ephemeris/positions';
import {
  findCurrentRetrograde,
  findEarliestStation,
  findNextStation,
  STATIONING_PLANETS,
} from '../ephemeris/stations';
import { formatInstant, parseInstant } from '../instants';
import { getDegreeInSign, getSign, PLANETS } from '../zodiac';
import { createSkyEvent } from './skyEvents';

function describePlanet({ body, longitude }, retrogrades) {
  return {
    body,
    longitude,
    sign: getSign(longitude),
    degreeInSign: getDegreeInSign(longitude),
    // Taken from the list, so that the two agree even at the moment of a station.
    retrograde: retrogrades.some((retrograde) => retrograde.body === body),
  };
}

function describeLunation(lunation) {
  return { ...createSkyEvent(lunation), isEclipse: isEclipse(lunation) };
}

function describeRetrograde({ body, startMs, endMs }) {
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
  const retrogrades = STATIONING_PLANETS.map((body) => findCurrentRetrograde(body, timeMs))
    .filter(Boolean)
    .map(describeRetrograde);
  return {
    planets: PLANETS.map((body) => describePlanet(getPosition(body, timeMs), retrogrades)),
    nextNewMoon: describeLunation(findNextLunation('newMoon', timeMs)),
    nextFullMoon: describeLunation(findNextLunation('fullMoon', timeMs)),
    retrogrades,
    nextStation: describeStation(findEarliestStation(timeMs)),
  };
}
