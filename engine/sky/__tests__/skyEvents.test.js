import { SearchGlobalSolarEclipse, SearchLunarEclipse, SearchMoonQuarter } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { cases } from '../../../test/fixtures/sky-events.json';
import { measureMinutes } from '../../../test/measureErrors';
import { formatInstant } from '../../instants';
import { getSpeedClass } from '../../transits/aspects';
import { findSkyEvents } from '../skyEvents';

const REFERENCE_YEARS = { startUtc: '2026-01-01T00:00:00Z', endUtc: '2031-01-01T00:00:00Z' };
const events = findSkyEvents(REFERENCE_YEARS);

function getToleranceMinutes({ type, body }) {
  const isSlow = getSpeedClass(body) === 'slow';
  if (type === 'ingress') return isSlow ? 8 * 60 : 30;
  if (type.startsWith('station')) return isSlow ? 90 : 30;
  return 2;
}

test.each(cases)('finds the $type of $body at $utc', (reference) => {
  const matches = events.filter(
    ({ type, body, instantUtc }) =>
      type === reference.type &&
      body === reference.body &&
      measureMinutes(instantUtc, reference.utc) < getToleranceMinutes(reference),
  );

  expect(matches).toMatchObject([{ longitude: expect.closeTo(reference.longitude, 1) }]);
});

test('finds no event that the reference lacks', () => {
  expect(events).toHaveLength(cases.length);
});

test('returns the events in time order', () => {
  const instants = events.map(({ instantUtc }) => instantUtc);

  expect(instants).toEqual([...instants].sort());
});

test('returns only the requested types', () => {
  const types = ['stationDirect', 'lunarEclipse'];

  expect(findSkyEvents({ ...REFERENCE_YEARS, types })).toEqual(
    events.filter(({ type }) => types.includes(type)),
  );
});

test('names the sign entered, in retrograde and in direct motion', () => {
  const ingresses = findSkyEvents({
    startUtc: '2027-02-01T00:00:00Z',
    endUtc: '2027-06-01T00:00:00Z',
    types: ['ingress'],
  });

  expect(ingresses.filter(({ body }) => body === 'Mars')).toMatchObject([
    { longitude: 150, sign: 'Leo' },
    { longitude: 150, sign: 'Virgo' },
  ]);
});

test.each([
  [['newMoon', 'firstQuarter', 'fullMoon', 'lastQuarter'], (date) => SearchMoonQuarter(date).time],
  [['solarEclipse'], (date) => SearchGlobalSolarEclipse(date).peak],
  [['lunarEclipse'], (date) => SearchLunarEclipse(date).peak],
])('agrees with astronomy-engine on the next of %j from any date', (types, searchLibrary) => {
  fc.assert(
    fc.property(createTimeArbitrary('1900-01-01', '2100-01-01'), (startMs) => {
      const expectedUtc = searchLibrary(new Date(startMs)).date.toISOString();
      const endUtc = formatInstant(startMs + 200 * millisecondsInDay);

      const [event] = findSkyEvents({ startUtc: formatInstant(startMs), endUtc, types });

      expect(measureMinutes(event.instantUtc, expectedUtc)).toBeLessThan(1);
    }),
    { numRuns: 20 },
  );
});
