import { cases } from '../../../test/fixtures/natal-charts.json';
import { measureArcseconds } from '../../../test/measureErrors';
import { computeNatalChart, findNatalPoint } from '../natalChart';

const BODY_TOLERANCE_ARCSECONDS = 30;

/** Below this many degrees per day, a body is too near its station to compare directions. */
const MIN_COMPARABLE_SPEED = 0.005;

function getAngleTolerance({ latitude }) {
  return Math.abs(latitude) > 60 ? 120 : 5;
}

function computeChart({ birthUtc, latitude, longitude, placidusCusps }) {
  const houseSystem = placidusCusps ? 'placidus' : 'whole';
  return computeNatalChart({ birthUtc, latitude, longitude, houseSystem, timeUnknown: false });
}

function measurePointError(chart, body, expectedLongitude) {
  return measureArcseconds(findNatalPoint(chart, body).longitude, expectedLongitude);
}

test.each(cases)('$id has the reference longitudes', (reference) => {
  const chart = computeChart(reference);

  const errors = Object.entries(reference.bodies).map(([body, { longitude }]) =>
    measurePointError(chart, body, longitude),
  );

  expect(Math.max(...errors)).toBeLessThan(BODY_TOLERANCE_ARCSECONDS);
});

test.each(cases)('$id has the reference retrograde flags', (reference) => {
  const expectedPoints = Object.entries(reference.bodies)
    .filter(([, { speed }]) => Math.abs(speed) >= MIN_COMPARABLE_SPEED)
    .map(([body, { speed }]) => expect.objectContaining({ body, retrograde: speed < 0 }));

  expect(computeChart(reference).points).toEqual(expect.arrayContaining(expectedPoints));
});

test.each(cases)('$id has the reference ASC and MC', (reference) => {
  const chart = computeChart(reference);
  const tolerance = getAngleTolerance(reference);

  expect(measurePointError(chart, 'ASC', reference.ascendant)).toBeLessThan(tolerance);
  expect(measurePointError(chart, 'MC', reference.midheaven)).toBeLessThan(tolerance);
});

const placidusCases = cases.filter(({ placidusCusps }) => placidusCusps);

test.each(placidusCases)('$id has the reference Placidus cusps', (reference) => {
  const { cusps } = computeChart(reference);

  const errors = reference.placidusCusps.map((expected, index) =>
    measureArcseconds(cusps[index].longitude, expected),
  );

  expect(Math.max(...errors)).toBeLessThan(getAngleTolerance(reference));
});
