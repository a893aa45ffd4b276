import { getPosition } from '../ephemeris/positions';
import { parseInstant } from '../instants';
import { PLANETS } from '../zodiac';
import { findAspect, getTransitWeight } from './aspects';

const APPLYING_FACTOR = 1.2;

/** The upper bound of a score: every other factor is at most 1. */
export const MAX_HIT_SCORE = APPLYING_FACTOR;

function createHit(position, natalPoint, { aspect, orb, maxOrb, isBeforeExact }) {
  const transitBody = position.body;
  const applying = position.retrograde ? !isBeforeExact : isBeforeExact;
  const baseScore = ((maxOrb - orb) / maxOrb) * getTransitWeight({ transitBody, aspect });
  return {
    transitBody,
    aspect,
    natalBody: natalPoint.body,
    house: natalPoint.house,
    orb,
    applying,
    score: applying ? baseScore * APPLYING_FACTOR : baseScore,
  };
}

/**
 * Returns `{ transitBody, aspect, natalBody, house, orb, applying, score, rank }` for each transit
 * in orb at `instantUtc`, by descending score. `house` is the natal point's; ranks start at 1.
 */
export function findTransitHits({ natalChart, instantUtc }) {
  const timeMs = parseInstant(instantUtc);
  const hits = [];
  for (const body of PLANETS) {
    const position = getPosition(body, timeMs);
    for (const natalPoint of natalChart.points) {
      const match = findAspect(position, natalPoint);
      if (match) hits.push(createHit(position, natalPoint, match));
    }
  }
  return hits
    .sort((first, second) => second.score - first.score)
    .map((hit, index) => ({ ...hit, rank: index + 1 }));
}
