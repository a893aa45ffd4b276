import { EXAMPLE_CHART } from '../../../test/fixtures/exampleChart';

/** Loads the engine with empty caches, and returns a function that runs its searches. */
function loadSearches() {
  jest.resetModules();
  const { findSkyEvents } = require('../../sky/skyEvents');
  const { findExactTransits } = require('../../transits/exactTransits');
  return (startUtc, endUtc) => [
    findSkyEvents({ startUtc, endUtc }),
    findExactTransits({ natalChart: EXAMPLE_CHART, startUtc, endUtc }),
  ];
}

test.each([
  ['an overlapping search', '2027-01-17T05:00:00Z', '2027-02-11T09:00:00Z'],
  ['a search that overflows the caches', '2026-06-01T00:00:00Z', '2030-06-01T00:00:00Z'],
])('returns identical results after %s', (_, earlierStartUtc, earlierEndUtc) => {
  const expected = loadSearches()('2027-02-01T00:00:00Z', '2027-03-01T00:00:00Z');
  const runSearches = loadSearches();

  runSearches(earlierStartUtc, earlierEndUtc);

  expect(runSearches('2027-02-01T00:00:00Z', '2027-03-01T00:00:00Z')).toEqual(expected);
});
