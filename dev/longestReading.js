import { ADVICE_TABLE } from '../content/adviceTable';
import { FOCUS_TABLE } from '../content/focusTable';
import VIBE_TABLE from '../content/vibe.json';
import { buildReading } from '../engine/reading/buildReading';

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

function listLongestFirst(table) {
  return listStrings(table).sort((first, second) => second.length - first.length);
}

/** Builds a reading that holds the longest text of each table, to check layouts against. */
export function buildLongestReading(request) {
  const reading = buildReading(request);
  const advice = listLongestFirst(ADVICE_TABLE);
  const vibeTexts = listLongestFirst(VIBE_TABLE);
  return {
    ...reading,
    vibeText: vibeTexts[0],
    toneWord: vibeTexts.find((text) => !text.includes(' ')),
    doItems: advice.splice(0, reading.doItems.length),
    avoidItems: advice.splice(0, reading.avoidItems.length),
    focusText: listLongestFirst(FOCUS_TABLE)[0],
  };
}
