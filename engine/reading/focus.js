import focusRotation from '../../content/focus-rotation.json';
import { FOCUS_TABLE } from '../../content/focusTable';
import { findNatalPoint } from '../chart/natalChart';
import { ASPECTS } from '../transits/aspects';
import { FOCUS_AREAS, getAreaHouse } from './focusAreas';
import { selectCyclically } from './rotation';

/**
 * A top hit can last for months, so its own sentence recurs at this interval and the house's fill
 * the days between. It is coprime with the number of house sentences, so all of those appear.
 */
const TRANSIT_SENTENCE_INTERVAL_DAYS = 9;

function selectFocusText({ topHit, areaHouse, dayNumber }) {
  if (topHit && dayNumber % TRANSIT_SENTENCE_INTERVAL_DAYS === 0) {
    return FOCUS_TABLE[topHit.transitBody][ASPECTS[topHit.aspect].group][areaHouse];
  }
  return selectCyclically(focusRotation[areaHouse], dayNumber);
}

/** Returns `{ focusArea, focusHouse, focusText }` for `topHit`, or else for the natal Sun. */
export function selectFocus({ natalChart, topHit, dayNumber }) {
  const { body, house } = findNatalPoint(natalChart, topHit?.natalBody ?? 'Sun');
  const areaHouse = getAreaHouse({ natalBody: body, house });
  return {
    focusArea: FOCUS_AREAS[areaHouse - 1],
    focusHouse: house,
    focusText: selectFocusText({ topHit, areaHouse, dayNumber }),
  };
}
