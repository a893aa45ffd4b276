import { millisecondsInMinute } from 'date-fns/constants';
import { getSignedDifference } from '../engine/angles';

const ARCSECONDS_PER_DEGREE = 3600;

/** Returns the absolute difference between two longitudes in degrees, as arcseconds. */
export function measureArcseconds(actual, expected) {
  return Math.abs(getSignedDifference(actual, expected)) * ARCSECONDS_PER_DEGREE;
}

/** Returns the absolute difference between two ISO instants, as minutes. */
export function measureMinutes(actualUtc, expectedUtc) {
  return Math.abs(Date.parse(actualUtc) - Date.parse(expectedUtc)) / millisecondsInMinute;
}
