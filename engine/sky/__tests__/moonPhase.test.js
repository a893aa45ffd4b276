import { cases } from '../../../test/fixtures/moon-days.json';
import { measureArcseconds } from '../../../test/measureErrors';
import { listDates } from '../../time/calendar';
import { computeMoonPhase, MOON_PHASE_NAMES } from '../moonPhase';

describe.each(cases)('at $utc', (reference) => {
  const computePhase = () => computeMoonPhase({ instantUtc: reference.utc, zoneName: 'UTC' });

  test('has the reference illumination', () => {
    expect(Math.abs(computePhase().illumination - reference.illumination)).toBeLessThan(0.001);
  });

  test('has the reference phase angle', () => {
    expect(measureArcseconds(computePhase().phaseAngle, reference.phaseAngle)).toBeLessThan(30);
  });
});

// First quarter is on 2027-01-15 at 20:34 UTC.
test.each([
  ['2027-01-14T23:59:00-05:00', 'America/New_York', 'Waxing Crescent'],
  ['2027-01-15T00:00:00-05:00', 'America/New_York', 'First Quarter'],
  ['2027-01-15T23:59:00-05:00', 'America/New_York', 'First Quarter'],
  ['2027-01-16T00:00:00-05:00', 'America/New_York', 'Waxing Gibbous'],
  ['2027-01-15T12:00:00+09:00', 'Asia/Tokyo', 'Waxing Crescent'],
  ['2027-01-16T12:00:00+09:00', 'Asia/Tokyo', 'First Quarter'],
])('names the phase at %s in %s %s', (localInstant, zoneName, expected) => {
  const instantUtc = new Date(localInstant).toISOString();

  expect(computeMoonPhase({ instantUtc, zoneName }).phaseName).toBe(expected);
});

test('is Waxing Gibbous at 59% on the day after a first quarter', () => {
  const phase = computeMoonPhase({
    instantUtc: '2027-01-16T17:00:00Z',
    zoneName: 'America/New_York',
  });

  expect(phase).toMatchObject({ phaseName: 'Waxing Gibbous', illumination: expect.closeTo(0.59) });
});

test('passes through every phase in order in a lunar month', () => {
  const names = listDates('2027-01-07', 29).map(
    (date) => computeMoonPhase({ instantUtc: `${date}T12:00:00Z`, zoneName: 'UTC' }).phaseName,
  );

  expect([...new Set(names)]).toEqual(MOON_PHASE_NAMES);
});
