import * as fc from 'fast-check';
import { encodeCityIndex } from '../../../scripts/cities/encodeCityIndex';
import { createFixtureCityIndex } from '../../../test/fixtures/cityIndex';
import { loadCityIndex } from '../cityIndex';
import { findNearestCity } from '../nearestCity';

function convertToUnitVector(position) {
  const [latitude, longitude] = [position.latitude, position.longitude].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const radius = Math.cos(latitude);
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)];
}

function computeChordLength(first, second) {
  const secondVector = convertToUnitVector(second);
  return Math.hypot(...convertToUnitVector(first).map((value, axis) => value - secondVector[axis]));
}

/** Generates steps of 0.01°, which the index stores without rounding. */
function createStorableDegreesArbitrary(maxDegrees) {
  return fc.integer({ min: -maxDegrees * 100, max: maxDegrees * 100 }).map((units) => units / 100);
}

test.each([
  ['in a small town', 30.31, -104.02, 'Marfa'],
  ['in the Arctic', 78.3, 15.5, 'Longyearbyen'],
  ['across the antimeridian', -16.4, -179.99, 'Labasa'],
  ['at the South Pole', -90, 0, 'McMurdo Station'],
])('finds the nearest bundled city %s', (_, latitude, longitude, expectedName) => {
  expect(findNearestCity(loadCityIndex(), { latitude, longitude }).name).toBe(expectedName);
});

test.each([
  ['dense', 3, 3],
  ['worldwide', 90, 180],
])('agrees with an exhaustive search of a %s index', (_, maxLatitude, maxLongitude) => {
  const positionArbitrary = fc.record({
    latitude: createStorableDegreesArbitrary(maxLatitude),
    longitude: createStorableDegreesArbitrary(maxLongitude),
  });
  const city = { name: 'Town', region: '', countryCode: 'US', zoneName: 'UTC', population: 0 };

  fc.assert(
    fc.property(
      fc.array(positionArbitrary, { minLength: 40 }),
      positionArbitrary,
      (positions, origin) => {
        const cityIndex = encodeCityIndex(positions.map((position) => ({ ...city, ...position })));
        const distances = positions.map((position) => computeChordLength(origin, position));

        const nearestCity = findNearestCity(cityIndex, origin);

        expect(computeChordLength(origin, nearestCity)).toBeCloseTo(Math.min(...distances), 9);
      },
    ),
  );
});

test('throws for a position that is not finite', () => {
  const position = { latitude: NaN, longitude: 0 };

  expect(() => findNearestCity(createFixtureCityIndex(), position)).toThrow('finite latitude');
});
