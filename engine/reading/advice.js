import { ADVICE_TABLE } from '../../content/adviceTable';
import { ASPECTS, getPolarity, getSpeedClass } from '../transits/aspects';
import { getAreaHouse } from './focusAreas';
import { selectCyclically } from './rotation';

/** The items of a list, in order. Each rotates among its `candidateCount` strongest hits. */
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
 * Returns `{ text, rank }`, cycling through every line of `candidates` before any repeats.
 * The variant advances daily, so that no line equals the previous day's, and each pass through the
 * variants starts one table key later. Keys are sorted, so that a swap of ranks changes nothing.
 */
function selectLine(candidates, dayNumber) {
  const keys = [...new Set(candidates.map(getTableKey))].sort();
  const variantCount = getVariants(candidates[0]).length;
  const passIndex = Math.floor(dayNumber / variantCount);
  const variantIndex = dayNumber - passIndex * variantCount;
  const selectedKey = selectCyclically(keys, passIndex + variantIndex);
  const hit = candidates.find((candidate) => getTableKey(candidate) === selectedKey);
  return { text: getVariants(hit)[variantIndex], rank: hit.rank };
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
    return candidates.length > 0 ? [selectLine(candidates, dayNumber)] : [];
  });
}
