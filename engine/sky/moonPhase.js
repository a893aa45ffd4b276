import { normalizeDegrees } from '../angles';
import { LUNATION_ANGLES } from '../ephemeris/lunations';
import { computeMoonIllumination } from '../ephemeris/moon';
import { getPosition } from '../ephemeris/positions';
import { parseInstant } from '../instants';
import { getLocalDate, getLocalDayBounds } from '../time/zonedTime';
import { findSkyEvents } from './skyEvents';

/** Each lunation, followed by the phase that lasts until the next lunation. */
export const MOON_PHASE_NAMES = [
  'New Moon',
  'Waxing Crescent',
  'First Quarter',
  'Waxing Gibbous',
  'Full Moon',
  'Waning Gibbous',
  'Last Quarter',
  'Waning Crescent',
];

const DEGREES_PER_QUARTER = 90;

/** Returns the index in `MOON_PHASE_NAMES` of the lunation at or before `phaseAngle`. */
function getLunationNameIndex(phaseAngle) {
  return 2 * Math.floor(phaseAngle / DEGREES_PER_QUARTER);
}

function findPhaseName({ instantUtc, zoneName, phaseAngle }) {
  const dayBounds = getLocalDayBounds({ date: getLocalDate({ instantUtc, zoneName }), zoneName });
  const [lunation] = findSkyEvents({ ...dayBounds, types: Object.keys(LUNATION_ANGLES) });
  return lunation
    ? MOON_PHASE_NAMES[getLunationNameIndex(LUNATION_ANGLES[lunation.type])]
    : MOON_PHASE_NAMES[getLunationNameIndex(phaseAngle) + 1];
}

/**
 * Returns `phaseName`, `illumination` from 0 to 1, and `phaseAngle`, the Moon's longitude minus the
 * Sun's in [0, 360) degrees. As in an almanac, a lunation names its whole local calendar day.
 */
export function computeMoonPhase({ instantUtc, zoneName }) {
  const timeMs = parseInstant(instantUtc);
  const phaseAngle = normalizeDegrees(
    getPosition('Moon', timeMs).longitude - getPosition('Sun', timeMs).longitude,
  );
  return {
    phaseName: findPhaseName({ instantUtc, zoneName, phaseAngle }),
    illumination: computeMoonIllumination(timeMs),
    phaseAngle,
  };
}
