import { findRoot } from '../findRoot';

const TOLERANCE_MS = 1;

/** Returns the Unix time, in whole milliseconds, at which `evaluate(timeMs)` changes sign. */
export function findTime(evaluate, startMs, endMs) {
  return Math.round(findRoot(evaluate, { start: startMs, end: endMs, tolerance: TOLERANCE_MS }));
}
