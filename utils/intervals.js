/** Returns the position of `instantUtc` between `startUtc` (0) and `endUtc` (1), clamped. */
export function getIntervalFraction({ startUtc, endUtc }, instantUtc) {
  const startMs = Date.parse(startUtc);
  const fraction = (Date.parse(instantUtc) - startMs) / (Date.parse(endUtc) - startMs);
  return Math.min(1, Math.max(0, fraction));
}
