import palette from '../../constants/palette.json';
import { CANVAS_RADIUS, drawStar, GOLD_PAINT, repeatAroundOrigin, scaleLayer } from './svg';

/** Proportions for large sizes. `raySets` are drawn in order, the first at the back. */
export const DETAILED_MARK = {
  crescentRadius: 44,
  rayBaseRadius: 51,
  raySets: [
    { count: 16, startDegrees: 11.25, tipRadius: 69, halfWidth: 3.6 },
    { count: 8, startDegrees: 22.5, tipRadius: 83, halfWidth: 4.8 },
    { count: 8, startDegrees: 0, tipRadius: 100, halfWidth: 5.6 },
  ],
};

/** Fewer, wider rays and a larger crescent, which stay distinct at icon sizes. */
export const COMPACT_MARK = {
  crescentRadius: 52,
  rayBaseRadius: 61,
  raySets: [
    { count: 8, startDegrees: 22.5, tipRadius: 83, halfWidth: 7.5 },
    { count: 8, startDegrees: 0, tipRadius: 100, halfWidth: 10.5 },
  ],
};

const CRESCENT_PATH = 'M27.6-96.1A100 100 0 1 0 99.3 12.2A69.5 69.5 0 1 1 27.6-96.1z';
const STAR = { x: 36, y: -24, radius: 41 };

/** Returns the path data of a ray that points up, and of its right half. */
function getRayPaths({ baseRadius, tipRadius, halfWidth }) {
  const cornerY = -Math.sqrt(baseRadius ** 2 - halfWidth ** 2);
  const rightEdge = `M0 ${-tipRadius}L${halfWidth} ${cornerY}A${baseRadius} ${baseRadius} 0 0 0`;
  return {
    rayPath: `${rightEdge} ${-halfWidth} ${cornerY}z`,
    facetPath: `${rightEdge} 0 ${-baseRadius}z`,
  };
}

function drawRays({ rayBaseRadius, raySets }, drawRay) {
  return raySets
    .map((raySet) => {
      const ray = drawRay(getRayPaths({ ...raySet, baseRadius: rayBaseRadius }));
      return repeatAroundOrigin(raySet, () => ray);
    })
    .join('');
}

function drawCrescentAndStar({ crescentRadius }, { crescentFill, starFill }) {
  const crescent = `<path d="${CRESCENT_PATH}" fill="${crescentFill}"/>`;
  const star = drawStar({ ...STAR, fill: starFill });
  return scaleLayer(crescentRadius / CANVAS_RADIUS, crescent + star);
}

/** Draws the rays, crescent and star in gold. The longest rays touch the canvas edge. */
export function drawMark(proportions) {
  const rays = drawRays(
    proportions,
    ({ rayPath, facetPath }) => `
      <path d="${rayPath}" fill="${palette.goldLight}"/>
      <path d="${facetPath}" fill="${palette.goldDark}"/>`,
  );
  const fills = { crescentFill: GOLD_PAINT, starFill: palette.goldPale };
  return rays + drawCrescentAndStar(proportions, fills);
}

/** Draws the compact mark in white, for icons of which Android uses only the alpha channel. */
export function drawMonochromeMark() {
  const fill = 'white';
  const rays = drawRays(COMPACT_MARK, ({ rayPath }) => `<path d="${rayPath}" fill="${fill}"/>`);
  return rays + drawCrescentAndStar(COMPACT_MARK, { crescentFill: fill, starFill: fill });
}
