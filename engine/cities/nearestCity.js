import { RADIANS_PER_DEGREE } from '../angles';
import { listCityPositions, readCity } from './indexDecoder';
import { CELL_SIZE_DEGREES } from './indexFormat';

/** No point of a grid cell is farther from its center. */
const CELL_RADIUS_DEGREES = CELL_SIZE_DEGREES * Math.SQRT1_2;

function computeHaversine(degrees) {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance between two positions in degrees of arc, 0 to 180. */
function computeDistance(first, second) {
  const haversine =
    computeHaversine(first.latitude - second.latitude) +
    computeHaversine(first.longitude - second.longitude) *
      Math.cos(first.latitude * RADIANS_PER_DEGREE) *
      Math.cos(second.latitude * RADIANS_PER_DEGREE);
  return (2 * Math.asin(Math.sqrt(Math.min(haversine, 1)))) / RADIANS_PER_DEGREE;
}

/** Returns the grid cells that can contain the city nearest to `origin`, nearest first. */
function listCandidateCells(cityIndex, origin) {
  const cells = cityIndex.cells.map(([latitude, longitude, blockList]) => ({
    blockList,
    minDistance: computeDistance(origin, { latitude, longitude }) - CELL_RADIUS_DEGREES,
  }));
  const lowerBound = cells.reduce((bound, cell) => Math.min(bound, cell.minDistance), Infinity);
  const upperBound = lowerBound + 2 * CELL_RADIUS_DEGREES;
  return cells
    .filter((cell) => cell.minDistance <= upperBound)
    .sort((first, second) => first.minDistance - second.minDistance);
}

/** Returns the city nearest to a position in degrees, in the shape of a search result. */
export function findNearestCity(cityIndex, { latitude, longitude }) {
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude)) {
    throw new RangeError(`Expected a finite latitude and longitude, got ${latitude}, ${longitude}`);
  }
  const origin = { latitude, longitude };
  let nearest = { cityId: null, distance: Infinity };
  for (const cell of listCandidateCells(cityIndex, origin)) {
    if (cell.minDistance > nearest.distance) break;
    for (const { cityId, position } of listCityPositions(cityIndex, cell.blockList)) {
      const distance = computeDistance(origin, position);
      if (distance < nearest.distance) nearest = { cityId, distance };
    }
  }
  return readCity(cityIndex, nearest.cityId);
}
