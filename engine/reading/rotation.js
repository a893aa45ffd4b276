import { countDaysBetween } from '../time/calendar';

const EPOCH_DATE = '1970-01-01';

/** Returns an integer that increases by 1 with each calendar `date`. */
export function getDayNumber(date) {
  return countDaysBetween(EPOCH_DATE, date);
}

/** Returns the item at `index` modulo the length of `items`. `index` may be negative. */
export function selectCyclically(items, index) {
  return items[((index % items.length) + items.length) % items.length];
}
