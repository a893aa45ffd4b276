// Calendar arithmetic on 'YYYY-MM-DD' strings, independent of the device's time zone.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

// Unlike UTCDate, UTCDateMini constructs no Intl formatters when its module loads.
function parseDate(date) {
  return new UTCDateMini(Date.parse(`${date}T00:00:00Z`));
}

function serializeDate(utcDate) {
  return utcDate.toISOString().split('T')[0];
}

/** Returns whether `text` is 'YYYY-MM-DD' and names a day that exists. */
export function isValidDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const utcDate = parseDate(text);
  return !Number.isNaN(utcDate.getTime()) && serializeDate(utcDate) === text;
}

/** Returns whether `text` is 'HH:mm', from 00:00 to 23:59. */
export function isValidTime(text) {
  return typeof text === 'string' && TIME_PATTERN.test(text);
}

export function addDaysToDate(date, dayCount) {
  return serializeDate(addDays(parseDate(date), dayCount));
}

/** Adds `monthCount` months to `date`, clamping the day to the length of the resulting month. */
export function addMonthsToDate(date, monthCount) {
  return serializeDate(addMonths(parseDate(date), monthCount));
}

/** Returns `endDate` minus `startDate` in days, negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDaysToDate(startDate, dayIndex));
}

export function getMonthStart(date) {
  return serializeDate(startOfMonth(parseDate(date)));
}

/** Returns every date of the month that contains `date`. */
export function listMonthDates(date) {
  return listDates(getMonthStart(date), getDaysInMonth(parseDate(date)));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date) {
  return parseDate(date).getUTCDay();
}
