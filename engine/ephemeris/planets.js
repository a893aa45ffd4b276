import { HelioState, RotateState } from 'astronomy-engine';
import { memoize } from '../memoize';
import { createAstroTime } from './astroTime';
import { computeEclipticFrame } from './earthOrientation';
import { computePlutoState } from './pluto';
import { computeApparentState, convertStateToMotion } from './stateVectors';

const MAX_CACHED_OBSERVERS = 512;

/** Returns what all planets share at one instant: the Earth's state and the ecliptic frame. */
const getObserver = memoize((timeMs) => {
  const time = createAstroTime(timeMs);
  return { time, earthState: HelioState('Earth', time), frame: computeEclipticFrame(time) };
}, MAX_CACHED_OBSERVERS);

/**
 * Returns the apparent geocentric `longitude` in [0, 360) degrees on the true ecliptic of date,
 * and its instantaneous `speed` in degrees per day. `body` is any planet but the Moon.
 */
export function computePlanetMotion(body, timeMs) {
  const { time, earthState, frame } = getObserver(timeMs);
  const bodyState = body === 'Pluto' ? computePlutoState(time) : HelioState(body, time);
  const apparentState = computeApparentState(bodyState, earthState);
  return convertStateToMotion(RotateState(frame.rotation, apparentState), frame.equinoxSpeed);
}
