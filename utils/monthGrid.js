import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate, getWeekdayIndex, listDates, listMonthDates } from '../engine/time/calendar';

/**
 * Returns the weeks of the month that starts on `monthStart`, as rows of seven dates that begin on
 * `firstWeekdayIndex` (0 is Sunday). The first and last rows extend into the adjacent months.
 */
export function listMonthWeeks(monthStart, firstWeekdayIndex) {
  const leadingDayCount =
    (getWeekdayIndex(monthStart) - firstWeekdayIndex + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingDayCount + listMonthDates(monthStart).length) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDaysToDate(monthStart, weekIndex * daysInWeek - leadingDayCount), daysInWeek),
  );
}
