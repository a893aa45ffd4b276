import { EclipticGeoMoon, GeoMoonState, Illumination, RotateState } from 'astronomy-engine';
import { atan2Degrees } from '../angles';
import { createAstroTime } from './astroTime';
import { computeEclipticFrame } from './earthOrientation';
import { convertStateToMotion } from './stateVectors';

/**
 * Returns the Moon's geocentric `longitude` in [0, 360) and `latitude`, in degrees on the true
 * ecliptic of date. It takes half the time of `computeMoonMotion`.
 */
export function computeMoonCoordinates(timeMs) {
  const { lon, lat } = EclipticGeoMoon(createAstroTime(timeMs));
  return { longitude: lon, latitude: lat };
}

/** The ascending node is 90° ahead of the angular momentum's projection onto the ecliptic. */
function computeNodeLongitude({ x, y, z, vx, vy, vz }) {
  const momentumX = y * vz - z * vy;
  const momentumY = z * vx - x * vz;
  return atan2Degrees(momentumX, -momentumY);
}

/**
 * Returns the Moon's `longitude` and its true ascending node's `nodeLongitude`, in [0, 360) degrees
 * on the true ecliptic of date, and the Moon's `speed` in degrees per day.
 */
export function computeMoonMotion(timeMs) {
  const time = createAstroTime(timeMs);
  const { rotation, equinoxSpeed } = computeEclipticFrame(time);
  const state = RotateState(rotation, GeoMoonState(time));
  const { longitude, speed } = convertStateToMotion(state, equinoxSpeed);
  return { longitude, speed, nodeLongitude: computeNodeLongitude(state) };
}

/** Returns the illuminated fraction of the Moon's disk, from 0 to 1. */
export function computeMoonIllumination(timeMs) {
  return Illumination('Moon', createAstroTime(timeMs)).phase_fraction;
}
