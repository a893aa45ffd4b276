export const MIN_BIRTH_DATE = '1900-01-01';

/** Degrees from the equator, exclusive: the Ascendant is undefined at the poles. */
export const MAX_LATITUDE = 90;

/** Degrees from Greenwich, inclusive. */
export const MAX_LONGITUDE = 180;

export const MIN_UTC_OFFSET_MINUTES = -720;
export const MAX_UTC_OFFSET_MINUTES = 840;

export function isSupportedOffset(minutes) {
  return minutes >= MIN_UTC_OFFSET_MINUTES && minutes <= MAX_UTC_OFFSET_MINUTES;
}
