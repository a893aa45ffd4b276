import { ADVICE_TABLE } from '../../content/adviceTable';
import { ASPECTS, getPolarity, getSpeedClass } from '../transits/aspects';
import { getAreaHouse } from './focusAreas';
import { selectByDay } from './rotation';

/** For each item of a list, in order: how many of the strongest hits of its class it rotates among. */
const ADVICE_SLOTS = [
  { speedClass: 'lunar', candidateCount: 1 },
  { speedClass: 'fast', candidateCount: 3 },
  { speedClass: 'slow', candidateCount: 4 },
];

function getVariants(hit) {
  return ADVICE_TABLE[hit.transitBody][ASPECTS[hit.aspect].group][getAreaHouse(hit)];
}

function getTableKey(hit) {
  return `${hit.transitBody} ${ASPECTS[hit.aspect].group} ${getAreaHouse(hit)}`;
}

/**
 * Rotates among the distinct table keys of `candidates`. The keys are sorted, so that the cycle
 * is undisturbed when the hits swap ranks from one day to the next.
 */
function selectHit(candidates, dayNumber) {
  const keys = [...new Set(candidates.map(getTableKey))].sort();
  const selectedKey = selectByDay(keys, dayNumber);
  return candidates.find((hit) => getTableKey(hit) === selectedKey);
}

/**
 * Returns `{ text, rank }` for at most one of the ranked `hits` per speed class:
 * Do items for `polarity` 1, Avoid items for −1.
 */
export function selectAdvice({ hits, polarity, dayNumber }) {
  return ADVICE_SLOTS.flatMap(({ speedClass, candidateCount }) => {
    const candidates = hits
      .filter(
        (hit) => getPolarity(hit) === polarity && getSpeedClass(hit.transitBody) === speedClass,
      )
      .slice(0, candidateCount);
    if (candidates.length === 0) return [];

    const hit = selectHit(candidates, dayNumber);
    return [{ text: selectByDay(getVariants(hit), dayNumber), rank: hit.rank }];
  });
}
