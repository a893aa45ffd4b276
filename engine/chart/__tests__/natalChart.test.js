import * as fc from 'fast-check';
import { birthArbitrary } from '../../../test/fixtures/birthArbitraries';
import {
  EXAMPLE_BIRTH,
  EXAMPLE_CHART,
  TIME_UNKNOWN_CHART,
} from '../../../test/fixtures/exampleChart';
import { normalizeDegrees } from '../../angles';
import { NATAL_BODIES } from '../../zodiac';
import { MAX_PLACIDUS_LATITUDE } from '../houses';
import { computeNatalChart, findNatalPoint, hasBirthTime } from '../natalChart';

const ARCTIC_BIRTH = { birthUtc: '1990-12-21T10:00:00Z', latitude: 69.65, longitude: 18.96 };

test('lists the points in the order of NATAL_BODIES', () => {
  expect(EXAMPLE_CHART.points.map(({ body }) => body)).toEqual(NATAL_BODIES);
});

test('describes a point by sign, degree, house and direction', () => {
  expect(findNatalPoint(EXAMPLE_CHART, 'Pluto')).toEqual({
    body: 'Pluto',
    longitude: expect.closeTo(227.06),
    sign: 'Scorpio',
    degreeInSign: expect.closeTo(17.06),
    house: 4,
    retrograde: true,
  });
});

test.each([
  ['Moon', 231.45],
  ['ASC', 143.86],
  ['MC', 46.65],
])('computes the %s for the UTC instant, not the local clock time', (body, expected) => {
  expect(findNatalPoint(EXAMPLE_CHART, body).longitude).toBeCloseTo(expected);
});

test('keeps a point near the next cusp in its own house', () => {
  expect(findNatalPoint(EXAMPLE_CHART, 'Mercury').house).toBe(9);
});

test.each(['Sun', 'Moon', 'Mercury'])('puts %s in a house that spans 0° Aries', (body) => {
  const chart = computeNatalChart({ ...EXAMPLE_BIRTH, birthUtc: '1990-03-25T12:00:00Z' });

  expect(findNatalPoint(chart, body).house).toBe(12);
});

test('orders the cusps once around the zodiac for any birth', () => {
  const latitudeArbitrary = fc.constantFrom(
    undefined,
    MAX_PLACIDUS_LATITUDE,
    -MAX_PLACIDUS_LATITUDE,
  );
  fc.assert(
    fc.property(birthArbitrary, latitudeArbitrary, (birth, latitude = birth.latitude) => {
      const { cusps } = computeNatalChart({ ...birth, latitude, timeUnknown: false });

      const widths = cusps.map((cusp, index) =>
        normalizeDegrees(cusp.longitude - cusps.at(index - 1).longitude),
      );

      expect(widths.reduce((sum, width) => sum + width)).toBeCloseTo(360);
    }),
    { numRuns: 1000 },
  );
});

test('puts the ASC in house 1 for any birth', () => {
  fc.assert(
    fc.property(birthArbitrary, (birth) => {
      const chart = computeNatalChart({ ...birth, timeUnknown: false });

      expect(findNatalPoint(chart, 'ASC').house).toBe(1);
    }),
  );
});

describe('with Whole Sign houses', () => {
  const chart = computeNatalChart({ ...EXAMPLE_BIRTH, houseSystem: 'whole' });

  test('starts house 1 at 0° of the rising sign', () => {
    expect(chart.cusps[0]).toEqual({ house: 1, longitude: 120 });
  });

  test('keeps the degree of the ASC', () => {
    expect(findNatalPoint(chart, 'ASC').longitude).toBeCloseTo(143.86);
  });

  test('keeps the ASC in the east inside the Arctic Circle', () => {
    const arcticChart = computeNatalChart({ ...ARCTIC_BIRTH, houseSystem: 'whole' });

    expect(findNatalPoint(arcticChart, 'ASC').longitude).toBeCloseTo(48.62);
  });
});

describe('with the time unknown', () => {
  test('has no cusps', () => {
    expect(TIME_UNKNOWN_CHART.cusps).toEqual([]);
  });

  test.each(['ASC', 'MC'])('has no %s', (body) => {
    expect(findNatalPoint(TIME_UNKNOWN_CHART, body)).toBeUndefined();
  });

  test('sets every house to null', () => {
    expect(TIME_UNKNOWN_CHART.points.map(({ house }) => house)).toEqual(Array(11).fill(null));
  });

  test('is distinguished by hasBirthTime', () => {
    expect([TIME_UNKNOWN_CHART, EXAMPLE_CHART].map(hasBirthTime)).toEqual([false, true]);
  });
});

test.each([
  [{ latitude: 66.51 }, 'Placidus requires latitude'],
  [{ latitude: -90, houseSystem: 'whole' }, 'latitude must be'],
  [{ latitude: NaN }, 'latitude must be'],
  [{ longitude: 180.5 }, 'longitude must be'],
  [{ birthUtc: 'yesterday' }, 'Expected an ISO instant'],
  [{ houseSystem: 'koch' }, 'houseSystem must be'],
])('rejects %p', (overrides, expectedMessage) => {
  expect(() => computeNatalChart({ ...EXAMPLE_BIRTH, ...overrides })).toThrow(expectedMessage);
});
