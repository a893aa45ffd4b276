import * as fc from 'fast-check';
import { createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { EXAMPLE_CHART } from '../../../test/fixtures/exampleChart';
import { formatInstant } from '../../instants';
import { findTransitHits, MAX_HIT_SCORE } from '../transitHits';

const timeArbitrary = createTimeArbitrary('2020-01-01', '2100-01-01');

function findHits(timeMs) {
  return findTransitHits({ natalChart: EXAMPLE_CHART, instantUtc: formatInstant(timeMs) });
}

function findHit(hits, { transitBody, natalBody }) {
  return hits.find((hit) => hit.transitBody === transitBody && hit.natalBody === natalBody);
}

test('marks a retrograde planet that approaches exact as applying', () => {
  const hits = findHits(Date.parse('2027-03-04T17:00:00Z'));

  expect(findHit(hits, { transitBody: 'Mars', natalBody: 'ASC' })).toMatchObject({
    aspect: 'conj',
    orb: expect.closeTo(1.98),
    applying: true,
  });
});

test('marks a hit as applying exactly when its orb is smaller a second later', () => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      const hits = findHits(timeMs);
      const laterHits = findHits(timeMs + 1000);

      expect(hits.map(({ applying }) => applying)).toEqual(
        hits.map((hit) => findHit(laterHits, hit)?.orb < hit.orb),
      );
    }),
  );
});

test('ranks the hits from 1 by descending score', () => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      const hits = findHits(timeMs).sort((first, second) => second.score - first.score);

      expect(hits.map(({ rank }) => rank)).toEqual(hits.map((_, index) => index + 1));
    }),
  );
});

test('keeps every score between 0 and MAX_HIT_SCORE', () => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      const scores = findHits(timeMs).map(({ score }) => score);

      expect(Math.min(...scores)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...scores)).toBeLessThanOrEqual(MAX_HIT_SCORE);
    }),
  );
});
