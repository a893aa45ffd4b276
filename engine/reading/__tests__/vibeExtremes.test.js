import { findVibeExtremes } from '../vibeExtremes';

test('ranks days of equal score by vibeSum', () => {
  const days = [
    { date: '2027-01-09', vibeScore: 5, vibeSum: 3 },
    { date: '2027-01-10', vibeScore: 5, vibeSum: 2 },
    { date: '2027-01-11', vibeScore: 5, vibeSum: 4 },
  ];

  expect(findVibeExtremes(days)).toEqual({ easiestDate: '2027-01-11', hardestDate: '2027-01-10' });
});
