/**
 * Returns the SVG path of the Moon's unlit part, around the origin. `illumination` is 0 to 1, and a
 * `phaseAngle` below 180° is waxing, which is lit on the right as in northern almanacs.
 */
export function buildMoonShadowPath({ illumination, phaseAngle }, radius) {
  const isWaxing = phaseAngle < 180;
  const isGibbous = illumination > 0.5;
  const terminatorRadius = (radius * Math.abs(1 - 2 * illumination)).toFixed(2);
  const limb = `A${radius} ${radius} 0 0 ${Number(!isWaxing)} 0 ${radius}`;
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}
