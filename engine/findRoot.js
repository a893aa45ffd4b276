const MAX_ITERATION_COUNT = 100;

/**
 * Returns the argument in [`start`, `end`] at which the continuous function `evaluate` is zero,
 * to within `tolerance`. The values at `start` and `end` must not have the same sign.
 * Uses the Pegasus variant of false position, which keeps the root bracketed.
 */
export function findRoot(evaluate, { start, end, tolerance }) {
  let bound = start;
  let boundValue = evaluate(start);
  let estimate = end;
  let estimateValue = evaluate(end);
  if (boundValue * estimateValue > 0) {
    throw new RangeError(`No sign change between start ${start} and end ${end}`);
  }

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (estimateValue === 0) return estimate;
    const step = (estimateValue * (bound - estimate)) / (estimateValue - boundValue);
    if (Math.abs(step) <= tolerance) return estimate + step;

    const nextValue = evaluate(estimate + step);
    if (nextValue * estimateValue < 0) {
      bound = estimate;
      boundValue = estimateValue;
    } else {
      // The bound stays, so shrink its value to pull the next estimate toward it.
      boundValue *= estimateValue / (estimateValue + nextValue);
    }
    estimate += step;
    estimateValue = nextValue;
  }
  throw new RangeError(`No convergence between start ${start} and end ${end}`);
}
