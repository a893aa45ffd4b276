import * as fc from 'fast-check';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthStart,
  getWeekdayIndex,
  isValidDate,
  isValidTime,
  listDates,
  listMonthDates,
} from '../calendar';

test.each(['1900-01-01', '2000-02-29', '2027-12-31'])('accepts the date %s', (text) => {
  expect(isValidDate(text)).toBe(true);
});

test.each(['1900-02-29', '2027-04-31', '2027-13-01', '2027-1-9', '2027-01-09T12:00', '', null])(
  'rejects the date %p',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

test.each(['00:00', '08:05', '23:59'])('accepts the time %s', (text) => {
  expect(isValidTime(text)).toBe(true);
});

test.each(['24:00', '12:60', '8:05', '08:05:00', '', null])('rejects the time %p', (text) => {
  expect(isValidTime(text)).toBe(false);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['1970-01-01', -1, '1969-12-31'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-09', 12, '2028-01-09'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-03-31', -1, '2028-02-29'],
])('%s plus %d months is %s', (date, monthCount, expected) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expected);
});

test('countDaysBetween inverts addDaysToDate', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2000-01-01', addDaysToDate('2000-01-01', dayCount))).toBe(dayCount);
    }),
  );
});

test('lists consecutive dates across the end of a month', () => {
  expect(listDates('2027-01-30', 3)).toEqual(['2027-01-30', '2027-01-31', '2027-02-01']);
});

test('finds the first day of the month', () => {
  expect(getMonthStart('2027-03-31')).toBe('2027-03-01');
});

test('lists the 29 days of a leap February', () => {
  expect(listMonthDates('2028-02-15')).toEqual(listDates('2028-02-01', 29));
});

test.each([
  ['2027-01-09', 6],
  ['2027-01-10', 0],
  ['1900-01-01', 1],
])('%s has weekday index %d', (date, expected) => {
  expect(getWeekdayIndex(date)).toBe(expected);
});
