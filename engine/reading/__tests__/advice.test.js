import { ADVICE_TABLE } from '../../../content/adviceTable';
import { selectAdvice } from '../advice';

/** Returns ranked trines from `transitBodies`, each in the house that equals its rank. */
function createTrines(transitBodies) {
  return transitBodies.map((transitBody, index) => ({
    transitBody,
    aspect: 'trine',
    natalBody: 'Venus',
    house: index + 1,
    rank: index + 1,
  }));
}

function selectDoAdviceForDays(hits, dayCount) {
  return Array.from({ length: dayCount }, (_, dayNumber) =>
    selectAdvice({ hits, polarity: 1, dayNumber }),
  ).flat();
}

test('orders the items lunar, fast, slow', () => {
  const advice = selectDoAdviceForDays(createTrines(['Pluto', 'Mars', 'Moon']), 1);

  expect(advice.map(({ rank }) => rank)).toEqual([3, 2, 1]);
});

test('takes nothing from hits of the other polarity', () => {
  expect(selectAdvice({ hits: createTrines(['Moon']), polarity: -1, dayNumber: 0 })).toEqual([]);
});

test.each([
  ['Moon', [1]],
  ['Mars', [1, 2, 3]],
  ['Saturn', [1, 2, 3, 4]],
])('rotates hits of %s among the ranks %j', (transitBody, expectedRanks) => {
  const advice = selectDoAdviceForDays(createTrines(Array(5).fill(transitBody)), 20);

  expect(new Set(advice.map(({ rank }) => rank))).toEqual(new Set(expectedRanks));
});

test('uses every variant of a lasting hit before repeating one', () => {
  const advice = selectDoAdviceForDays(createTrines(['Saturn']), 5);

  expect(advice.map(({ text }) => text)).toEqual(ADVICE_TABLE.Saturn.harmonious[1]);
});

test('uses every variant of two alternating hits before repeating one', () => {
  const advice = selectDoAdviceForDays(createTrines(['Sun', 'Mars']), 8);

  expect(new Set(advice.map(({ text }) => text)).size).toBe(8);
});

test('keeps the rotation when two hits swap ranks', () => {
  const hits = createTrines(['Saturn', 'Pluto']);

  expect(selectDoAdviceForDays([...hits].reverse(), 4)).toEqual(selectDoAdviceForDays(hits, 4));
});

test('takes the area from the natal body when the hit has no house', () => {
  const [hit] = createTrines(['Saturn']);

  const [{ text }] = selectDoAdviceForDays([{ ...hit, house: null }], 1);

  expect(ADVICE_TABLE.Saturn.harmonious[7]).toContain(text);
});
