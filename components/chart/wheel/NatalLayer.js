import { Circle, G } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { isApproximateBody } from '../../../engine/chart/keyPlacements';
import { formatWholeDegrees } from '../../../utils/chartFormat';
import { convertPolarToPoint } from '../../../utils/geometry';
import { GlyphRing } from './GlyphRing';
import { WheelLabel } from './WheelLabel';

const GLYPH_SIZE = 20;
const DEGREE_BACKING_RADIUS = 8;

export function NatalLayer({ natalChart, layout: { radii, natalGlyphs }, hasDegrees }) {
  const degreeLabels = natalGlyphs.map(({ body, glyphAngle, degreeInSign }) => ({
    body,
    ...convertPolarToPoint(radii.pointDegree, glyphAngle),
    text: (isApproximateBody(natalChart, body) ? '~' : '') + formatWholeDegrees(degreeInSign),
  }));

  return (
    <G>
      {hasDegrees &&
        degreeLabels.map(({ body, x, y, text }) => (
          <G key={body}>
            <Circle cx={x} cy={y} r={DEGREE_BACKING_RADIUS} fill={COLORS.surfaceEnd} />
            <WheelLabel x={x} y={y} text={text} size={10} />
          </G>
        ))}
      <GlyphRing
        glyphs={natalGlyphs}
        glyphSize={GLYPH_SIZE}
        color={COLORS.text}
        tickStart={radii.zodiacInner}
        tickEnd={radii.tickEnd}
        leaderEnd={radii.leaderEnd}
      />
    </G>
  );
}
