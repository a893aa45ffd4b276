import { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { buildLinePath, buildRadialPath, convertPolarToPoint } from '../../../utils/geometry';
import { GlyphPath } from '../../ui/Glyph';

/**
 * Draws `glyphs`, each with a tick at its true longitude and a leader line from the tick to the
 * glyph. `tickStart`, `tickEnd` and `leaderEnd` are radii.
 */
export function GlyphRing({ glyphs, glyphSize, color, tickStart, tickEnd, leaderEnd }) {
  const trueAngles = glyphs.map((glyph) => glyph.trueAngle);
  const buildLeader = ({ trueAngle, glyphAngle }) =>
    buildLinePath(
      convertPolarToPoint(tickEnd, trueAngle),
      convertPolarToPoint(leaderEnd, glyphAngle),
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
