import { CONTEXT_TABLE } from '../../../content/contextTable';
import houseContext from '../../../content/house-context.json';
import { getTransitText } from '../transitText';

const TRANSIT = { transitBody: 'Saturn', aspect: 'opp', natalBody: 'Venus' };
const { headline, text } = CONTEXT_TABLE.Saturn.tense.Venus;

test('appends the sentence on the house', () => {
  expect(getTransitText({ ...TRANSIT, house: 7 })).toEqual({
    headline,
    contextText: `${text} ${houseContext.Saturn[7]}`,
  });
});

test('omits the sentence on the house when house is null', () => {
  expect(getTransitText({ ...TRANSIT, house: null })).toEqual({ headline, contextText: text });
});
