import Svg, { Path } from 'react-native-svg';
import GLYPH_PATHS from '../../constants/glyph-paths.json';
import { COLORS } from '../../constants/theme';

const GLYPH_BOX_SIZE = 24;

/** A planet, sign or aspect glyph inside an SVG drawing, centered on `x` and `y`. */
export function GlyphPath({ name, x, y, size, color }) {
  return (
    <Path
      d={GLYPH_PATHS[name]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_BOX_SIZE})`}
      fill="none"
      stroke={color}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Glyphs are drawn as SVG, because phones render the zodiac characters as emoji. */
export function Glyph({ name, size = 20, color = COLORS.goldLight }) {
  return (
    <Svg width={size} height={size}>
      <GlyphPath name={name} x={size / 2} y={size / 2} size={size} color={color} />
    </Svg>
  );
}
