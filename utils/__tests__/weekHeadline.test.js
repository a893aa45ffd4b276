import { getWeekHeadline } from '../weekHeadline';

function createReadings(scores) {
  return scores.map((vibeScore, index) => ({
    date: `2027-01-1${index}`,
    vibeScore,
    vibeSum: vibeScore - 3,
  }));
}

test.each([
  [[5, 4, 4, 3, 3, 2, 1], 'Do the big things first'],
  [[1, 2, 3, 3, 4, 4, 5], 'It gets lighter as it goes'],
  [[1, 1, 1, 1, 1, 1, 1], 'Take it one day at a time'],
])('describes the scores %j as "%s"', (scores, expectedHeadline) => {
  expect(getWeekHeadline(createReadings(scores))).toBe(expectedHeadline);
});
