import { getSignedDifference } from '../angles';
import { getBirthUtc } from '../birth/profile';
import { findHouse, supportsPlacidus } from '../chart/houses';
import { ANGLE_BODIES } from '../chart/keyPlacements';
import { computeNatalChart, findNatalPoint, hasBirthTime } from '../chart/natalChart';
import { isEmptyEntry } from '../journal/entries';
import { getDegreeInSign, getSign, NATAL_BODIES } from '../zodiac';

/** Degrees. Far above any difference between releases, and below a minute of birth time. */
const LONGITUDE_TOLERANCE = 0.05;

const HOUSE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const hasUniqueField = (records, field) =>
  new Set(records.map((record) => record[field])).size === records.length;

const hasFieldValues = (records, field, expectedValues) =>
  records.map((record) => record[field]).join() === expectedValues.join();

const isNearAngle = (first, second) =>
  Math.abs(getSignedDifference(first, second)) < LONGITUDE_TOLERANCE;

function isChartConsistent(natalChart) {
  const { points, cusps } = natalChart;
  const isTimed = hasBirthTime(natalChart);
  const expectedBodies = NATAL_BODIES.filter((body) => isTimed || !ANGLE_BODIES.includes(body));
  const isPointConsistent = ({ longitude, sign, degreeInSign, house }) =>
    sign === getSign(longitude) &&
    isNearAngle(degreeInSign, getDegreeInSign(longitude)) &&
    house === findHouse(cusps, longitude);
  return (
    hasFieldValues(points, 'body', expectedBodies) &&
    hasFieldValues(cusps, 'house', isTimed ? HOUSE_NUMBERS : []) &&
    points.every(isPointConsistent)
  );
}

function isChartOfProfile(natalChart, profile) {
  const listLongitudes = ({ points, cusps }) => [...points, ...cusps].map((item) => item.longitude);
  const longitudes = listLongitudes(natalChart);
  const expectedLongitudes = listLongitudes(computeNatalChart(profile));
  return (
    longitudes.length === expectedLongitudes.length &&
    longitudes.every((longitude, index) => isNearAngle(longitude, expectedLongitudes[index]))
  );
}

function isProfileConsistent(profile, charts) {
  const natalChart = charts.find((chart) => chart.chartVersion === profile.chartVersion);
  return (
    natalChart !== undefined &&
    charts.every((chart) => chart.chartVersion <= profile.chartVersion) &&
    profile.timeUnknown === (profile.birthTime === null) &&
    (profile.houseSystem === 'whole' || supportsPlacidus(profile.latitude)) &&
    profile.birthUtc === getBirthUtc(profile) &&
    isChartOfProfile(natalChart, profile)
  );
}

function isReadingConsistent(reading, natalChart) {
  const { hits, doItems, doHitRanks, avoidItems, avoidHitRanks } = reading;
  const isHitConsistent = (hit, index) =>
    hit.rank === index + 1 && hit.house === findNatalPoint(natalChart, hit.natalBody)?.house;
  return (
    natalChart !== undefined &&
    (reading.focusHouse !== null) === hasBirthTime(natalChart) &&
    hits.every(isHitConsistent) &&
    doItems.length === doHitRanks.length &&
    avoidItems.length === avoidHitRanks.length &&
    [...doHitRanks, ...avoidHitRanks].every((rank) => rank <= hits.length)
  );
}

/** Returns the name of the first section of a schema-valid backup that contradicts another. */
export function findInconsistentSection({ profile, charts, readings, journal }) {
  const chartsByVersion = new Map(charts.map((chart) => [chart.chartVersion, chart]));
  const matchesChart = (reading) =>
    isReadingConsistent(reading, chartsByVersion.get(reading.chartVersion));

  if (!hasUniqueField(charts, 'chartVersion') || !charts.every(isChartConsistent)) {
    return 'charts';
  }
  if (!isProfileConsistent(profile, charts)) {
    return 'profile';
  }
  if (!hasUniqueField(readings, 'date') || !readings.every(matchesChart)) {
    return 'readings';
  }
  return hasUniqueField(journal, 'date') && !journal.some(isEmptyEntry) ? null : 'journal';
}
