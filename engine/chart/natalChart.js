import { MAX_LATITUDE, MAX_LONGITUDE } from '../birth/limits';
import { computeNatalPositions } from '../ephemeris/positions';
import { parseInstant } from '../instants';
import { getDegreeInSign, getSign } from '../zodiac';
import { computeHouses, findHouse } from './houses';

function assertCoordinates(latitude, longitude) {
  if (!Number.isFinite(latitude) || Math.abs(latitude) >= MAX_LATITUDE) {
    throw new RangeError(`latitude must be strictly within ±${MAX_LATITUDE}, received ${latitude}`);
  }
  if (!Number.isFinite(longitude) || Math.abs(longitude) > MAX_LONGITUDE) {
    throw new RangeError(`longitude must be within ±${MAX_LONGITUDE}, received ${longitude}`);
  }
}

function createChart(positions, cusps) {
  const points = positions.map(({ body, longitude, retrograde }) => ({
    body,
    longitude,
    sign: getSign(longitude),
    degreeInSign: getDegreeInSign(longitude),
    house: findHouse(cusps, longitude),
    retrograde,
  }));
  return { points, cusps };
}

/**
 * Returns `{ points, cusps }`, with points in the order of `NATAL_BODIES`. With `timeUnknown` there
 * are no cusps, ASC or MC, and every house is null. Throws a RangeError for invalid input,
 * including Placidus houses beyond `MAX_PLACIDUS_LATITUDE`.
 */
export function computeNatalChart({
  birthUtc,
  latitude,
  longitude,
  houseSystem = 'placidus',
  timeUnknown = false,
}) {
  assertCoordinates(latitude, longitude);
  const timeMs = parseInstant(birthUtc);
  const positions = computeNatalPositions(timeMs);
  if (timeUnknown) return createChart(positions, []);

  const { ascendant, midheaven, cusps } = computeHouses({
    timeMs,
    latitude,
    longitude,
    houseSystem,
  });
  const anglePositions = [
    { body: 'ASC', longitude: ascendant, retrograde: false },
    { body: 'MC', longitude: midheaven, retrograde: false },
  ];
  return createChart([...positions, ...anglePositions], cusps);
}

export function hasBirthTime(natalChart) {
  return natalChart.cusps.length > 0;
}

/** Returns the point for `body`, or undefined if the chart has none. */
export function findNatalPoint(natalChart, body) {
  return natalChart.points.find((point) => point.body === body);
}
