import { millisecondsInDay } from 'date-fns/constants';
import { isLuminary, PLANETS } from '../zodiac';
import { findTime } from './findTime';
import { memoizeByBody } from './memoize';
import { computePlanetMotion } from './planets';
import { getSample, SAMPLING } from './samples';

export const STATIONING_PLANETS = PLANETS.filter((body) => !isLuminary(body));

const MAX_CACHED_STEPS = 64;

function getStepMs(body) {
  return SAMPLING[body].stationStepDays * millisecondsInDay;
}

/**
 * Returns the station between the grid times `index` and `index + 1`, or null.
 * It is solved on direct speeds, because interpolated ones can put it hours off.
 */
const getStationInStep = memoizeByBody((body, index) => {
  const startMs = index * getStepMs(body);
  const endMs = startMs + getStepMs(body);
  const startsRetrograde = getSample(body, startMs).speed < 0;
  const endsRetrograde = getSample(body, endMs).speed < 0;
  if (startsRetrograde === endsRetrograde) return null;

  const timeMs = findTime((trialMs) => computePlanetMotion(body, trialMs).speed, startMs, endMs);
  const type = endsRetrograde ? 'stationRetrograde' : 'stationDirect';
  return { type, body, timeMs, longitude: computePlanetMotion(body, timeMs).longitude };
}, MAX_CACHED_STEPS);

function scanForStation({ body, timeMs, direction, isMatch }) {
  for (let index = Math.floor(timeMs / getStepMs(body)); ; index += direction) {
    const station = getStationInStep(body, index);
    if (station && isMatch(station)) return station;
  }
}

/** Returns `{ type, body, timeMs, longitude }` for the first station of `body` after `timeMs`. */
export function findNextStation(body, timeMs) {
  const isMatch = (station) => station.timeMs > timeMs;
  return scanForStation({ body, timeMs, direction: 1, isMatch });
}

/** Returns the last station of `body` at or before `timeMs`. */
export function findPreviousStation(body, timeMs) {
  const isMatch = (station) => station.timeMs <= timeMs;
  return scanForStation({ body, timeMs, direction: -1, isMatch });
}

/** Returns the stations of `body` in [`startMs`, `endMs`), in time order. */
export function findStations({ body, startMs, endMs }) {
  const stepMs = getStepMs(body);
  const stations = [];
  for (let index = Math.floor(startMs / stepMs); index * stepMs < endMs; index += 1) {
    const station = getStationInStep(body, index);
    if (station && station.timeMs >= startMs && station.timeMs < endMs) stations.push(station);
  }
  return stations;
}
