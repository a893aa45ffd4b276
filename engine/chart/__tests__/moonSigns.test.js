import { findBirthDayMoonSigns } from '../moonSigns';

// The Moon was at 231.45° on 1990-04-12 at 18:30 UTC, and moved 11.87° per day.
test.each([
  ['1990-04-12T16:00:00Z', ['Scorpio']],
  ['1990-04-13T16:00:00Z', ['Scorpio', 'Sagittarius']],
])('gives the day around %s the signs %j', (birthUtc, expected) => {
  expect(findBirthDayMoonSigns(birthUtc)).toEqual(expected);
});
