import { addDaysToDate, addMonthsToDate } from '../time/calendar';

/** The number of top-ranked hits that a reading presents as its drivers. */
export const DRIVER_COUNT = 3;

/** The values of a Vibe score, and of a journal entry's mood. */
export const SCORES = [1, 2, 3, 4, 5];
export const MIN_SCORE = 1;
export const MAX_SCORE = 5;

export const WEEK_DAY_COUNT = 7;
export const FORECAST_MONTH_COUNT = 12;
export const THEME_DAY_COUNT = 30;
export const HISTORY_DAY_COUNT = 90;
export const RETENTION_DAY_COUNT = 365;

/** Returns the first of the `dayCount` consecutive dates that end with `today`. */
export function getWindowStartDate(today, dayCount) {
  return addDaysToDate(today, 1 - dayCount);
}

export function getLastForecastDate(today) {
  return addMonthsToDate(today, FORECAST_MONTH_COUNT);
}
