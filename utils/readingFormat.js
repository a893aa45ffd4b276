import { MAX_SCORE } from '../engine/reading/limits';

const MOOD_NAMES = { 1: 'Hard', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };

export function formatVibeScore(vibeScore) {
  return `Vibe ${vibeScore} of ${MAX_SCORE}`;
}

export function formatMood(mood) {
  return MOOD_NAMES[mood];
}
