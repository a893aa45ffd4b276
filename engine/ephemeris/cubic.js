/**
 * Returns the cubic Hermite polynomial that has the given values and slopes
 * at the offsets 0 and `length`.
 */
export function fitCubic({ startValue, startSlope, endValue, endSlope, length }) {
  const meanSlope = (endValue - startValue) / length;
  return {
    constant: startValue,
    linear: startSlope,
    quadratic: (3 * meanSlope - 2 * startSlope - endSlope) / length,
    cubic: (startSlope + endSlope - 2 * meanSlope) / (length * length),
  };
}

export function evaluateCubic({ constant, linear, quadratic, cubic }, offset) {
  return constant + offset * (linear + offset * (quadratic + offset * cubic));
}

export function evaluateCubicSlope({ linear, quadratic, cubic }, offset) {
  return linear + offset * (2 * quadratic + offset * 3 * cubic);
}
