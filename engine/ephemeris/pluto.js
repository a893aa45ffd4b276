import { HelioState } from 'astronomy-engine';
import plutoTable from '../../assets/data/pluto-states.json';
import { evaluateCubic, evaluateCubicSlope, fitCubic } from './cubic';

const { startDay, stepDays, states } = plutoTable;
const AXIS_INDEXES = [0, 1, 2];

/**
 * Returns Pluto's heliocentric state at the AstroTime `time` (AU and AU/day, J2000 equator).
 * astronomy-engine integrates 80 years of the orbit on a first call, so its states are tabulated
 * ahead of time. Instants outside the table take the slow path.
 */
export function computePlutoState(time) {
  const index = Math.floor((time.ut - startDay) / stepDays);
  const start = states[index];
  const end = states[index + 1];
  if (!start || !end) return HelioState('Pluto', time);

  const offsetDays = time.ut - startDay - index * stepDays;
  const [xCubic, yCubic, zCubic] = AXIS_INDEXES.map((axisIndex) =>
    fitCubic({
      startValue: start.position[axisIndex],
      startSlope: start.velocity[axisIndex],
      endValue: end.position[axisIndex],
      endSlope: end.velocity[axisIndex],
      length: stepDays,
    }),
  );
  return {
    x: evaluateCubic(xCubic, offsetDays),
    y: evaluateCubic(yCubic, offsetDays),
    z: evaluateCubic(zCubic, offsetDays),
    vx: evaluateCubicSlope(xCubic, offsetDays),
    vy: evaluateCubicSlope(yCubic, offsetDays),
    vz: evaluateCubicSlope(zCubic, offsetDays),
  };
}
