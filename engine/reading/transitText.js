import { CONTEXT_TABLE } from '../../content/contextTable';
import houseContext from '../../content/house-context.json';
import { ASPECTS } from '../transits/aspects';

/** Returns `{ headline, contextText }`. The sentence on the house is omitted if `house` is null. */
export function getTransitText({ transitBody, aspect, natalBody, house }) {
  const { headline, text } = CONTEXT_TABLE[transitBody][ASPECTS[aspect].group][natalBody];
  return { headline, contextText: house ? `${text} ${houseContext[transitBody][house]}` : text };
}
