import glyphPaths from '../../constants/glyph-paths.json';
import palette from '../../constants/palette.json';
import { SIGNS } from '../../engine/zodiac';
import { DETAILED_MARK, drawMark } from './mark';
import {
  CANVAS_RADIUS,
  drawGlow,
  drawStar,
  GOLD_PAINT,
  repeatAroundOrigin,
  scaleLayer,
} from './svg';

const RING_OUTER_RADIUS = 73;
const RING_INNER_RADIUS = 52;
const RING_HAIRLINE_RADIUS = 70.2;
const GLYPH_RADIUS = 61.2;
const GLYPH_BOX_SIZE = 24;
const GLYPH_SCALE = 0.46;
const SCALLOP_RADIUS = 11.4;
const SCALLOP_CENTER_RADIUS = 71;
const SCALLOP_STAR_RADIUS = 77.2;
const TICK_COUNT = 72;
const MARK_SCALE = 0.47;
const HALF_SIGN_DEGREES = 15;

/** Aries begins at the left and the signs run counter-clockwise, as on a chart wheel. */
const ARIES_CENTER_DEGREES = -90 - HALF_SIGN_DEGREES;

const HAIRLINE = `stroke="${palette.gold}" stroke-width="0.3" stroke-opacity="0.55"`;

function drawScallops({ id, color, highlightColor, startDegrees }) {
  const scallop = `
    <circle cy="${-SCALLOP_CENTER_RADIUS}" r="${SCALLOP_RADIUS}" fill="${color}"/>
    <circle cy="${-SCALLOP_CENTER_RADIUS}" r="${SCALLOP_RADIUS}" fill="url(#${id})"
      stroke="${palette.gold}" stroke-width="0.4"/>
    ${drawStar({ x: 0, y: -SCALLOP_STAR_RADIUS, radius: 1.9, fill: palette.goldLight })}`;
  return `
    <linearGradient id="${id}" x2="0" y2="0.45">
      <stop offset="0" stop-color="${highlightColor}" stop-opacity="0.26"/>
      <stop offset="1" stop-color="${palette.background}" stop-opacity="0.3"/>
    </linearGradient>
    ${repeatAroundOrigin({ count: SIGNS.length, startDegrees }, () => scallop)}`;
}

function drawRim() {
  const tealScallops = drawScallops({
    id: 'tealScallop',
    color: palette.emblemTeal,
    highlightColor: palette.teal,
    startDegrees: HALF_SIGN_DEGREES,
  });
  const plumScallops = drawScallops({
    id: 'plumScallop',
    color: palette.emblemPlum,
    highlightColor: palette.rose,
    startDegrees: 0,
  });
  return tealScallops + plumScallops;
}

/** Draws the glyph of a sign, turned back by `rotationDegrees` so that it stays upright. */
function drawSignGlyph(signIndex, rotationDegrees) {
  const transform = [
    `translate(0 ${-GLYPH_RADIUS})`,
    `rotate(${-rotationDegrees})`,
    `scale(${GLYPH_SCALE})`,
    `translate(${-GLYPH_BOX_SIZE / 2} ${-GLYPH_BOX_SIZE / 2})`,
  ].join(' ');
  return `
    <path d="${glyphPaths[SIGNS[signIndex]]}" transform="${transform}" fill="none"
      stroke="${palette.goldLight}" stroke-width="1.6" stroke-linecap="round"
      stroke-linejoin="round"/>`;
}

function drawZodiacRing() {
  const divider = `<path d="M0 ${RING_INNER_RADIUS}V${RING_HAIRLINE_RADIUS}" ${HAIRLINE}/>`;
  const tick = `<path d="M0 ${RING_INNER_RADIUS}v-2.2" ${HAIRLINE}/>`;
  const glyphLayout = { count: SIGNS.length, startDegrees: ARIES_CENTER_DEGREES };
  return `
    <linearGradient id="ring" x2="1" y2="1">
      <stop offset="0" stop-color="${palette.heroStart}"/>
      <stop offset="1" stop-color="${palette.surfaceEnd}"/>
    </linearGradient>
    <circle r="${RING_OUTER_RADIUS}" fill="url(#ring)" stroke="${GOLD_PAINT}" stroke-width="1.4"/>
    <circle r="${RING_HAIRLINE_RADIUS}" fill="none" ${HAIRLINE}/>
    ${repeatAroundOrigin({ count: SIGNS.length }, () => divider)}
    ${repeatAroundOrigin(glyphLayout, drawSignGlyph)}
    <circle r="${RING_INNER_RADIUS}" fill="${palette.surfaceEnd}" stroke="${GOLD_PAINT}"
      stroke-width="0.8"/>
    ${repeatAroundOrigin({ count: TICK_COUNT }, () => tick)}`;
}

/** Draws the full emblem. Its glow is fully transparent at the canvas edge. */
export function drawEmblem() {
  const outerGlow = { innerRadius: RING_OUTER_RADIUS, radius: CANVAS_RADIUS };
  return [
    drawGlow({ ...outerGlow, id: 'outerViolet', color: palette.glow, opacity: 0.5 }),
    drawGlow({ ...outerGlow, id: 'outerGold', color: palette.gold, opacity: 0.16 }),
    drawRim(),
    drawZodiacRing(),
    drawGlow({ radius: RING_INNER_RADIUS, id: 'innerViolet', color: palette.glow, opacity: 0.7 }),
    scaleLayer(MARK_SCALE, drawMark(DETAILED_MARK)),
  ].join('');
}
