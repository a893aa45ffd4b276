import { memoize, memoizeByGroup } from '../memoize';

test('computes each key once, even if its result is null', () => {
  const compute = jest.fn(() => null);

  [1, 1].forEach(memoize(compute, 2));

  expect(compute).toHaveBeenCalledTimes(1);
});

test('evicts the oldest entry when full', () => {
  const compute = jest.fn();

  [1, 2, 3, 2, 1].forEach(memoize(compute, 2));

  expect(compute.mock.calls).toEqual([[1], [2], [3], [1]]);
});

test('keeps a separate cache for each group', () => {
  const getLabel = memoizeByGroup((group, key) => `${group} ${key}`, 2);

  expect([getLabel('Sun', 1), getLabel('Moon', 1)]).toEqual(['Sun 1', 'Moon 1']);
});
