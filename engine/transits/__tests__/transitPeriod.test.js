import * as fc from 'fast-check';
import { birthArbitrary, createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { cases } from '../../../test/fixtures/transit-periods.json';
import { measureMinutes } from '../../../test/measureErrors';
import { normalizeDegrees } from '../../angles';
import { computeNatalChart, findNatalPoint } from '../../chart/natalChart';
import { getPosition } from '../../ephemeris/positions';
import { findNextStation, STATIONING_PLANETS } from '../../ephemeris/stations';
import { formatInstant } from '../../instants';
import { PLANETS } from '../../zodiac';
import { findTransitHits } from '../transitHits';
import { findTransitPeriod } from '../transitPeriod';

const timeArbitrary = createTimeArbitrary('1900-01-01', '2100-01-01');

/** The orb of a conjunction with the natal Sun is 8° for every transiting body. */
const edgeOffsetArbitrary = fc.constantFrom(-8, 8);

function findSunConjunctionPeriod({ body, longitude, timeMs }) {
  return findTransitPeriod({
    transitBody: body,
    aspect: 'conj',
    natalBody: 'Sun',
    natalLongitude: normalizeDegrees(longitude),
    instantUtc: formatInstant(timeMs),
  });
}

function containsTime({ startUtc, endUtc }, timeMs) {
  return Date.parse(startUtc) <= timeMs && timeMs <= Date.parse(endUtc);
}

describe.each(cases)('$transitBody $aspect $natalBody at $utc', (reference) => {
  const findPeriod = () => findTransitPeriod({ ...reference, instantUtc: reference.utc });

  test('has the reference start and end', () => {
    const { start, end } = reference;

    const { startUtc, endUtc } = findPeriod();

    expect(measureMinutes(startUtc, start.utc)).toBeLessThan(start.toleranceMinutes);
    expect(measureMinutes(endUtc, end.utc)).toBeLessThan(end.toleranceMinutes);
  });

  test('has the reference exact instants', () => {
    const { exactInstantsUtc } = findPeriod();

    expect(exactInstantsUtc).toHaveLength(reference.exact.length);
    reference.exact.forEach(({ utc, toleranceMinutes }, index) => {
      expect(measureMinutes(exactInstantsUtc[index], utc)).toBeLessThan(toleranceMinutes);
    });
  });
});

describe('for the Sun opposite a natal Sun', () => {
  const transit = {
    transitBody: 'Sun',
    aspect: 'opp',
    natalBody: 'Sun',
    natalLongitude: 22.583432,
  };

  test('finds the opposition, not the conjunction', () => {
    const { exactInstantsUtc } = findTransitPeriod({
      ...transit,
      instantUtc: '2027-10-12T00:00:00Z',
    });

    expect(measureMinutes(exactInstantsUtc[0], '2027-10-16T04:20:00Z')).toBeLessThan(1);
  });

  test('gives the same period from any instant inside it', () => {
    expect(findTransitPeriod({ ...transit, instantUtc: '2027-10-09T00:00:00Z' })).toEqual(
      findTransitPeriod({ ...transit, instantUtc: '2027-10-23T00:00:00Z' }),
    );
  });

  test('throws when the transit is out of orb', () => {
    expect(() => findTransitPeriod({ ...transit, instantUtc: '2027-04-12T00:00:00Z' })).toThrow(
      'maxOrb is 8',
    );
  });
});

describe('for Mars, which turns retrograde at 160.43° on 2027-01-10', () => {
  const period = findSunConjunctionPeriod({
    body: 'Mars',
    longitude: 163,
    timeMs: Date.parse('2027-01-10'),
  });

  test('has no exact instant at 163°', () => {
    expect(period.exactInstantsUtc).toEqual([]);
  });

  test('returns when it is back within 8°', () => {
    expect(getPosition('Mars', Date.parse(period.nextStartUtc))).toMatchObject({
      longitude: expect.closeTo(155),
      retrograde: false,
    });
  });
});

test('has no nextStartUtc when the planet does not return within a year', () => {
  const period = findSunConjunctionPeriod({
    body: 'Mars',
    longitude: 205,
    timeMs: Date.parse('2027-08-25'),
  });

  expect(period.nextStartUtc).toBeNull();
});

test('follows a Pluto period back before 1900', () => {
  const period = findSunConjunctionPeriod({
    body: 'Pluto',
    longitude: 70,
    timeMs: Date.parse('1900-01-01'),
  });

  expect(period.startUtc).toMatch(/^188/);
});

test('finds a period around every hit of any chart', () => {
  fc.assert(
    fc.property(birthArbitrary, timeArbitrary, (birth, timeMs) => {
      const natalChart = computeNatalChart(birth);
      const instantUtc = formatInstant(timeMs);

      const periods = findTransitHits({ natalChart, instantUtc }).map((hit) => {
        const natalLongitude = findNatalPoint(natalChart, hit.natalBody).longitude;
        return findTransitPeriod({ ...hit, natalLongitude, instantUtc });
      });

      expect(periods.filter((period) => !containsTime(period, timeMs))).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

test.each(PLANETS)('finds a period for %s at the very edge of its orb', (body) => {
  fc.assert(
    fc.property(timeArbitrary, edgeOffsetArbitrary, (timeMs, offset) => {
      const longitude = getPosition(body, timeMs).longitude + offset;

      expect(containsTime(findSunConjunctionPeriod({ body, longitude, timeMs }), timeMs)).toBe(
        true,
      );
    }),
    { numRuns: 20 },
  );
});

test.each(STATIONING_PLANETS)('finds a period for %s stationing on the edge of its orb', (body) => {
  fc.assert(
    fc.property(timeArbitrary, edgeOffsetArbitrary, (searchStartMs, offset) => {
      const station = findNextStation(body, searchStartMs);

      const period = findSunConjunctionPeriod({
        ...station,
        longitude: station.longitude + offset,
      });

      expect(containsTime(period, station.timeMs)).toBe(true);
    }),
    { numRuns: 20 },
  );
});
