import { Circle, G } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { GlyphRing } from './GlyphRing';

const GLYPH_SIZE = 17;
const TICK_LENGTH = 4;

/** Today's planets, in a ring around the zodiac. */
export function TransitLayer({ layout: { radii, transitGlyphs } }) {
  return (
    <G>
      <Circle r={radii.outer} fill="none" stroke={COLORS.teal} strokeOpacity={0.45} />
      <GlyphRing
        glyphs={transitGlyphs}
        glyphSize={GLYPH_SIZE}
        color={COLORS.teal}
        tickStart={radii.zodiacOuter}
        tickEnd={radii.zodiacOuter + TICK_LENGTH}
        leaderEnd={radii.zodiacOuter + 2 * TICK_LENGTH}
      />
    </G>
  );
}
