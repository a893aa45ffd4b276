import { createDateFormat } from '../dateFormat';

function createFormat(settings) {
  const defaults = { languageTag: 'en-US', uses24HourClock: false, zoneName: 'America/New_York' };
  return createDateFormat({ ...defaults, today: '2027-01-09', ...settings });
}

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['14:30', '2:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expectedText) => {
  expect(createFormat().formatTime(time)).toBe(expectedText);
});

test.each([
  ['2027-07-08', 'Jul 8'],
  ['2027-07-09', 'Jul 9, 2027'],
  ['2026-07-01', 'Jul 1, 2026'],
])('adds the year only beyond 180 days: %s is %s', (date, expectedText) => {
  expect(createFormat().formatNearbyDate(date)).toBe(expectedText);
});

test('rounds an instant to the nearest minute', () => {
  expect(createFormat().formatInstantTime('2027-01-09T22:26:37.000Z')).toBe('5:27 PM');
});

test('does not round an instant into the next local day', () => {
  expect(createFormat().formatInstantTime('2027-01-10T04:59:45.000Z')).toBe('11:59 PM');
});

test.each([
  ['2027-01-10T03:00:00.000Z', 'today'],
  ['2027-01-10T13:00:00.000Z', 'tomorrow'],
  ['2027-01-11T13:00:00.000Z', 'on Jan 11'],
])('names the local day of %s "%s"', (instantUtc, expectedText) => {
  expect(createFormat().formatUpcomingDay(instantUtc)).toBe(expectedText);
});

test.each(['th-TH', 'fa-IR'])('keeps the Gregorian year for %s', (languageTag) => {
  expect(createFormat({ languageTag }).formatDate('1990-04-12', 'long')).toContain('1990');
});
