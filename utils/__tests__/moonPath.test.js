import sharp from 'sharp';
import { buildMoonShadowPath } from '../moonPath';

const RADIUS = 50;

/** Rasterizes the shadow and returns its area in each half, as fractions of the whole disc. */
async function measureShadow(phase) {
  const size = 2 * RADIUS;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-RADIUS} ${-RADIUS} ${size} ${size}">
    <path d="${buildMoonShadowPath(phase, RADIUS)}"/></svg>`;
  const alphaValues = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const areas = { left: 0, right: 0 };
  alphaValues.forEach((alpha, index) => {
    areas[index % size < RADIUS ? 'left' : 'right'] += alpha / 255 / (Math.PI * RADIUS ** 2);
  });
  return areas;
}

test.each([
  { phaseAngle: 0, illumination: 0, left: 0.5, right: 0.5 },
  { phaseAngle: 53, illumination: 0.2, left: 0.5, right: 0.3 },
  { phaseAngle: 90, illumination: 0.5, left: 0.5, right: 0 },
  { phaseAngle: 127, illumination: 0.8, left: 0.2, right: 0 },
  { phaseAngle: 180, illumination: 1, left: 0, right: 0 },
  { phaseAngle: 233, illumination: 0.8, left: 0, right: 0.2 },
  { phaseAngle: 307, illumination: 0.2, left: 0.3, right: 0.5 },
])(
  'at $phaseAngle° the shadow covers $left on the left and $right on the right',
  async ({ left, right, ...phase }) => {
    expect(await measureShadow(phase)).toEqual({
      left: expect.closeTo(left),
      right: expect.closeTo(right),
    });
  },
);
