import { countDaysBetween } from '../time/calendar';

const EPOCH_DATE = '1970-01-01';

/** Returns an integer that increases by 1 with each calendar `date`. */
export function getDayNumber(date) {
  return countDaysBetween(EPOCH_DATE, date);
}

/** Cycles through `items`, so that consecutive day numbers never select the same index. */
export function selectByDay(items, dayNumber) {
  return items[((dayNumber % items.length) + items.length) % items.length];
}
