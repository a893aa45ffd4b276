import focusRotation from '../../../content/focus-rotation.json';
import { FOCUS_TABLE } from '../../../content/focusTable';
import { EXAMPLE_CHART, TIME_UNKNOWN_CHART } from '../../../test/fixtures/exampleChart';
import { selectFocus } from '../focus';

const TOP_HIT = { transitBody: 'Saturn', aspect: 'square', natalBody: 'Uranus' };

test('takes the area from the house of the top hit', () => {
  const focus = selectFocus({ natalChart: EXAMPLE_CHART, topHit: TOP_HIT, dayNumber: 0 });

  expect(focus).toMatchObject({ focusArea: 'creativity', focusHouse: 5 });
});

test('takes the area from the natal Sun when there is no hit', () => {
  const focus = selectFocus({ natalChart: EXAMPLE_CHART, topHit: undefined, dayNumber: 0 });

  expect(focus).toMatchObject({ focusArea: 'exploration', focusHouse: 9 });
});

test.each([
  ['Sun', 'self'],
  ['Moon', 'home'],
  ['Mercury', 'communication'],
  ['Venus', 'relationships'],
  ['Mars', 'routine'],
  ['Jupiter', 'exploration'],
  ['NorthNode', 'exploration'],
  ['Saturn', 'career'],
  ['Uranus', 'community'],
  ['Neptune', 'rest'],
  ['Pluto', 'intimacy'],
])('gives natal %s the area %s when the time is unknown', (natalBody, expected) => {
  const topHit = { ...TOP_HIT, natalBody };

  const focus = selectFocus({ natalChart: TIME_UNKNOWN_CHART, topHit, dayNumber: 0 });

  expect(focus.focusArea).toBe(expected);
});

test('rotates the sentence of a lasting top hit with all those of its house', () => {
  const sentences = Array.from(
    { length: 32 },
    (_, dayNumber) =>
      selectFocus({ natalChart: EXAMPLE_CHART, topHit: TOP_HIT, dayNumber }).focusText,
  );

  expect(new Set(sentences)).toEqual(new Set([FOCUS_TABLE.Saturn.tense[5], ...focusRotation[5]]));
});
