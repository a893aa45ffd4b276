import palette from '../../constants/palette.json';
import { hashToFraction } from '../../utils/hashToFraction';
import { CANVAS_RADIUS, drawGlow } from './svg';

/** The lunar seas as `[x, y, radiusX, radiusY, rotationDegrees]`, north up. */
const MARIA = [
  [-24, -52, 27, 22, -15],
  [-66, -22, 20, 40, 20],
  [-46, -4, 22, 20, 0],
  [26, -44, 17, 17, 0],
  [46, -15, 22, 17, 35],
  [78, -30, 9, 13, -20],
  [73, 12, 11, 19, 10],
  [54, 27, 9, 10, 0],
  [-24, 33, 19, 15, 20],
  [-36, 16, 15, 12, 0],
  [-56, 41, 10, 10, 0],
  [4, -23, 11, 7, -20],
  [-10, -14, 10, 7, 0],
  [-4, -81, 34, 4, 0],
];

/** Young craters with bright surroundings as `[x, y, radius]`: Tycho, Copernicus and Kepler. */
const BRIGHT_CRATERS = [
  [-13, 68, 4],
  [-32, -17, 3.4],
  [-59, -13, 1.8],
];

const SMALL_CRATER_COUNT = 150;

const DEFINITIONS = `
  <clipPath id="disc"><circle r="${CANVAS_RADIUS}"/></clipPath>
  <radialGradient id="limb">
    <stop offset="0.7" stop-color="${palette.moonSea}" stop-opacity="0"/>
    <stop offset="1" stop-color="${palette.moonSea}" stop-opacity="0.2"/>
  </radialGradient>
  <filter id="coastline" x="-20%" y="-20%" width="140%" height="140%">
    <feTurbulence type="fractalNoise" baseFrequency="0.06" numOctaves="4" seed="4"/>
    <feDisplacementMap in="SourceGraphic" scale="24" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="1.5"/>
  </filter>
  <filter id="grain">
    <feTurbulence type="fractalNoise" baseFrequency="0.08" numOctaves="4" seed="9"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  2.4 0 0 0 -0.9"/>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>`;

function drawSea([x, y, radiusX, radiusY, rotationDegrees]) {
  return `<ellipse rx="${radiusX}" ry="${radiusY}"
    transform="translate(${x} ${y}) rotate(${rotationDegrees})"/>`;
}

/** Draws a crater that is foreshortened toward the limb. */
function drawCrater([x, y, radius]) {
  const depth = Math.sqrt(1 - (Math.hypot(x, y) / CANVAS_RADIUS) ** 2);
  const rotationDegrees = (Math.atan2(y, x) * 180) / Math.PI;
  return `<ellipse rx="${radius * depth}" ry="${radius}"
    transform="translate(${x} ${y}) rotate(${rotationDegrees})"
    fill="${palette.moonSea}" fill-opacity="0.2"
    stroke="${palette.moonLight}" stroke-opacity="0.22" stroke-width="${0.3 + radius / 8}"/>`;
}

function drawSmallCrater(_, index) {
  const [distanceSample, angleSample, sizeSample] = [1, 2, 3].map((offset) =>
    hashToFraction(3 * index + offset),
  );
  const distance = CANVAS_RADIUS * distanceSample ** 0.35;
  const radians = 2 * Math.PI * angleSample;
  const y = distance * Math.sin(radians);
  // The southern highlands have the larger craters.
  const maxRadius = y > 0 ? 5 : 2;
  return drawCrater([distance * Math.cos(radians), y, 0.6 + maxRadius * sizeSample ** 3]);
}

function drawBrightCrater([x, y, radius], index) {
  const glow = drawGlow({
    id: `ejecta${index}`,
    color: palette.moonLight,
    opacity: 1,
    radius: radius * 5,
  });
  return `<g transform="translate(${x} ${y})">${glow}</g>${drawCrater([x, y, radius])}`;
}

/** Draws the full Moon across the whole canvas. The app shades it to the current phase. */
export function drawMoon() {
  return `${DEFINITIONS}
    <g clip-path="url(#disc)">
      <circle r="${CANVAS_RADIUS}" fill="${palette.moonLight}"/>
      <g fill="${palette.moonSea}" opacity="0.4" filter="url(#coastline)">
        ${MARIA.map(drawSea).join('')}
      </g>
      <circle r="${CANVAS_RADIUS}" fill="${palette.moonSea}" opacity="0.26" filter="url(#grain)"/>
      ${Array.from({ length: SMALL_CRATER_COUNT }, drawSmallCrater).join('')}
      ${BRIGHT_CRATERS.map(drawBrightCrater).join('')}
      <circle r="${CANVAS_RADIUS}" fill="url(#limb)"/>
    </g>`;
}
