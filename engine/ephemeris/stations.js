import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoizeByGroup } from '../memoize';
import { isLuminary, PLANETS } from '../zodiac';
import { findTime } from './findTime';
import { getSample, SAMPLING } from './samples';

export const STATIONING_PLANETS = PLANETS.filter((body) => !isLuminary(body));

const MAX_CACHED_STEPS = 64;

/** The ephemeris itself places a station only to within several minutes. */
const STATION_TOLERANCE_MS = millisecondsInMinute;

function getStepMs(body) {
  return SAMPLING[body].stationStepDays * millisecondsInDay;
}

/**
 * Returns the station between the grid times `index` and `index + 1`, or null.
 * It is solved on direct speeds, because interpolated ones can put it hours off.
 */
const getStationInStep = memoizeByGroup((body, index) => {
  const startMs = index * getStepMs(body);
  const endMs = startMs + getStepMs(body);
  const getSpeed = (timeMs) => getSample(body, timeMs).speed;
  const startsRetrograde = getSpeed(startMs) < 0;
  const endsRetrograde = getSpeed(endMs) < 0;
  if (startsRetrograde === endsRetrograde) return null;

  const timeMs = findTime(getSpeed, { startMs, endMs, toleranceMs: STATION_TOLERANCE_MS });
  const type = endsRetrograde ? 'stationRetrograde' : 'stationDirect';
  return { type, body, timeMs, longitude: getSample(body, timeMs).longitude };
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

function findPreviousStation(body, timeMs) {
  const isMatch = (station) => station.timeMs <= timeMs;
  return scanForStation({ body, timeMs, direction: -1, isMatch });
}

/** Decides by the stations, so that the answer agrees with them even within their tolerance. */
function isRetrograde(body, timeMs) {
  const index = Math.floor(timeMs / getStepMs(body));
  const station = getStationInStep(body, index);
  if (station && station.timeMs <= timeMs) return station.type === 'stationRetrograde';
  return getSample(body, index * getStepMs(body)).speed < 0;
}

/** Returns `{ body, startMs, endMs }` for the retrograde that contains `timeMs`, or null. */
export function findCurrentRetrograde(body, timeMs) {
  if (!isRetrograde(body, timeMs)) return null;
  return {
    body,
    startMs: findPreviousStation(body, timeMs).timeMs,
    endMs: findNextStation(body, timeMs).timeMs,
  };
}

/** Returns the first station of any planet after `timeMs`. */
export function findEarliestStation(timeMs) {
  // Mercury stations most often, so its next station keeps the other searches short.
  return STATIONING_PLANETS.reduce(
    (earliest, body) =>
      findStations({ body, startMs: timeMs + 1, endMs: earliest.timeMs })[0] ?? earliest,
    findNextStation('Mercury', timeMs),
  );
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
