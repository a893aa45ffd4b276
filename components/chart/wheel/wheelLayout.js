import { spreadGlyphs } from '../../../engine/chart/glyphLayout';
import { ANGLE_BODIES } from '../../../engine/chart/keyPlacements';
import { findNatalPoint } from '../../../engine/chart/natalChart';
import { convertPolarToPoint } from '../../../utils/geometry';

/** The side of the SVG view box. All radii and sizes of the wheel are in its units. */
export const VIEW_BOX_SIZE = 400;

const OUTER_RADIUS = 180;
const OUTER_RADIUS_WITH_LABELS = 172;
const ANGLE_LABEL_OFFSET = 17;
const TRANSIT_RING_WIDTH = 30;
const TRANSIT_GLYPH_INSET = 12;

/** Ratios of the zodiac ring's outer radius. */
const RADIUS_RATIOS = {
  zodiacOuter: 1,
  signGlyph: 0.92,
  zodiacInner: 0.84,
  tickEnd: 0.808,
  leaderEnd: 0.775,
  pointGlyph: 0.71,
  pointDegree: 0.595,
  houseOuter: 0.51,
  houseNumber: 0.455,
  houseInner: 0.4,
};

/** The distance between the centers of two crowded glyphs. */
const GLYPH_SPACING = 22;

function placeGlyphs(points, radius, getAngle) {
  const separation = (360 * GLYPH_SPACING) / (2 * Math.PI * radius);
  const displayLongitudes = spreadGlyphs(
    points.map((point) => point.longitude),
    separation,
  );
  return points.map((point, index) => {
    const glyphAngle = getAngle(displayLongitudes[index]);
    const center = convertPolarToPoint(radius, glyphAngle);
    return { ...point, trueAngle: getAngle(point.longitude), glyphAngle, center };
  });
}

/**
 * Lays out the wheel of `natalChart`, with an outer ring for any `transitPoints`. `getAngle` maps
 * an ecliptic longitude to a drawing angle that puts the ASC, or else 0° Aries, at the left.
 */
export function computeWheelLayout({ natalChart, transitPoints }) {
  const ascendant = findNatalPoint(natalChart, 'ASC');
  const getAngle = (longitude) => 180 + longitude - (ascendant?.longitude ?? 0);
  const outerRadius = ascendant ? OUTER_RADIUS_WITH_LABELS : OUTER_RADIUS;
  const zodiacRadius = outerRadius - (transitPoints.length > 0 ? TRANSIT_RING_WIDTH : 0);
  const radii = Object.fromEntries(
    Object.entries(RADIUS_RATIOS).map(([name, ratio]) => [name, ratio * zodiacRadius]),
  );
  const bodyPoints = natalChart.points.filter(({ body }) => !ANGLE_BODIES.includes(body));
  const anglePoints = natalChart.points.filter(({ body }) => ANGLE_BODIES.includes(body));

  return {
    getAngle,
    radii: { ...radii, outer: outerRadius },
    natalGlyphs: placeGlyphs(bodyPoints, radii.pointGlyph, getAngle),
    transitGlyphs: placeGlyphs(transitPoints, outerRadius - TRANSIT_GLYPH_INSET, getAngle),
    angleLabels: placeGlyphs(anglePoints, outerRadius + ANGLE_LABEL_OFFSET, getAngle),
  };
}

/** Returns the natal body drawn nearest to `position`, or null if none is within `maxDistance`. */
export function findNearestBody({ natalGlyphs, angleLabels }, position, maxDistance) {
  const getDistance = ({ center }) => Math.hypot(center.x - position.x, center.y - position.y);
  const [nearest] = [...natalGlyphs, ...angleLabels].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return getDistance(nearest) <= maxDistance ? nearest.body : null;
}
