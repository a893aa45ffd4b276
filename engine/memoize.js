const MAX_GROUP_COUNT = 32;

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

/** Caches the pure function `compute(group, key)`, with `maxEntryCount` entries for each group. */
export function memoizeByGroup(compute, maxEntryCount) {
  const getGroupFunction = memoize(
    (group) => memoize((key) => compute(group, key), maxEntryCount),
    MAX_GROUP_COUNT,
  );
  return (group, key) => getGroupFunction(group)(key);
}
