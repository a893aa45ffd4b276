import { findRoot } from '../findRoot';

const INTERVAL = { start: 0, end: 2, tolerance: 1e-12 };

test.each([
  ['inside the interval', (x) => x * x - 2, Math.SQRT2],
  ['of a steep convex function', (x) => x ** 10 - 1, 1],
  ['at the start', (x) => x, 0],
  ['at the end', (x) => x - 2, 2],
])('finds a root %s', (_, evaluate, expected) => {
  expect(findRoot(evaluate, INTERVAL)).toBeCloseTo(expected, 10);
});

test('throws when the interval has no sign change', () => {
  expect(() => findRoot((x) => x + 1, INTERVAL)).toThrow('No sign change');
});

test('throws instead of looping when the function returns NaN', () => {
  expect(() => findRoot(() => NaN, INTERVAL)).toThrow('No convergence');
});
