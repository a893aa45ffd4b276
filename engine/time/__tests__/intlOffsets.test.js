import { millisecondsInHour } from 'date-fns/constants';

const { DateTimeFormat } = Intl;
const INSTANT_MS = Date.parse('2027-01-09T12:00:00Z');

/** Returns `getIntlOffsetMs` with empty caches, on an Intl whose formatters come from a stub. */
function loadWithFormatter(createFormatter) {
  jest.resetModules();
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createFormatter);
  return require('../intlOffsets').getIntlOffsetMs;
}

function listHourlyInstantsMs(length) {
  return Array.from({ length }, (_, index) => INSTANT_MS + index * millisecondsInHour);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/Kyiv', 2],
  ['Europe/Kiev', 2],
  ['Asia/Kolkata', 5.5],
  ['Asia/Calcutta', 5.5],
])('uses the other name on a device that rejects %s', (zoneName, expectedHours) => {
  const getIntlOffsetMs = loadWithFormatter((locale, options) => {
    if (options.timeZone === zoneName) throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });

  expect(getIntlOffsetMs(zoneName, INSTANT_MS)).toBe(expectedHours * millisecondsInHour);
});

test.each(['h23', 'h24'])('reads midnight in the %s hour cycle', (hourCycle) => {
  const getIntlOffsetMs = loadWithFormatter(
    (locale, options) => new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle }),
  );

  expect(getIntlOffsetMs('Europe/London', Date.parse('2027-01-09T00:00:00Z'))).toBe(0);
});

test('throws when the output of Intl has no time fields', () => {
  const getIntlOffsetMs = loadWithFormatter(() => ({ format: () => '1/9/2027' }));

  expect(() => getIntlOffsetMs('Europe/London', INSTANT_MS)).toThrow('Cannot parse Intl output');
});

test('constructs one formatter for many instants', () => {
  const getIntlOffsetMs = loadWithFormatter(
    (locale, options) => new DateTimeFormat(locale, options),
  );

  listHourlyInstantsMs(1000).forEach((instantMs) => getIntlOffsetMs('Asia/Tokyo', instantMs));

  expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
});

test('formats at most 3 times for 100 consecutive hours', () => {
  const format = jest.fn();
  const getIntlOffsetMs = loadWithFormatter((locale, options) => ({
    format: format.mockImplementation(new DateTimeFormat(locale, options).format),
  }));

  listHourlyInstantsMs(100).forEach((instantMs) => getIntlOffsetMs('Asia/Tokyo', instantMs));

  expect(format.mock.calls.length).toBeLessThanOrEqual(3);
});
