/** Returns the Unix time in milliseconds of the ISO string `instantUtc`. */
export function parseInstant(instantUtc) {
  const timeMs = Date.parse(instantUtc);
  if (Number.isNaN(timeMs)) {
    throw new RangeError(`Expected an ISO instant in instantUtc, received ${instantUtc}`);
  }
  return timeMs;
}

/** Returns the ISO UTC string of the Unix time `timeMs`. */
export function formatInstant(timeMs) {
  return new Date(timeMs).toISOString();
}
