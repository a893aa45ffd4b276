import Svg from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { getTransitColor } from '../../utils/astrologyColors';
import { GlyphPath } from '../ui/Glyph';

/** Two bodies with the glyph of their aspect between them. */
export function AspectGlyphs({ firstBody, aspect, secondBody, aspectColor, size = 21 }) {
  const width = size * 2.9;
  const glyphProps = { y: size / 2, size };
  return (
    <Svg width={width} height={size}>
      <GlyphPath {...glyphProps} name={firstBody} x={size / 2} color={COLORS.goldLight} />
      <GlyphPath
        {...glyphProps}
        name={aspect}
        x={width / 2}
        size={size * 0.75}
        color={aspectColor}
      />
      <GlyphPath {...glyphProps} name={secondBody} x={width - size / 2} color={COLORS.text} />
    </Svg>
  );
}

export function TransitGlyphs({ transit, size }) {
  return (
    <AspectGlyphs
      firstBody={transit.transitBody}
      aspect={transit.aspect}
      secondBody={transit.natalBody}
      aspectColor={getTransitColor(transit)}
      size={size}
    />
  );
}
