import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS, MAX_FONT_SCALES, TEXT_VARIANTS } from '../../constants/theme';

/** Text in one of the theme's variants. `isDense` limits its growth inside a fixed-size layout. */
export function AppText({
  variant = 'body',
  color = COLORS.text,
  isCentered = false,
  isDense = false,
  style,
  ...textProps
}) {
  const isHeading = TEXT_VARIANTS[variant].fontFamily === FONTS.heading;
  const maxFontScale = isHeading ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.body;
  return (
    <Text
      maxFontSizeMultiplier={isDense ? MAX_FONT_SCALES.dense : maxFontScale}
      style={[styles[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

export function Caption(textProps) {
  return <AppText variant="caption" color={COLORS.textMuted} {...textProps} />;
}

export function Overline(textProps) {
  return <AppText variant="overline" color={COLORS.gold} {...textProps} />;
}

export function Paragraph(textProps) {
  return <AppText color={COLORS.textSecondary} {...textProps} />;
}

export function Heading(textProps) {
  return <AppText role="heading" variant="heading" {...textProps} />;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
});
