import birthOffsets from '../../../test/fixtures/birth-offsets.json';
import { isKnownZone, resolveUtcOffsets } from '../utcOffsets';

const UNKNOWN_ZONE_NAMES = ['Atlantic/Unknown', 'constructor', '', null, undefined];

test.each(birthOffsets.cases)('$note: $zoneName $localDate $localTime', (referenceCase) => {
  const expected = referenceCase.utcOffsetMinutes.map((minutes) => expect.closeTo(minutes, 3));

  expect(resolveUtcOffsets(referenceCase)).toEqual(expected);
});

test.each([
  ['a repeated clock hour', 'America/New_York', '1995-10-29', '01:30', [-240, -300]],
  ['a skipped clock hour', 'America/New_York', '1995-04-02', '02:30', []],
  ['a two-digit hour offset', 'Pacific/Honolulu', '1988-06-10', '09:00', [-600]],
  ['a former zone name before 1970', 'Asia/Calcutta', '1943-05-05', '05:00', [390]],
])('resolves %s', (_, zoneName, localDate, localTime, expected) => {
  expect(resolveUtcOffsets({ zoneName, localDate, localTime })).toEqual(expected);
});

describe.each(['1950-06-01', '1990-06-01'])('on %s', (localDate) => {
  test.each(UNKNOWN_ZONE_NAMES)('throws for the zone name %p', (zoneName) => {
    expect(() => resolveUtcOffsets({ zoneName, localDate, localTime: '12:00' })).toThrow(
      'Unknown zoneName',
    );
  });
});

test('throws for a date that does not exist', () => {
  const birth = { zoneName: 'Europe/Paris', localDate: '1990-02-30', localTime: '12:00' };

  expect(() => resolveUtcOffsets(birth)).toThrow('1990-02-30');
});

test.each(['UTC', 'Europe/Kyiv', 'Europe/Kiev'])('knows the zone %s', (zoneName) => {
  expect(isKnownZone(zoneName)).toBe(true);
});

test.each(UNKNOWN_ZONE_NAMES)('does not know the zone %p', (zoneName) => {
  expect(isKnownZone(zoneName)).toBe(false);
});
