import { findRoot } from '../findRoot';

/** Returns the Unix time, in whole milliseconds, at which `evaluate(timeMs)` changes sign. */
export function findTime(evaluate, { startMs, endMs, toleranceMs = 1 }) {
  return Math.round(findRoot(evaluate, { start: startMs, end: endMs, tolerance: toleranceMs }));
}
