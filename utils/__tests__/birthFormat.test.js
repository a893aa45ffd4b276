import * as fc from 'fast-check';
import { parseUtcOffset } from '../../engine/birth/typedNumbers';
import { formatUtcOffset } from '../birthFormat';

test.each([
  [-240, 'UTC−4'],
  [0, 'UTC+0'],
  [345, 'UTC+5:45'],
  [-44.5, 'UTC−0:44:30'],
])('formats an offset of %d minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

test('any formatted offset parses back to its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: -720 * 60, max: 840 * 60 }), (offsetSeconds) => {
      const offsetMinutes = offsetSeconds / 60;

      expect(parseUtcOffset(formatUtcOffset(offsetMinutes)).value).toBeCloseTo(offsetMinutes, 6);
    }),
  );
});
