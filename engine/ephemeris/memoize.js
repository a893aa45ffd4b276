/**
 * Caches the results of the pure function `compute(key)`.
 * At `maxEntryCount` entries, each new one evicts the oldest.
 */
export function memoize(compute, maxEntryCount) {
  const cache = new Map();
  return (key) => {
    if (cache.has(key)) return cache.get(key);

    const value = compute(key);
    if (cache.size >= maxEntryCount) cache.delete(cache.keys().next().value);
    cache.set(key, value);
    return value;
  };
}

/** Caches the pure function `compute(body, key)`, with `maxEntryCount` entries for each body. */
export function memoizeByBody(compute, maxEntryCount) {
  const functionsByBody = {};
  return (body, key) => {
    functionsByBody[body] ??= memoize((bodyKey) => compute(body, bodyKey), maxEntryCount);
    return functionsByBody[body](key);
  };
}
