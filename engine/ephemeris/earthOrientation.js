import { e_tilt, Rotation_EQJ_ECT, SiderealTime } from 'astronomy-engine';
import { createAstroTime } from './astroTime';

const DEGREES_PER_HOUR = 15;
const ARCSECONDS_PER_DEGREE = 3600;
const PRECESSION_ARCSECONDS_PER_DAY = 0.13768;
const NUTATION_STEP_DAYS = 0.01;

/**
 * Returns the true ecliptic frame of date at the AstroTime `time`: the `rotation` into it from the
 * J2000 equator, and `equinoxSpeed`, the degrees per day that precession and nutation add to every
 * longitude. Omitting that speed would move the stations of the outer planets by hours.
 */
export function computeEclipticFrame(time) {
  const nutationChange = e_tilt(time.AddDays(NUTATION_STEP_DAYS)).dpsi - e_tilt(time).dpsi;
  const arcsecondsPerDay = PRECESSION_ARCSECONDS_PER_DAY + nutationChange / NUTATION_STEP_DAYS;
  return {
    rotation: Rotation_EQJ_ECT(time),
    equinoxSpeed: arcsecondsPerDay / ARCSECONDS_PER_DEGREE,
  };
}

/** Returns Greenwich apparent `siderealTime` in [0, 360) and the true `obliquity`, in degrees. */
export function computeEarthOrientation(timeMs) {
  const time = createAstroTime(timeMs);
  return { siderealTime: SiderealTime(time) * DEGREES_PER_HOUR, obliquity: e_tilt(time).tobl };
}
