import { C_AUDAY, MassProduct, StateVector } from 'astronomy-engine';
import { atan2Degrees, RADIANS_PER_DEGREE } from '../angles';

const SUN_GRAVITATIONAL_PARAMETER = MassProduct('Sun');

/** Returns the heliocentric state `dayCount` days earlier, to first order in `dayCount`. */
function backdateState({ x, y, z, vx, vy, vz }, dayCount) {
  const radius = Math.hypot(x, y, z);
  // The Sun itself is at the origin and does not accelerate.
  const gravityFactor = radius === 0 ? 0 : (dayCount * SUN_GRAVITATIONAL_PARAMETER) / radius ** 3;
  return {
    x: x - vx * dayCount,
    y: y - vy * dayCount,
    z: z - vz * dayCount,
    vx: vx + x * gravityFactor,
    vy: vy + y * gravityFactor,
    vz: vz + z * gravityFactor,
  };
}

/**
 * Returns the apparent geocentric state for two heliocentric states (AU and AU/day).
 * Backdating the body corrects for light time, and backdating the Earth for aberration.
 */
export function computeApparentState(bodyState, earthState) {
  const distance = Math.hypot(
    bodyState.x - earthState.x,
    bodyState.y - earthState.y,
    bodyState.z - earthState.z,
  );
  const lightTimeDays = distance / C_AUDAY;
  const body = backdateState(bodyState, lightTimeDays);
  const earth = backdateState(earthState, lightTimeDays);
  return new StateVector(
    body.x - earth.x,
    body.y - earth.y,
    body.z - earth.z,
    body.vx - earth.vx,
    body.vy - earth.vy,
    body.vz - earth.vz,
    earthState.t,
  );
}

/** Returns `longitude` in [0, 360) degrees and `speed` in degrees per day of an ecliptic state. */
export function convertStateToMotion({ x, y, vx, vy }, equinoxSpeed) {
  const radiansPerDay = (x * vy - y * vx) / (x * x + y * y);
  return {
    longitude: atan2Degrees(y, x),
    speed: radiansPerDay / RADIANS_PER_DEGREE + equinoxSpeed,
  };
}
