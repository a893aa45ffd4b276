import {
  EXAMPLE_BIRTH,
  EXAMPLE_CHART,
  TIME_UNKNOWN_CHART,
} from '../../../test/fixtures/exampleChart';
import { isApproximateBody, listKeyPlacements } from '../keyPlacements';
import { computeNatalChart } from '../natalChart';

test('lists the Sun, Moon and rising signs', () => {
  expect(
    listKeyPlacements({ natalChart: EXAMPLE_CHART, birthUtc: EXAMPLE_BIRTH.birthUtc }),
  ).toEqual([
    { body: 'Sun', signs: ['Aries'] },
    { body: 'Moon', signs: ['Scorpio'] },
    { body: 'ASC', signs: ['Leo'] },
  ]);
});

test('without a birth time, lists both of the day’s Moon signs and no rising sign', () => {
  const birthUtc = '1990-04-13T16:00:00.000Z';
  const natalChart = computeNatalChart({ ...EXAMPLE_BIRTH, birthUtc, timeUnknown: true });

  expect(listKeyPlacements({ natalChart, birthUtc })).toEqual([
    { body: 'Sun', signs: ['Aries'] },
    { body: 'Moon', signs: ['Scorpio', 'Sagittarius'] },
  ]);
});

test('only the Moon of a chart without a birth time is approximate', () => {
  expect(isApproximateBody(TIME_UNKNOWN_CHART, 'Moon')).toBe(true);
  expect(isApproximateBody(TIME_UNKNOWN_CHART, 'Sun')).toBe(false);
  expect(isApproximateBody(EXAMPLE_CHART, 'Moon')).toBe(false);
});
