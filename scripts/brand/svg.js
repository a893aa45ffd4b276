import palette from '../../constants/palette.json';

/** Artwork is centered on the origin, and the canvas edge is this many units from it. */
export const CANVAS_RADIUS = 100;

export const GOLD_PAINT = 'url(#gold)';

/** Returns a square SVG document of `sizePixels` that stacks `layers`, the first at the back. */
export function createSvgDocument({ sizePixels, layers }) {
  const viewBox = [-CANVAS_RADIUS, -CANVAS_RADIUS, 2 * CANVAS_RADIUS, 2 * CANVAS_RADIUS].join(' ');
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="${viewBox}">
      <linearGradient id="gold" x1="0.1" y1="0" x2="0.9" y2="1">
        <stop offset="0" stop-color="${palette.goldPale}"/>
        <stop offset="0.3" stop-color="${palette.goldLight}"/>
        <stop offset="0.62" stop-color="${palette.gold}"/>
        <stop offset="1" stop-color="${palette.goldDark}"/>
      </linearGradient>
      ${layers.join('')}
    </svg>`.trim();
}

/** Spaces `count` results of `drawItem(index)` evenly around the origin, counter-clockwise. */
export function repeatAroundOrigin({ count, startDegrees = 0 }, drawItem) {
  return Array.from({ length: count }, (_, index) => {
    const rotationDegrees = startDegrees - (360 * index) / count;
    return `<g transform="rotate(${rotationDegrees})">${drawItem(index, rotationDegrees)}</g>`;
  }).join('');
}

export function scaleLayer(scale, layer) {
  return `<g transform="scale(${scale})">${layer}</g>`;
}

/** Draws a disc of `color` that eases from `opacity` at `innerRadius` to transparent at `radius`. */
export function drawGlow({ id, color, opacity, innerRadius = 0, radius }) {
  const stopCount = 12;
  const stops = Array.from({ length: stopCount + 1 }, (_, index) => {
    const progress = index / stopCount;
    const offset = (innerRadius + progress * (radius - innerRadius)) / radius;
    const stopOpacity = opacity * (1 - progress) ** 2;
    return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${stopOpacity}"/>`;
  });
  return `
    <radialGradient id="${id}">${stops.join('')}</radialGradient>
    <circle r="${radius}" fill="url(#${id})"/>`;
}

/** Draws a four-pointed star. */
export function drawStar({ x, y, radius, fill, opacity = 1 }) {
  return `
    <path transform="translate(${x} ${y}) scale(${radius})" fill="${fill}" opacity="${opacity}"
      d="M0-1Q.13-.13 1 0Q.13 .13 0 1Q-.13 .13-1 0Q-.13-.13 0-1z"/>`;
}
