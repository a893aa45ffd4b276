import { isInArc, normalizeDegrees, RADIANS_PER_DEGREE, sinDegrees, tanDegrees } from '../angles';
import { computeEarthOrientation } from '../ephemeris/earthOrientation';
import { findRoot } from '../findRoot';
import { DEGREES_PER_SIGN, getDegreeInSign, SIGNS } from '../zodiac';
import { computeChartAngles, convertRightAscensionToLongitude } from './chartAngles';

/** Nearer the poles some ecliptic degrees never rise or set, so Placidus is undefined. */
export const MAX_PLACIDUS_LATITUDE = 66.5;

export function supportsPlacidus(latitude) {
  return Math.abs(latitude) <= MAX_PLACIDUS_LATITUDE;
}

const CUSP_TOLERANCE_DEGREES = 1e-8;

/**
 * Returns the longitude of the ecliptic point whose distance east of the meridian equals
 * `getMeridianDistance(diurnalSemiArc)`. All values are in degrees.
 */
function solvePlacidusCusp({ localSiderealTime, obliquity, latitude }, getMeridianDistance) {
  const tangentProduct = tanDegrees(latitude) * tanDegrees(obliquity);
  const getResidual = (distance) => {
    const semiArcCosine = -tangentProduct * sinDegrees(localSiderealTime + distance);
    return distance - getMeridianDistance(Math.acos(semiArcCosine) / RADIANS_PER_DEGREE);
  };
  const distance = findRoot(getResidual, { start: 0, end: 180, tolerance: CUSP_TOLERANCE_DEGREES });
  return convertRightAscensionToLongitude(localSiderealTime + distance, obliquity);
}

function computePlacidusLongitudes({ ascendant, midheaven }, observer) {
  if (!supportsPlacidus(observer.latitude)) {
    throw new RangeError(
      `Placidus requires latitude within ±${MAX_PLACIDUS_LATITUDE}, received ${observer.latitude}`,
    );
  }
  // Cusps 11 and 12 trisect the diurnal semi-arc; cusps 2 and 3 trisect the rest of the 180°.
  const cusp11 = solvePlacidusCusp(observer, (semiArc) => semiArc / 3);
  const cusp12 = solvePlacidusCusp(observer, (semiArc) => (2 * semiArc) / 3);
  const cusp2 = solvePlacidusCusp(observer, (semiArc) => semiArc + (180 - semiArc) / 3);
  const cusp3 = solvePlacidusCusp(observer, (semiArc) => semiArc + (2 * (180 - semiArc)) / 3);

  const firstQuadrant = [ascendant, cusp2, cusp3];
  const fourthQuadrant = [midheaven, cusp11, cusp12];
  const westernHalf = [...fourthQuadrant, ...firstQuadrant].map((longitude) => longitude + 180);
  return [...firstQuadrant, ...westernHalf, ...fourthQuadrant];
}

function computeWholeSignLongitudes({ ascendant }) {
  const firstCusp = ascendant - getDegreeInSign(ascendant);
  return SIGNS.map((_, index) => firstCusp + index * DEGREES_PER_SIGN);
}

function computeCuspLongitudes(houseSystem, angles, observer) {
  if (houseSystem === 'placidus') return computePlacidusLongitudes(angles, observer);
  if (houseSystem === 'whole') return computeWholeSignLongitudes(angles);
  throw new RangeError(`houseSystem must be "placidus" or "whole", received ${houseSystem}`);
}

/**
 * Returns `{ ascendant, midheaven, cusps }` in [0, 360) degrees on the true ecliptic of date.
 * `latitude` is positive north and `longitude` is positive east.
 */
export function computeHouses({ timeMs, latitude, longitude, houseSystem }) {
  const { siderealTime, obliquity } = computeEarthOrientation(timeMs);
  const observer = { localSiderealTime: siderealTime + longitude, obliquity, latitude };
  const angles = computeChartAngles(observer);
  const cusps = computeCuspLongitudes(houseSystem, angles, observer).map(
    (cuspLongitude, index) => ({
      house: index + 1,
      longitude: normalizeDegrees(cuspLongitude),
    }),
  );
  return { ...angles, cusps };
}

/**
 * Returns the house, 1 to 12, whose cusp `longitude` last passed.
 * `cusps` is in house order; if it is empty, the result is null.
 */
export function findHouse(cusps, longitude) {
  const angle = normalizeDegrees(longitude);
  const cusp = cusps.find((start, index) =>
    isInArc(angle, start.longitude, cusps[(index + 1) % cusps.length].longitude),
  );
  return cusp?.house ?? null;
}
