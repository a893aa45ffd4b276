import {
  atan2Degrees,
  cosDegrees,
  getSignedDifference,
  normalizeDegrees,
  sinDegrees,
  tanDegrees,
} from '../angles';

/** Returns the longitude in [0, 360) of the ecliptic point at `rightAscension`, in degrees. */
export function convertRightAscensionToLongitude(rightAscension, obliquity) {
  return atan2Degrees(
    sinDegrees(rightAscension),
    cosDegrees(rightAscension) * cosDegrees(obliquity),
  );
}

/**
 * Returns the `ascendant` and `midheaven` in [0, 360) degrees on the true ecliptic of date.
 * `localSiderealTime` is apparent and `obliquity` is true, both in degrees.
 */
export function computeChartAngles({ localSiderealTime, obliquity, latitude }) {
  const midheaven = convertRightAscensionToLongitude(localSiderealTime, obliquity);
  const horizonLongitude = atan2Degrees(
    cosDegrees(localSiderealTime),
    -sinDegrees(localSiderealTime) * cosDegrees(obliquity) -
      tanDegrees(latitude) * sinDegrees(obliquity),
  );
  // Inside the polar circles the formula gives the western intersection for part of each day.
  const isEastern = getSignedDifference(horizonLongitude, midheaven) >= 0;
  const ascendant = isEastern ? horizonLongitude : normalizeDegrees(horizonLongitude + 180);
  return { ascendant, midheaven };
}
