import { millisecondsInDay } from 'date-fns/constants';
import { getPosition } from '../ephemeris/positions';
import { parseInstant } from '../instants';
import { getSign } from '../zodiac';

const HALF_DAY_MS = millisecondsInDay / 2;

/** Returns the one or two signs of the Moon within 12 hours of the noon `birthUtc`, in order. */
export function findBirthDayMoonSigns(birthUtc) {
  const noonMs = parseInstant(birthUtc);
  const firstSign = getSign(getPosition('Moon', noonMs - HALF_DAY_MS).longitude);
  const lastSign = getSign(getPosition('Moon', noonMs + HALF_DAY_MS).longitude);
  return firstSign === lastSign ? [firstSign] : [firstSign, lastSign];
}
