import * as fc from 'fast-check';
import { createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { getPosition } from '../../ephemeris/positions';
import { formatInstant } from '../../instants';
import { PLANETS } from '../../zodiac';
import { findSkyEvents } from '../skyEvents';
import { computeSkyOverview } from '../skyOverview';

// Expected dates are those in test/fixtures/sky-events.json.
const overview = computeSkyOverview({ instantUtc: '2027-01-09T17:00:00Z' });

function matchDate(date) {
  return expect.stringMatching(`^${date}T`);
}

test('gives the sign and degree of every planet', () => {
  const { planets } = computeSkyOverview({ instantUtc: '1990-04-12T18:30:00Z' });

  expect(planets.map(({ sign, degreeInSign }) => `${Math.floor(degreeInSign)} ${sign}`)).toEqual([
    '22 Aries',
    '21 Scorpio',
    '11 Taurus',
    '6 Pisces',
    '23 Aquarius',
    '4 Cancer',
    '24 Capricorn',
    '9 Capricorn',
    '14 Capricorn',
    '17 Scorpio',
  ]);
});

test('finds the next full moon', () => {
  expect(overview.nextFullMoon).toMatchObject({
    instantUtc: matchDate('2027-01-22'),
    sign: 'Leo',
    isEclipse: false,
  });
});

test('marks a next new moon that is an eclipse', () => {
  expect(overview.nextNewMoon).toMatchObject({
    instantUtc: matchDate('2027-02-06'),
    isEclipse: true,
  });
});

test('lists each retrograde planet with both stations', () => {
  expect(overview.retrogrades).toEqual([
    { body: 'Jupiter', startUtc: matchDate('2026-12-13'), endUtc: matchDate('2027-04-13') },
    { body: 'Uranus', startUtc: matchDate('2026-09-10'), endUtc: matchDate('2027-02-08') },
  ]);
});

test('gives the end of the retrograde that the next station starts', () => {
  expect(overview.nextStation).toMatchObject({
    type: 'stationRetrograde',
    body: 'Mars',
    instantUtc: matchDate('2027-01-10'),
    endUtc: matchDate('2027-04-01'),
  });
});

test('gives a direct station no end', () => {
  const { nextStation } = computeSkyOverview({ instantUtc: '2027-02-01T00:00:00Z' });

  expect(nextStation).toMatchObject({ type: 'stationDirect', body: 'Uranus', endUtc: null });
});

test.each([
  [-1, false],
  [0, true],
])('agrees with itself %p ms from a station that retrograde is %p', (offsetMs, expected) => {
  const instantUtc = formatInstant(Date.parse(overview.nextStation.instantUtc) + offsetMs);

  const { planets, retrogrades } = computeSkyOverview({ instantUtc });

  expect(planets.find(({ body }) => body === 'Mars').retrograde).toBe(expected);
  expect(retrogrades.some(({ body }) => body === 'Mars')).toBe(expected);
});

test('lists exactly the planets whose speed is negative', () => {
  fc.assert(
    fc.property(createTimeArbitrary('1900-01-01', '2100-01-01'), (timeMs) => {
      const expected = PLANETS.filter((body) => getPosition(body, timeMs).retrograde);

      const { retrogrades } = computeSkyOverview({ instantUtc: formatInstant(timeMs) });

      expect(retrogrades.map(({ body }) => body)).toEqual(expected);
    }),
  );
});

test('gives each station’s successor as the next station', () => {
  const stations = findSkyEvents({
    startUtc: '2026-01-01T00:00:00Z',
    endUtc: '2029-01-01T00:00:00Z',
    types: ['stationRetrograde', 'stationDirect'],
  });

  const nextStations = stations.map((station) => computeSkyOverview(station).nextStation);

  expect(nextStations.slice(0, -1)).toMatchObject(stations.slice(1));
});
