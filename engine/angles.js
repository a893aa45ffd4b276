export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns `angle` reduced to [0, 360) degrees. */
export function normalizeDegrees(angle) {
  const remainder = angle % 360;
  return remainder > 0 ? remainder : (remainder + 360) % 360;
}

/** Returns `firstAngle` − `secondAngle` reduced to [−180, 180) degrees. */
export function getSignedDifference(firstAngle, secondAngle) {
  const difference = normalizeDegrees(firstAngle - secondAngle);
  return difference < 180 ? difference : difference - 360;
}

/** Returns whether `angle` is in [`start`, `end`), which may span 0°. All are in [0, 360). */
export function isInArc(angle, start, end) {
  return start <= end ? start <= angle && angle < end : start <= angle || angle < end;
}

export function sinDegrees(angle) {
  return Math.sin(angle * RADIANS_PER_DEGREE);
}

export function cosDegrees(angle) {
  return Math.cos(angle * RADIANS_PER_DEGREE);
}

export function tanDegrees(angle) {
  return Math.tan(angle * RADIANS_PER_DEGREE);
}

/** Returns the angle of the point (`x`, `y`) from the x axis, in [0, 360) degrees. */
export function atan2Degrees(y, x) {
  return normalizeDegrees(Math.atan2(y, x) / RADIANS_PER_DEGREE);
}
