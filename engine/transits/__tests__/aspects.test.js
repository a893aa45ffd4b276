import { findAspect, getMaxOrb, getPolarity, getSpeedClass } from '../aspects';

test.each([
  ['Mars', 'conj', 'Venus', 6],
  ['Mars', 'opp', 'Venus', 6],
  ['Mars', 'square', 'Venus', 5],
  ['Mars', 'trine', 'Venus', 5],
  ['Mars', 'sext', 'Venus', 4],
  ['Sun', 'sext', 'Venus', 6],
  ['Mars', 'sext', 'Moon', 6],
  ['Moon', 'trine', 'Sun', 7],
])('allows %s %s %s an orb of %p°', (transitBody, aspect, natalBody, expected) => {
  expect(getMaxOrb({ transitBody, aspect, natalBody })).toBe(expected);
});

test.each([
  ['Saturn', 'trine', 1],
  ['Saturn', 'sext', 1],
  ['Venus', 'square', -1],
  ['Venus', 'opp', -1],
  ['Venus', 'conj', 1],
  ['Uranus', 'conj', 1],
  ['Neptune', 'conj', 1],
  ['Mars', 'conj', -1],
  ['Saturn', 'conj', -1],
  ['Pluto', 'conj', -1],
])('gives %s %s the polarity %p', (transitBody, aspect, expected) => {
  expect(getPolarity({ transitBody, aspect })).toBe(expected);
});

test.each([
  ['Moon', 'lunar'],
  ['Sun', 'fast'],
  ['Mars', 'fast'],
  ['Jupiter', 'slow'],
  ['Pluto', 'slow'],
])('classes %s as %s', (transitBody, expected) => {
  expect(getSpeedClass(transitBody)).toBe(expected);
});

test.each([
  [95, 'square'],
  [95.001, undefined],
  [265, 'square'],
  [30, undefined],
  [150, undefined],
  [180, 'opp'],
  [185, 'opp'],
])('matches a separation of %p° to the aspect %p', (longitude, expected) => {
  const match = findAspect({ body: 'Mars', longitude }, { body: 'Venus', longitude: 0 });

  expect(match?.aspect).toBe(expected);
});
