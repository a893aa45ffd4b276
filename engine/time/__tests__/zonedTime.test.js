import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as fc from 'fast-check';
import {
  convertLocalToUtc,
  getLocalDate,
  getLocalDayBounds,
  getLocalNoonUtc,
  getLocalTime,
  subtractUtcOffset,
} from '../zonedTime';

describe.each([
  ['2027-01-10T04:59:59.999Z', 'America/New_York', '2027-01-09', '23:59'],
  ['2027-01-10T05:00:00.000Z', 'America/New_York', '2027-01-10', '00:00'],
  ['2027-03-14T06:59:59.999Z', 'America/New_York', '2027-03-14', '01:59'],
  ['2027-03-14T07:00:00.000Z', 'America/New_York', '2027-03-14', '03:00'],
  ['2027-01-09T10:00:00.000Z', 'Pacific/Kiritimati', '2027-01-10', '00:00'],
  ['2000-10-11T12:00:00.000Z', 'America/Recife', '2000-10-11', '10:00'],
  ['1960-07-01T22:30:00.000Z', 'Europe/Oslo', '1960-07-02', '00:30'],
])('%s in %s', (instantUtc, zoneName, expectedDate, expectedTime) => {
  test(`has the date ${expectedDate}`, () => {
    expect(getLocalDate({ instantUtc, zoneName })).toBe(expectedDate);
  });

  test(`has the time ${expectedTime}`, () => {
    expect(getLocalTime({ instantUtc, zoneName })).toBe(expectedTime);
  });
});

test('throws for a malformed instant', () => {
  expect(() => getLocalDate({ instantUtc: 'noon', zoneName: 'UTC' })).toThrow('instantUtc');
});

test.each([
  ['an ordinary time', '1990-04-12', '14:30', '1990-04-12T18:30:00.000Z'],
  ['a repeated time to the earlier instant', '1995-10-29', '01:30', '1995-10-29T05:30:00.000Z'],
  ['a skipped time to after the gap', '1995-04-02', '02:30', '1995-04-02T07:30:00.000Z'],
])('converts %s', (_, date, time, expected) => {
  expect(convertLocalToUtc({ date, time, zoneName: 'America/New_York' })).toBe(expected);
});

test('finds local noon', () => {
  expect(getLocalNoonUtc({ date: '2027-01-09', zoneName: 'Asia/Kathmandu' })).toBe(
    '2027-01-09T06:15:00.000Z',
  );
});

test.each([
  ['2027-01-09', 'America/New_York', 24],
  ['2027-03-14', 'America/New_York', 23],
  ['2027-11-07', 'America/New_York', 25],
  ['1999-10-03', 'America/Sao_Paulo', 23],
  ['2005-10-30', 'Australia/Lord_Howe', 23.5],
  ['2011-12-30', 'Pacific/Apia', 0],
])('%s in %s lasts %d hours', (date, zoneName, expectedHours) => {
  const { startUtc, endUtc } = getLocalDayBounds({ date, zoneName });

  expect(differenceInMinutes(endUtc, startUtc) / 60).toBe(expectedHours);
});

test('any instant lies within the bounds of its local date', () => {
  const instants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) });
  const zoneNames = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  fc.assert(
    fc.property(instants, zoneNames, (instantMs, zoneName) => {
      const date = getLocalDate({ instantUtc: new Date(instantMs).toISOString(), zoneName });
      const { startUtc, endUtc } = getLocalDayBounds({ date, zoneName });

      expect(instantMs).toBeGreaterThanOrEqual(Date.parse(startUtc));
      expect(instantMs).toBeLessThan(Date.parse(endUtc));
    }),
  );
});

test.each([
  ['1990-04-12', '14:30', -240, '1990-04-12T18:30:00.000Z'],
  ['1900-01-01', '00:00', 9.35, '1899-12-31T23:50:39.000Z'],
  ['1900-06-01', '12:00', 485.7167, '1900-06-01T03:54:17.000Z'],
])('%s %s at offset %d is %s', (date, time, utcOffsetMinutes, expected) => {
  expect(subtractUtcOffset({ date, time, utcOffsetMinutes })).toBe(expected);
});

test('does not read a missing offset as zero', () => {
  expect(() =>
    subtractUtcOffset({ date: '1990-04-12', time: '14:30', utcOffsetMinutes: null }),
  ).toThrow('utcOffsetMinutes');
});
