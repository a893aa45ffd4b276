import * as fc from 'fast-check';
import { birthArbitrary } from '../../../test/fixtures/birthArbitraries';
import { EXAMPLE_CHART, TIME_UNKNOWN_CHART } from '../../../test/fixtures/exampleChart';
import { computeNatalChart, findNatalPoint } from '../../chart/natalChart';
import { findTransitPeriod } from '../transitPeriod';
import { findYearTransits } from '../yearAhead';

const YEAR = { startUtc: '2027-01-09T00:00:00.000Z', endUtc: '2028-01-09T00:00:00.000Z' };

/** In that year, no slow planet but Jupiter makes an exact aspect to this longitude. */
const JUPITER_CONJUNCTION_LONGITUDE = 162;

function findTransits(natalChart) {
  return findYearTransits({ natalChart, ...YEAR });
}

/** Returns a chart with every point where Jupiter meets it, apart from `longitudesByBody`. */
function createClusteredChart(longitudesByBody = {}) {
  const points = EXAMPLE_CHART.points.map((point) => ({
    ...point,
    longitude: longitudesByBody[point.body] ?? JUPITER_CONJUNCTION_LONGITUDE,
  }));
  return { ...EXAMPLE_CHART, points };
}

test('lists at most 12 transits', () => {
  expect(findTransits(EXAMPLE_CHART)).toHaveLength(12);
});

test('orders the transits by first exact instant', () => {
  const instants = findTransits(EXAMPLE_CHART).map(({ exactInstantsUtc }) => exactInstantsUtc[0]);

  expect(instants).toEqual([...instants].sort());
});

test('lists a transit that leaves orb and returns as one entry with two periods', () => {
  const entries = findTransits(EXAMPLE_CHART).filter(
    ({ transitBody, natalBody }) => transitBody === 'Jupiter' && natalBody === 'ASC',
  );

  expect(entries.map(({ periods }) => periods.length)).toEqual([2]);
});

test('gives each exact instant its whole period, even beyond the year', () => {
  fc.assert(
    fc.property(birthArbitrary, (birth) => {
      const natalChart = computeNatalChart(birth);

      for (const transit of findTransits(natalChart)) {
        const natalLongitude = findNatalPoint(natalChart, transit.natalBody).longitude;
        const [instantUtc] = transit.exactInstantsUtc;
        const { startUtc, endUtc } = findTransitPeriod({ ...transit, natalLongitude, instantUtc });
        expect(transit.periods).toContainEqual({ startUtc, endUtc });
      }
    }),
    { numRuns: 30 },
  );
});

test('drops the most generational natal point at equal weight', () => {
  const natalBodies = findTransits(createClusteredChart()).map(({ natalBody }) => natalBody);

  expect(natalBodies).not.toContain('Pluto');
});

test('keeps a weaker transit rather than let one planet fill the list', () => {
  const natalChart = createClusteredChart({ Venus: 6.5 });

  expect(findTransits(natalChart)).toContainEqual(
    expect.objectContaining({ transitBody: 'Pluto', aspect: 'sext', natalBody: 'Venus' }),
  );
});

test('omits transits to the natal Moon when the time is unknown', () => {
  expect(findTransits(TIME_UNKNOWN_CHART).map(({ natalBody }) => natalBody)).not.toContain('Moon');
});
