import { EXAMPLE_CHART, TIME_UNKNOWN_CHART } from '../../../test/fixtures/exampleChart';
import { getPosition } from '../../ephemeris/positions';
import { listDates } from '../../time/calendar';
import {
  findExactTransits,
  findExactTransitsOnDate,
  selectStrongestTransit,
} from '../exactTransits';
import { findTransitHits } from '../transitHits';

const zoneName = 'America/New_York';
const MARCH_2027 = { startUtc: '2027-03-01T05:00:00Z', endUtc: '2027-04-01T04:00:00Z' };

/** Returns a chart whose only point the Moon meets at `instantUtc`. */
function createChartAtMoon(instantUtc) {
  const { longitude } = getPosition('Moon', Date.parse(instantUtc));
  return { points: [{ body: 'Sun', longitude, house: null }], cusps: [] };
}

test('finds a transit at its reference time', () => {
  const transits = findExactTransitsOnDate({
    natalChart: EXAMPLE_CHART,
    date: '2027-01-09',
    zoneName,
  });

  expect(transits).toContainEqual({
    transitBody: 'Moon',
    aspect: 'square',
    natalBody: 'Mercury',
    house: 9,
    instantUtc: expect.stringMatching(/^2027-01-09T22:26/),
  });
});

test.each([
  ['the first minute of a 23-hour day', '2027-03-14', '2027-03-14T05:00:30Z', 1],
  ['the last minute of a 23-hour day', '2027-03-14', '2027-03-15T03:59:30Z', 1],
  ['the minute after a 23-hour day', '2027-03-14', '2027-03-15T04:00:30Z', 0],
  ['the minute before a 25-hour day', '2027-11-07', '2027-11-07T03:59:30Z', 0],
  ['the last minute of a 25-hour day', '2027-11-07', '2027-11-08T04:59:30Z', 1],
  ['the minute after a 25-hour day', '2027-11-07', '2027-11-08T05:00:30Z', 0],
])('assigns a transit in %s to its local date', (_, date, instantUtc, expectedCount) => {
  const transits = findExactTransitsOnDate({
    natalChart: createChartAtMoon(instantUtc),
    date,
    zoneName,
  });

  expect(transits.filter(({ transitBody }) => transitBody === 'Moon')).toHaveLength(expectedCount);
});

test('finds the same transits day by day as over a whole month', () => {
  const dailyTransits = listDates('2027-03-01', 31).flatMap((date) =>
    findExactTransitsOnDate({ natalChart: EXAMPLE_CHART, date, zoneName }),
  );

  expect(dailyTransits).toEqual(findExactTransits({ natalChart: EXAMPLE_CHART, ...MARCH_2027 }));
});

test('returns instants at which the orb is zero', () => {
  const transits = findExactTransits({ natalChart: EXAMPLE_CHART, ...MARCH_2027 });

  expect(transits.length).toBeGreaterThan(100);
  for (const { instantUtc, ...transit } of transits) {
    expect(findTransitHits({ natalChart: EXAMPLE_CHART, instantUtc })).toContainEqual(
      expect.objectContaining({ ...transit, orb: expect.closeTo(0, 3) }),
    );
  }
});

test('omits transits to the natal Moon when the time is unknown', () => {
  const transits = findExactTransits({ natalChart: TIME_UNKNOWN_CHART, ...MARCH_2027 });

  expect(transits.map(({ natalBody }) => natalBody)).not.toContain('Moon');
});

test('selects the transit with the highest bodyWeight × aspectWeight', () => {
  const transits = [
    { transitBody: 'Pluto', aspect: 'sext' },
    { transitBody: 'Mars', aspect: 'square' },
    { transitBody: 'Moon', aspect: 'conj' },
  ];

  expect(selectStrongestTransit(transits)).toBe(transits[1]);
});

test('selects null from no transits', () => {
  expect(selectStrongestTransit([])).toBeNull();
});
