import { StyleSheet } from 'react-native';
import { applyOpacity, COLORS, FONTS, MAX_FONT_SCALES, RADII } from '../../constants/theme';

export const TEXT_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALES.heading,
  placeholderTextColor: COLORS.textMuted,
  cursorColor: COLORS.gold,
  selectionColor: applyOpacity(COLORS.gold, 0.6),
};

/** The frame that text, search and date fields share. */
export const fieldStyles = StyleSheet.create({
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderField,
    backgroundColor: COLORS.backgroundRaised,
    overflow: 'hidden',
  },
  text: { color: COLORS.text, fontFamily: FONTS.body, fontSize: 16 },
  focused: { borderColor: COLORS.gold },
  invalid: { borderColor: COLORS.rose },
});
