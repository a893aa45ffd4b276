import { getSignedDifference, isInArc, normalizeDegrees } from '../angles';

test.each([
  [0, 0],
  [-0, 0],
  [360, 0],
  [-1e-15, 0],
  [-90, 270],
  [725.5, 5.5],
  [0.1, 0.1],
])('normalizes %p to %p', (angle, expected) => {
  expect(normalizeDegrees(angle)).toBe(expected);
});

test.each([
  [10, 350, 20],
  [350, 10, -20],
  [180, 0, -180],
  [0, 180, -180],
  [45, 45, 0],
])('gives %p minus %p as %p', (firstAngle, secondAngle, expected) => {
  expect(getSignedDifference(firstAngle, secondAngle)).toBe(expected);
});

test.each([
  [10, 10, 20, true],
  [20, 10, 20, false],
  [0, 350, 20, true],
  [355, 350, 20, true],
  [180, 350, 20, false],
])('reports %p in the arc from %p to %p as %p', (angle, start, end, expected) => {
  expect(isInArc(angle, start, end)).toBe(expected);
});
