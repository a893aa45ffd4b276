import * as fc from 'fast-check';
import { parseLatitude, parseLongitude } from '../typedNumbers';

test.each([
  ['+40.71°', 40.71],
  ['40.', 40],
  ['.5', 0.5],
  ['89.999', 89.999],
  ['40.7128° N', 40.7128],
  ['33,87 s', -33.87],
  ['S 33.87', -33.87],
  ['33.87 South', -33.87],
  ['-33.87 S', -33.87],
  ['40°43′N', 40.71667],
  ['40N43', 40.71667],
  ['40º 43.5’', 40.725],
  ['40°42′46″N', 40.71278],
  [`33°52'4.5''S`, -33.86792],
  ['40 42 46', 40.71278],
  ['-0:30', -0.5],
])('reads the latitude %s as %d', (text, expected) => {
  expect(parseLatitude(text)).toEqual({ value: expect.closeTo(expected, 4) });
});

test.each([
  ['180', 180],
  ['-180', -180],
  ['74.01°W', -74.01],
  ['074.01 west', -74.01],
  ['139,69 E', 139.69],
  ['2e20', 2.33333],
  ["74w00'23", -74.00639],
])('reads the longitude %s as %d', (text, expected) => {
  expect(parseLongitude(text)).toEqual({ value: expect.closeTo(expected, 4) });
});

test.each([
  ['95', 'outOfRange'],
  ['90', 'outOfRange'],
  ['90 S', 'outOfRange'],
  ['74.01 W', 'wrongAxis'],
  ['-40.71 N', 'conflictingSign'],
  ['+33 S', 'conflictingSign'],
  ['40°60′', 'malformed'],
  ['40.5°30′', 'malformed'],
  ['N 40 S', 'malformed'],
  ['N', 'malformed'],
  ['40.71, -74.01', 'malformed'],
  ['40, 12', 'malformed'],
])('reports the latitude %s as %s', (text, errorCode) => {
  expect(parseLatitude(text)).toEqual({ errorCode });
});

test.each([
  ['180.01', 'outOfRange'],
  ['40.71 N', 'wrongAxis'],
  ['-2 E', 'conflictingSign'],
])('reports the longitude %s as %s', (text, errorCode) => {
  expect(parseLongitude(text)).toEqual({ errorCode });
});

test('reads back any longitude printed with five decimals', () => {
  fc.assert(
    fc.property(fc.integer({ min: -18_000_000, max: 18_000_000 }), (units) => {
      const value = units / 100_000;

      expect(parseLongitude(value.toFixed(5))).toEqual({ value });
    }),
  );
});
