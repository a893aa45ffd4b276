import { findBirthDayMoonSigns } from './moonSigns';
import { hasBirthTime } from './natalChart';

/** The points that exist only in a chart with a birth time. */
export const ANGLE_BODIES = ['ASC', 'MC'];

const KEY_BODIES = ['Sun', 'Moon', 'ASC'];

/** Without a birth time the natal Moon is uncertain by about 7° either way. */
export function isApproximateBody(natalChart, body) {
  return body === 'Moon' && !hasBirthTime(natalChart);
}

/** Returns the sign of `point`, or both signs of an approximate Moon that changed sign that day. */
export function listPossibleSigns({ natalChart, birthUtc, point }) {
  return isApproximateBody(natalChart, point.body) ? findBirthDayMoonSigns(birthUtc) : [point.sign];
}

/** Returns `{ body, signs }` for the Sun, the Moon and, if the chart has one, the Ascendant. */
export function listKeyPlacements({ natalChart, birthUtc }) {
  return natalChart.points
    .filter((point) => KEY_BODIES.includes(point.body))
    .map((point) => ({
      body: point.body,
      signs: listPossibleSigns({ natalChart, birthUtc, point }),
    }));
}
