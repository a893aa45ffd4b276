import { EXAMPLE_CHART } from '../../../test/fixtures/exampleChart';
import { findHouse } from '../houses';

const { cusps } = EXAMPLE_CHART;

test.each(cusps)('starts house $house exactly at its cusp', ({ house, longitude }) => {
  expect(findHouse(cusps, longitude)).toBe(house);
});

test('puts a longitude just before cusp 1 in house 12', () => {
  expect(findHouse(cusps, cusps[0].longitude - 1e-9)).toBe(12);
});

test.each([359.9, 0, 360, 0.1])('finds the house of longitude %p across 0° Aries', (longitude) => {
  expect(findHouse(cusps, longitude)).toBe(8);
});

test('returns null without cusps', () => {
  expect(findHouse([], 120)).toBeNull();
});
