import { Text } from 'react-native-svg';
import { COLORS, FONTS } from '../../../constants/theme';

/** The distance from the middle of a digit to its baseline, as a ratio of the font size. */
const BASELINE_RATIO = 0.35;

/** SVG text centered on `x` and `y`. */
export function WheelLabel({ x, y, text, size = 11, color = COLORS.textMuted, font = FONTS.body }) {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_RATIO}
      textAnchor="middle"
      fontFamily={font}
      fontSize={size}
      fill={color}
    >
      {text}
    </Text>
  );
}
