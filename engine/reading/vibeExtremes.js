/**
 * Returns the dates of the easiest and the most demanding of `days`, each `{ date, vibeSum }`.
 * It compares `vibeSum`, because the clamped score is often equal on every day of a week.
 */
export function findVibeExtremes(days) {
  const sortedDays = [...days].sort((first, second) => second.vibeSum - first.vibeSum);
  return { easiestDate: sortedDays[0].date, hardestDate: sortedDays.at(-1).date };
}
