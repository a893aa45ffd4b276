import { getWindowStartDate, THEME_DAY_COUNT } from './limits';

export const MIN_THEME_COUNT = 3;

function countRecurringNames(names) {
  const countByName = new Map();
  for (const name of names) {
    countByName.set(name, (countByName.get(name) ?? 0) + 1);
  }
  return Array.from(countByName, ([name, count]) => ({ name, count }))
    .filter(({ count }) => count >= MIN_THEME_COUNT)
    .sort((first, second) => second.count - first.count);
}

/**
 * Returns the Focus areas and driver planets that recur in the `summaries` of the last 30 days,
 * each as `{ name, count }` with the most frequent first. A planet counts once per reading.
 */
export function findThemes({ summaries, today }) {
  const startDate = getWindowStartDate(today, THEME_DAY_COUNT);
  const recentSummaries = summaries.filter(({ date }) => date >= startDate && date <= today);
  const planetNames = recentSummaries.flatMap(({ driverBodies }) => [...new Set(driverBodies)]);
  return {
    readingCount: recentSummaries.length,
    focusAreas: countRecurringNames(recentSummaries.map(({ focusArea }) => focusArea)),
    planets: countRecurringNames(planetNames),
  };
}
