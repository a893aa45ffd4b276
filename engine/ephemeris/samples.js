import { memoizeByGroup } from '../memoize';
import { computeMoonMotion } from './moon';
import { computePlanetMotion } from './planets';

/**
 * How searches sample each body. Grids start at the Unix epoch, so a result never depends on where
 * a search began, and their steps are powers of two, so bodies share the Earth's state.
 * - `segmentDays`: the length of one interpolated segment.
 * - `maxSpeed`: an upper bound on the absolute speed, in degrees per day.
 * - `stationStepDays`: less than the shortest time between two stations.
 */
export const SAMPLING = {
  Sun: { segmentDays: 8, maxSpeed: 1.03 },
  Moon: { segmentDays: 1, maxSpeed: 15.5 },
  Mercury: { segmentDays: 2, maxSpeed: 2.25, stationStepDays: 16 },
  Venus: { segmentDays: 4, maxSpeed: 1.28, stationStepDays: 32 },
  Mars: { segmentDays: 8, maxSpeed: 0.81, stationStepDays: 32 },
  Jupiter: { segmentDays: 16, maxSpeed: 0.25, stationStepDays: 64 },
  Saturn: { segmentDays: 16, maxSpeed: 0.14, stationStepDays: 64 },
  Uranus: { segmentDays: 16, maxSpeed: 0.07, stationStepDays: 64 },
  Neptune: { segmentDays: 32, maxSpeed: 0.04, stationStepDays: 64 },
  Pluto: { segmentDays: 32, maxSpeed: 0.045, stationStepDays: 64 },
};

export const MAX_CACHED_SAMPLES = 512;

/** Returns `{ longitude, speed }` of `body` at `timeMs`, in degrees and degrees per day. */
export const getSample = memoizeByGroup(
  (body, timeMs) =>
    body === 'Moon' ? computeMoonMotion(timeMs) : computePlanetMotion(body, timeMs),
  MAX_CACHED_SAMPLES,
);
