import * as fc from 'fast-check';
import { SAMPLE_BIRTHS } from '../../../dev/sampleBirths';
import { normalizeDegrees } from '../../angles';
import { getBirthUtc } from '../../birth/profile';
import { spreadGlyphs } from '../glyphLayout';
import { computeNatalChart } from '../natalChart';

const TOLERANCE_DEGREES = 1e-9;

/** Generates 2 to 13 distinct longitudes in an arc of 10°, 60° or 360° that may span 0°. */
const longitudesArbitrary = fc
  .tuple(
    fc.constantFrom(0, 100, 330, 355),
    fc.constantFrom(10, 60, 360),
    fc.uniqueArray(fc.nat(999), { minLength: 2, maxLength: 13 }),
  )
  .map(([start, width, steps]) =>
    steps.map((step) => normalizeDegrees(start + (step * width) / 1000)),
  );
const separationArbitrary = fc.integer({ min: 1, max: 27 });

/** Returns the indexes of `longitudes` in order around the wheel, beginning with index 0. */
function getCyclicOrder(longitudes) {
  const getDistance = (index) => normalizeDegrees(longitudes[index] - longitudes[0]);
  return [...longitudes.keys()].sort((first, second) => getDistance(first) - getDistance(second));
}

function getMinimumGap(longitudes) {
  const sorted = [...longitudes].sort((first, second) => first - second);
  return Math.min(...sorted.map((angle, index) => normalizeDegrees(angle - sorted.at(index - 1))));
}

test('keeps the order around the wheel', () => {
  const property = fc.property(
    longitudesArbitrary,
    separationArbitrary,
    (longitudes, separation) => {
      expect(getCyclicOrder(spreadGlyphs(longitudes, separation))).toEqual(
        getCyclicOrder(longitudes),
      );
    },
  );

  fc.assert(property, { numRuns: 1000 });
});

test('keeps the minimum separation', () => {
  const property = fc.property(
    longitudesArbitrary,
    separationArbitrary,
    (longitudes, separation) => {
      const minimumGap = getMinimumGap(spreadGlyphs(longitudes, separation));

      expect(minimumGap).toBeGreaterThan(separation - TOLERANCE_DEGREES);
    },
  );

  fc.assert(property, { numRuns: 1000 });
});

test.each([
  ['leaves separated glyphs at their longitudes', [200, 10, 20], [200, 10, 20]],
  ['spreads equal longitudes around their value', [50, 50, 50], [40, 50, 60]],
  ['spreads a pair across 0°', [359, 1], [355, 5]],
])('%s', (_, longitudes, expectedLongitudes) => {
  expect(spreadGlyphs(longitudes, 10)).toEqual(expectedLongitudes);
});

test('separates the seven Capricorn glyphs of London, 1994-01-11, in order', () => {
  const { cluster } = SAMPLE_BIRTHS;
  const { points } = computeNatalChart({ ...cluster, birthUtc: getBirthUtc(cluster) });
  const longitudes = points.map(({ longitude }) => longitude);

  const displayLongitudes = spreadGlyphs(longitudes, 10);

  expect(points.filter(({ sign }) => sign === 'Capricorn').length).toBeGreaterThanOrEqual(7);
  expect(getCyclicOrder(displayLongitudes)).toEqual(getCyclicOrder(longitudes));
  expect(getMinimumGap(displayLongitudes)).toBeCloseTo(10);
});
