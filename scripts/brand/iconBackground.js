import palette from '../../constants/palette.json';
import { CANVAS_RADIUS, drawStar } from './svg';

const STARS = [
  { x: -68, y: -64, radius: 4.2, opacity: 0.8 },
  { x: 72, y: 62, radius: 3.4, opacity: 0.7 },
  { x: 50, y: -78, radius: 2.2, opacity: 0.6 },
  { x: 81, y: -44, radius: 1.6, opacity: 0.5 },
  { x: -80, y: 46, radius: 2, opacity: 0.5 },
  { x: -42, y: 80, radius: 1.6, opacity: 0.5 },
];

/** Draws an opaque night sky over the whole canvas. */
export function drawIconBackground() {
  return `
    <radialGradient id="sky" cy="0.42" r="0.78">
      <stop offset="0" stop-color="${palette.selected}"/>
      <stop offset="0.5" stop-color="${palette.backgroundGlow}"/>
      <stop offset="1" stop-color="${palette.surfaceEnd}"/>
    </radialGradient>
    <rect x="${-CANVAS_RADIUS}" y="${-CANVAS_RADIUS}" width="100%" height="100%" fill="url(#sky)"/>
    ${STARS.map((star) => drawStar({ ...star, fill: palette.goldPale })).join('')}`;
}
