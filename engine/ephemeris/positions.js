import { cosDegrees, sinDegrees } from '../angles';
import { memoizeByGroup } from '../memoize';
import { PLANETS } from '../zodiac';
import { computeMoonCoordinates, computeMoonMotion } from './moon';
import { computePlanetMotion } from './planets';

/** Enough for every noon of the 12-month calendar. */
const MAX_CACHED_POSITIONS = 512;

/**
 * Returns `{ body, longitude, retrograde }` for a planet at the Unix time `timeMs`. The longitude
 * is apparent and geocentric, in [0, 360) degrees on the true ecliptic of date.
 */
export const getPosition = memoizeByGroup((body, timeMs) => {
  if (body === 'Moon') {
    return { body, longitude: computeMoonCoordinates(timeMs).longitude, retrograde: false };
  }
  const { longitude, speed } = computePlanetMotion(body, timeMs);
  return { body, longitude, retrograde: speed < 0 };
}, MAX_CACHED_POSITIONS);

/** The Sun's torque on the lunar orbit moves the node backward in proportion to this product. */
function isNodeRetrograde({ longitude, nodeLongitude }, sunLongitude) {
  const torqueFactor =
    cosDegrees(longitude - sunLongitude) *
    sinDegrees(longitude - nodeLongitude) *
    sinDegrees(sunLongitude - nodeLongitude);
  return torqueFactor > 0;
}

/** Returns the positions of the ten planets and the true North Node, as `getPosition` does. */
export function computeNatalPositions(timeMs) {
  // The lunar series is the slowest, so one state serves both the Moon and its node.
  const moon = computeMoonMotion(timeMs);
  const moonPosition = { body: 'Moon', longitude: moon.longitude, retrograde: false };
  const nodePosition = {
    body: 'NorthNode',
    longitude: moon.nodeLongitude,
    retrograde: isNodeRetrograde(moon, getPosition('Sun', timeMs).longitude),
  };
  return [
    ...PLANETS.map((body) => (body === 'Moon' ? moonPosition : getPosition(body, timeMs))),
    nodePosition,
  ];
}
