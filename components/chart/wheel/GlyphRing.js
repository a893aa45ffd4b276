import { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { getSignedDifference } from '../../../engine/angles';
import { buildLinePath, buildRadialPath, convertPolarToPoint } from '../../../utils/geometry';
import { GlyphPath } from '../../ui/Glyph';

const LEADER_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/**
 * Draws `glyphs`, each with a tick at its true longitude and a leader line from the tick to the
 * glyph. `tickStart`, `tickEnd` and `leaderEnd` are radii.
 */
export function GlyphRing({ glyphs, glyphSize, color, tickStart, tickEnd, leaderEnd }) {
  const trueAngles = glyphs.map((glyph) => glyph.trueAngle);
  // A straight line would cut across the neighbors of a glyph that has moved far.
  const buildLeader = ({ trueAngle, glyphAngle }) =>
    buildLinePath(
      ...LEADER_FRACTIONS.map((fraction) =>
        convertPolarToPoint(
          tickEnd + fraction * (leaderEnd - tickEnd),
          trueAngle + fraction * getSignedDifference(glyphAngle, trueAngle),
        ),
      ),
    );

  return (
    <G>
      {glyphs.map(({ body, center }) => (
        <G key={body}>
          <Circle cx={center.x} cy={center.y} r={glyphSize / 2} fill={COLORS.surfaceEnd} />
          <GlyphPath name={body} {...center} size={glyphSize} color={color} />
        </G>
      ))}
      <Path d={buildRadialPath(trueAngles, tickStart, tickEnd)} stroke={color} strokeWidth={1.5} />
      <Path
        d={glyphs.map(buildLeader).join('')}
        stroke={color}
        strokeOpacity={0.5}
        strokeWidth={0.7}
      />
    </G>
  );
}
