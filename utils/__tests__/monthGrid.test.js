import { listMonthWeeks } from '../monthGrid';

test.each([
  {
    monthStart: '2027-01-01',
    firstWeekdayIndex: 0,
    firstDate: '2026-12-27',
    lastDate: '2027-02-06',
  },
  {
    monthStart: '2027-01-01',
    firstWeekdayIndex: 1,
    firstDate: '2026-12-28',
    lastDate: '2027-01-31',
  },
  {
    monthStart: '2027-02-01',
    firstWeekdayIndex: 1,
    firstDate: '2027-02-01',
    lastDate: '2027-02-28',
  },
])(
  'the grid of $monthStart from weekday $firstWeekdayIndex runs from $firstDate to $lastDate',
  ({ monthStart, firstWeekdayIndex, firstDate, lastDate }) => {
    const dates = listMonthWeeks(monthStart, firstWeekdayIndex).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
