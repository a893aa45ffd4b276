import vibeTable from '../../content/vibe.json';
import { getPosition } from '../ephemeris/positions';
import { parseInstant } from '../instants';
import { computeMoonPhase } from '../sky/moonPhase';
import { getLocalNoonUtc } from '../time/zonedTime';
import { findTransitHits } from '../transits/transitHits';
import { getSign } from '../zodiac';
import { selectAdvice } from './advice';
import { selectFocus } from './focus';
import { getDayNumber, selectCyclically } from './rotation';
import { getTransitText } from './transitText';
import { computeVibe } from './vibe';

/**
 * Returns the reading for the transits at local noon of `date` in `zoneName`. It is a pure function
 * of its arguments. `doHitRanks[i]` is the rank of the hit behind `doItems[i]`; likewise for Avoid.
 */
export function buildReading({ natalChart, date, zoneName }) {
  const instantUtc = getLocalNoonUtc({ date, zoneName });
  const dayNumber = getDayNumber(date);
  const hits = findTransitHits({ natalChart, instantUtc });
  const moonSign = getSign(getPosition('Moon', parseInstant(instantUtc)).longitude);
  const { vibeScore, vibeSum } = computeVibe(hits);
  const { line, toneWord } = selectCyclically(vibeTable[vibeScore][moonSign], dayNumber);
  const doAdvice = selectAdvice({ hits, polarity: 1, dayNumber });
  const avoidAdvice = selectAdvice({ hits, polarity: -1, dayNumber });
  return {
    date,
    zoneName,
    vibeScore,
    vibeSum,
    vibeText: line,
    toneWord,
    doItems: doAdvice.map(({ text }) => text),
    doHitRanks: doAdvice.map(({ rank }) => rank),
    avoidItems: avoidAdvice.map(({ text }) => text),
    avoidHitRanks: avoidAdvice.map(({ rank }) => rank),
    ...selectFocus({ natalChart, topHit: hits[0], dayNumber }),
    moonPhase: computeMoonPhase({ instantUtc, zoneName }).phaseName,
    moonSign,
    hits: hits.map((hit) => ({ ...hit, contextText: getTransitText(hit).contextText })),
  };
}
