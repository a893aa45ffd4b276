import { Ecliptic, GeoVector } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { measureArcseconds } from '../../../test/measureErrors';
import { getSignedDifference } from '../../angles';
import { PLANETS } from '../../zodiac';
import { computeMoonMotion } from '../moon';
import { computeNatalPositions, getPosition } from '../positions';
import { getSample, SAMPLING } from '../samples';
import { interpolateLongitude } from '../segments';

const timeArbitrary = createTimeArbitrary('1876-01-01', '2124-01-01');

function computeLibraryLongitude(body, timeMs) {
  return Ecliptic(GeoVector(body, new Date(timeMs), true)).elon;
}

/** Returns the central difference of `getLongitude` at `timeMs`, in degrees per day. */
function differentiateLongitude(getLongitude, timeMs) {
  const stepDays = 0.02;
  const stepMs = stepDays * millisecondsInDay;
  return (
    getSignedDifference(getLongitude(timeMs + stepMs), getLongitude(timeMs - stepMs)) /
    (2 * stepDays)
  );
}

describe.each(PLANETS)('%s', (body) => {
  test('is within 0.25″ of astronomy-engine’s apparent longitude', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        const expected = computeLibraryLongitude(body, timeMs);

        expect(measureArcseconds(getPosition(body, timeMs).longitude, expected)).toBeLessThan(0.25);
      }),
    );
  });

  test('is interpolated to within 4″', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        const expected = getPosition(body, timeMs).longitude;

        expect(measureArcseconds(interpolateLongitude(body, timeMs), expected)).toBeLessThan(4);
      }),
    );
  });

  test('has the speed of astronomy-engine’s longitude to 0.05% of its maximum', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        const expected = differentiateLongitude(
          (trialMs) => computeLibraryLongitude(body, trialMs),
          timeMs,
        );

        const error = Math.abs(getSample(body, timeMs).speed - expected);

        expect(error).toBeLessThan(0.0005 * SAMPLING[body].maxSpeed);
      }),
    );
  });

  test('never exceeds the speed that searches assume', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        expect(Math.abs(getSample(body, timeMs).speed)).toBeLessThan(SAMPLING[body].maxSpeed);
      }),
      { numRuns: 1000 },
    );
  });
});

test.each(['1850-06-01', '2150-06-01'])('computes Pluto outside its table, on %s', (date) => {
  const timeMs = Date.parse(date);
  const expected = computeLibraryLongitude('Pluto', timeMs);

  expect(measureArcseconds(getPosition('Pluto', timeMs).longitude, expected)).toBeLessThan(0.25);
});

test('marks the North Node retrograde when its longitude decreases', () => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      const speed = differentiateLongitude(
        (trialMs) => computeMoonMotion(trialMs).nodeLongitude,
        timeMs,
      );
      fc.pre(Math.abs(speed) > 0.005);

      expect(computeNatalPositions(timeMs).at(-1)).toMatchObject({
        body: 'NorthNode',
        retrograde: speed < 0,
      });
    }),
    { numRuns: 500 },
  );
});
