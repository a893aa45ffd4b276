import { listDates } from '../../time/calendar';
import { findThemes } from '../themes';

const today = '2027-01-30';

function createSummaries(startDate, dayCount, fields) {
  const defaults = { focusArea: 'career', driverBodies: [] };
  return listDates(startDate, dayCount).map((date) => ({ date, ...defaults, ...fields }));
}

test('lists the Focus areas that occur at least three times, most frequent first', () => {
  const summaries = [
    ...createSummaries('2027-01-01', 2, { focusArea: 'rest' }),
    ...createSummaries('2027-01-10', 3, { focusArea: 'home' }),
    ...createSummaries('2027-01-20', 4, { focusArea: 'career' }),
  ];

  expect(findThemes({ summaries, today }).focusAreas).toEqual([
    { name: 'career', count: 4 },
    { name: 'home', count: 3 },
  ]);
});

test('counts a planet once per reading', () => {
  const summaries = createSummaries('2027-01-10', 3, { driverBodies: ['Mars', 'Mars', 'Mars'] });

  expect(findThemes({ summaries, today }).planets).toEqual([{ name: 'Mars', count: 3 }]);
});

test('counts the 30 days that end today', () => {
  const summaries = createSummaries('2026-12-22', 40);

  expect(findThemes({ summaries, today }).readingCount).toBe(30);
});

test('ignores readings dated after today, which exist after the clock is set back', () => {
  const summaries = createSummaries(today, 5);

  expect(findThemes({ summaries, today }).readingCount).toBe(1);
});
