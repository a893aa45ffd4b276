import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { createTimeArbitrary } from '../../../test/fixtures/birthArbitraries';
import { getSignedDifference } from '../../angles';
import { PLANETS } from '../../zodiac';
import { findCrossings, findFirstCrossing, findLastCrossing } from '../crossings';
import { getPosition } from '../positions';
import { getSample } from '../samples';
import { getSegmentLengthMs } from '../segments';
import { findNextStation } from '../stations';

const timeArbitrary = createTimeArbitrary('1900-01-01', '2100-01-01');

/** Returns a search for `longitude` over `dayCount` days on each side of `timeMs`. */
function createSearch({ body, longitude, timeMs, dayCount }) {
  const radiusMs = dayCount * millisecondsInDay;
  return { body, targets: [{ longitude }], startMs: timeMs - radiusMs, endMs: timeMs + radiusMs };
}

/** Returns the index of each day of `search` in which the direct longitude passes the target. */
function scanDailyForCrossings({ body, targets: [target], startMs, endMs }) {
  const getOffset = (dayIndex) =>
    getSignedDifference(
      getPosition(body, startMs + dayIndex * millisecondsInDay).longitude,
      target.longitude,
    );
  return Array.from(
    { length: (endMs - startMs) / millisecondsInDay },
    (_, dayIndex) => dayIndex,
  ).filter(
    (dayIndex) =>
      Math.abs(getOffset(dayIndex)) < 90 && getOffset(dayIndex) * getOffset(dayIndex + 1) < 0,
  );
}

test.each(PLANETS)('finds as many crossings of %s as a daily scan', (body) => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      const search = createSearch({ ...getPosition(body, timeMs), timeMs, dayCount: 200.5 });

      expect(findCrossings(search)).toHaveLength(scanDailyForCrossings(search).length);
    }),
    { numRuns: 4 },
  );
});

test('finds both crossings of a longitude just short of a station', () => {
  const station = findNextStation('Mars', Date.parse('2027-01-01'));
  const search = createSearch({ ...station, longitude: station.longitude - 0.001, dayCount: 1 });

  expect(findCrossings(search).map(({ retrograde }) => retrograde)).toEqual([false, true]);
});

test('reports a crossing on a segment boundary once', () => {
  const timeMs = 2600 * getSegmentLengthMs('Sun');
  const search = createSearch({ body: 'Sun', ...getSample('Sun', timeMs), timeMs, dayCount: 20 });

  expect(findCrossings(search)).toMatchObject([{ timeMs }]);
});

describe('over three passes of Mercury', () => {
  const search = createSearch({
    body: 'Mercury',
    longitude: 92.4,
    timeMs: Date.parse('2027-06-22'),
    dayCount: 60,
  });
  const [firstPass, secondPass, thirdPass] = findCrossings(search);

  test('finds the first crossing', () => {
    expect(findFirstCrossing(search)).toEqual(firstPass);
  });

  test('finds the last crossing', () => {
    expect(findLastCrossing(search)).toEqual(thirdPass);
  });

  test('includes startMs and excludes endMs', () => {
    const crossings = findCrossings({
      ...search,
      startMs: firstPass.timeMs,
      endMs: secondPass.timeMs,
    });

    expect(crossings).toEqual([firstPass]);
  });
});
