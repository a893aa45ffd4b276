import { findAspect } from '../transits/aspects';
import { NATAL_BODIES, PLANETS } from '../zodiac';
import { findNatalPoint } from './natalChart';

/**
 * Returns `{ firstBody, secondBody, aspect, orb }` for each aspect within the chart, tightest
 * first. `firstBody` is a planet, and precedes `secondBody` in `NATAL_BODIES`.
 */
export function findNatalAspects(natalChart) {
  const points = NATAL_BODIES.map((body) => findNatalPoint(natalChart, body)).filter(Boolean);
  const aspects = [];
  points.slice(0, PLANETS.length).forEach((first, index) => {
    for (const second of points.slice(index + 1)) {
      const match = findAspect(first, second);
      if (!match) continue;
      const { aspect, orb } = match;
      aspects.push({ firstBody: first.body, secondBody: second.body, aspect, orb });
    }
  });
  return aspects.sort((first, second) => first.orb - second.orb);
}
