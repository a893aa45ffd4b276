import { EXAMPLE_CHART } from '../../../test/fixtures/exampleChart';
import { findNatalAspects } from '../natalAspects';

const aspects = findNatalAspects(EXAMPLE_CHART);

function findPair(firstBody, secondBody) {
  return aspects.find(
    (aspect) => aspect.firstBody === firstBody && aspect.secondBody === secondBody,
  );
}

test('lists the tightest aspect first', () => {
  expect(aspects[0]).toEqual({
    firstBody: 'Mars',
    secondBody: 'ASC',
    aspect: 'opp',
    orb: expect.closeTo(0.047),
  });
});

test('finds an aspect across a sign boundary', () => {
  const points = [
    { body: 'Sun', longitude: 358 },
    { body: 'Moon', longitude: 3 },
  ];

  expect(findNatalAspects({ points })).toEqual([
    { firstBody: 'Sun', secondBody: 'Moon', aspect: 'conj', orb: 5 },
  ]);
});

test('omits a pair that is out of orb', () => {
  expect(findPair('Mars', 'Pluto')).toBeUndefined();
});

test('omits a pair with no planet', () => {
  expect(findPair('NorthNode', 'MC')).toBeUndefined();
});

test('does not depend on the order of the points', () => {
  expect(findNatalAspects({ points: [...EXAMPLE_CHART.points].reverse() })).toEqual(aspects);
});
