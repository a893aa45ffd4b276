import * as fc from 'fast-check';
import {
  birthArbitrary,
  createTimeArbitrary,
  zoneNameArbitrary,
} from '../../../test/fixtures/birthArbitraries';
import { cases } from '../../../test/fixtures/daily-readings.json';
import { EXAMPLE_CHART, TIME_UNKNOWN_CHART } from '../../../test/fixtures/exampleChart';
import { computeNatalChart } from '../../chart/natalChart';
import { formatInstant } from '../../instants';
import { addDaysToDate } from '../../time/calendar';
import { getPolarity } from '../../transits/aspects';
import { buildReading } from '../buildReading';
import { computeDayVibe } from '../vibe';

const EXAMPLE_DAY = { date: '2027-01-09', zoneName: 'America/New_York' };
const SENTENCE = expect.stringMatching(/^\S.+[.?]”?$/);

const MISSING_VALUE_PATTERN = /NaN|undefined/;

const COMPLETE_READING = {
  date: expect.any(String),
  zoneName: expect.any(String),
  vibeScore: expect.any(Number),
  vibeSum: expect.any(Number),
  vibeText: SENTENCE,
  toneWord: expect.any(String),
  doItems: expect.any(Array),
  doHitRanks: expect.any(Array),
  avoidItems: expect.any(Array),
  avoidHitRanks: expect.any(Array),
  focusArea: expect.any(String),
  focusText: SENTENCE,
  moonPhase: expect.any(String),
  moonSign: expect.any(String),
};

const requestArbitrary = fc.record({
  natalChart: birthArbitrary.map(computeNatalChart),
  date: createTimeArbitrary('1960-01-01', '2100-01-01').map(
    (timeMs) => formatInstant(timeMs).split('T')[0],
  ),
  zoneName: zoneNameArbitrary,
});

function listLines({ vibeText, doItems, avoidItems, focusText }) {
  return [vibeText, ...doItems, ...avoidItems, focusText];
}

describe.each(cases)('for a birth at $birthUtc, on $date in $zoneName', (reference) => {
  const reading = buildReading({ ...reference, natalChart: computeNatalChart(reference) });

  test('has the reference top hits', () => {
    reference.topHits.forEach(({ orb, score, ...identity }, index) => {
      const hit = reading.hits[index];
      expect(hit).toMatchObject(identity);
      expect(Math.abs(hit.orb - orb)).toBeLessThan(0.02);
      expect(Math.abs(hit.score - score)).toBeLessThan(0.005);
    });
  });

  test('has the reference Vibe', () => {
    expect(reading.vibeScore).toBe(reference.vibeScore);
    expect(Math.abs(reading.vibeSum - reference.vibeSum)).toBeLessThan(0.03);
  });

  test('has the reference Focus house', () => {
    expect(reading.focusHouse).toBe(reference.focusHouse);
  });
});

describe('for any birth, date and zone', () => {
  test('has every part', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        expect(buildReading(request)).toMatchObject(COMPLETE_READING);
      }),
      { numRuns: 300 },
    );
  });

  test('holds no NaN or undefined', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        expect(fc.stringify(buildReading(request))).not.toMatch(MISSING_VALUE_PATTERN);
      }),
      { numRuns: 300 },
    );
  });

  test('has no line twice within two consecutive days', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const nextRequest = { ...request, date: addDaysToDate(request.date, 1) };

        const lines = [request, nextRequest].map(buildReading).flatMap(listLines);

        expect(lines).toEqual([...new Set(lines)]);
      }),
    );
  });

  test('links Do items to positive hits and Avoid items to negative ones', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { hits, doItems, doHitRanks, avoidItems, avoidHitRanks } = buildReading(request);
        const getRankPolarity = (rank) => getPolarity(hits[rank - 1]);

        expect(doHitRanks.map(getRankPolarity)).toEqual(doItems.map(() => 1));
        expect(avoidHitRanks.map(getRankPolarity)).toEqual(avoidItems.map(() => -1));
      }),
    );
  });

  test('has the Vibe that computeDayVibe gives', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { vibeScore, vibeSum } = buildReading(request);

        expect(computeDayVibe(request)).toEqual({ vibeScore, vibeSum });
      }),
    );
  });
});

test('describes the Moon at local noon', () => {
  const reading = buildReading({
    natalChart: EXAMPLE_CHART,
    date: '2027-01-22',
    zoneName: 'Europe/London',
  });

  expect(reading).toMatchObject({ moonPhase: 'Full Moon', moonSign: 'Leo' });
});

test('gives no house when the time is unknown', () => {
  const { focusHouse, hits } = buildReading({ natalChart: TIME_UNKNOWN_CHART, ...EXAMPLE_DAY });

  expect(new Set([focusHouse, ...hits.map(({ house }) => house)])).toEqual(new Set([null]));
});

test('is complete on a day with no hit', () => {
  const natalChart = { points: [{ body: 'Sun', longitude: 77.5, house: null }], cusps: [] };

  const reading = buildReading({ natalChart, ...EXAMPLE_DAY });

  expect(reading).toEqual({ ...COMPLETE_READING, focusHouse: null, hits: [] });
});
