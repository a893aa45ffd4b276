import * as fc from 'fast-check';
import { parseLatitude, parseLongitude, parseUtcOffset } from '../typedNumbers';

const ERROR_CODES = [
  'empty',
  'malformed',
  'outOfRange',
  'wrongAxis',
  'conflictingSign',
  'probablyHours',
  'ambiguousUnit',
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789+-−.,:°′″ NSEWh', 'UTC'), maxLength: 7 }),
);

describe.each([
  ['parseLatitude', parseLatitude, 90],
  ['parseLongitude', parseLongitude, 180],
  ['parseUtcOffset', parseUtcOffset, 840],
])('%s', (_, parseText, maxMagnitude) => {
  test('returns a value in range or a named error for any text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { value, errorCode } = parseText(text);

        expect(Math.abs(value) <= maxMagnitude).toBe(!ERROR_CODES.includes(errorCode));
      }),
      { numRuns: 2000 },
    );
  });

  test.each(['', '  ', '\u200e', null, undefined])('reports %j as empty', (text) => {
    expect(parseText(text)).toEqual({ errorCode: 'empty' });
  });

  test.each(['-', '.', 'abc', '1e3', '0x20', 'Infinity', '--40', '4.0.1', '40-', '4²', '🌙'])(
    'reports %j as malformed',
    (text) => {
      expect(parseText(text)).toEqual({ errorCode: 'malformed' });
    },
  );

  test('reports very long text as malformed', () => {
    expect(parseText('1'.repeat(100_000))).toEqual({ errorCode: 'malformed' });
  });

  test.each([
    '-40.5',
    '−40.5',
    '–40.5',
    '-40,5',
    ' - 40.5\n',
    '－４０．５',
    '\u200e-٤٠٫٥',
    '-۴۰.۵',
  ])('reads %j as -40.5', (text) => {
    expect(parseText(text)).toEqual({ value: -40.5 });
  });

  test('reads -0 as positive zero', () => {
    expect(parseText('-0')).toEqual({ value: 0 });
  });
});
