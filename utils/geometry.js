// Geometry for SVG drawings whose origin is their center.
// Angles are degrees, counter-clockwise from the positive x axis.
import { cosDegrees, sinDegrees } from '../engine/angles';

export function convertPolarToPoint(radius, angle) {
  return { x: radius * cosDegrees(angle), y: -radius * sinDegrees(angle) };
}

export function formatPoint({ x, y }) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildLinePath(...points) {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns one path with a line from `startRadius` to `endRadius` at each of `angles`. */
export function buildRadialPath(angles, startRadius, endRadius) {
  const buildLine = (angle) =>
    buildLinePath(convertPolarToPoint(startRadius, angle), convertPolarToPoint(endRadius, angle));
  return angles.map(buildLine).join('');
}

/** Returns `count` angles, `step` apart, beginning with `startAngle`. */
export function listAngles({ startAngle = 0, step, count }) {
  return Array.from({ length: count }, (_, index) => startAngle + index * step);
}

/** Returns an arc of `sweepAngle` from `startAngle`. A negative `sweepAngle` runs clockwise. */
export function buildArcPath(radius, startAngle, sweepAngle) {
  const start = formatPoint(convertPolarToPoint(radius, startAngle));
  const end = formatPoint(convertPolarToPoint(radius, startAngle + sweepAngle));
  const largeArcFlag = Number(Math.abs(sweepAngle) > 180);
  const clockwiseFlag = Number(sweepAngle < 0);
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} ${clockwiseFlag} ${end}`;
}
