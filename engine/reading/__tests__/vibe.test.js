import { computeVibe } from '../vibe';

test.each([
  [0, 0, 3],
  [0.9, 0.5, 3],
  [1, 0.5, 4],
  [0.2, 0.8, 2],
  [9, 0, 5],
  [0, 9, 1],
])('scores trines worth %p against squares worth %p as %p', (trineScore, squareScore, expected) => {
  const hits = [
    { transitBody: 'Venus', aspect: 'trine', score: trineScore },
    { transitBody: 'Venus', aspect: 'square', score: squareScore },
  ];

  expect(computeVibe(hits).vibeScore).toBe(expected);
});
