import { getLocalNoonUtc } from '../time/zonedTime';
import { getPolarity } from '../transits/aspects';
import { findTransitHits } from '../transits/transitHits';
import { MAX_SCORE, MIN_SCORE } from './limits';

const NEUTRAL_VIBE_SCORE = 3;

/** Returns `vibeSum`, the signed sum of the hits' scores, and `vibeScore`, from 1 to 5. */
export function computeVibe(hits) {
  const vibeSum = hits.reduce((sum, hit) => sum + getPolarity(hit) * hit.score, 0);
  const roundedScore = Math.round(NEUTRAL_VIBE_SCORE + vibeSum);
  return { vibeSum, vibeScore: Math.min(Math.max(roundedScore, MIN_SCORE), MAX_SCORE) };
}

/** Returns the `vibeSum` and `vibeScore` of the reading for `date`, without building its text. */
export function computeDayVibe({ natalChart, date, zoneName }) {
  const instantUtc = getLocalNoonUtc({ date, zoneName });
  return computeVibe(findTransitHits({ natalChart, instantUtc }));
}
