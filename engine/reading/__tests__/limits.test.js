import { getLastForecastDate, getWindowStartDate } from '../limits';

test('a window of days includes today', () => {
  expect(getWindowStartDate('2027-03-31', 90)).toBe('2027-01-01');
});

test.each([
  ['2027-01-09', '2028-01-09'],
  ['2028-02-29', '2029-02-28'],
])('the forecast from %s ends on %s', (today, expectedDate) => {
  expect(getLastForecastDate(today)).toBe(expectedDate);
});
