import { Dimensions, StyleSheet, Text } from 'react-native';
import { COLORS, FONTS, MAX_FONT_SCALES, TEXT_VARIANTS } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';

/** Scales by hand, because Android does not apply `maxFontSizeMultiplier` to the line height. */
function getDenseSize(textStyle) {
  const scale = Math.min(Dimensions.get('window').fontScale, MAX_FONT_SCALES.dense);
  const { fontSize, lineHeight } = StyleSheet.flatten(textStyle);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Text in one of the theme's variants. `isDense` limits its growth inside a fixed-size layout. */
export function AppText({
  variant = 'body',
  color = COLORS.text,
  isCentered = false,
  isDense = false,
  style,
  ...textProps
}) {
  const textStyle = [styles[variant], { color }, isCentered && styles.centered, style];
  if (isDense) {
    return (
      <Text allowFontScaling={false} style={[textStyle, getDenseSize(textStyle)]} {...textProps} />
    );
  }
  const isHeading = TEXT_VARIANTS[variant].fontFamily === FONTS.heading;
  const maxFontScale = isHeading ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.body;
  return <Text maxFontSizeMultiplier={maxFontScale} style={textStyle} {...textProps} />;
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

/** A screen's largest heading, one step smaller on a compact screen. */
export function Title(textProps) {
  const { isCompact } = useContentLayout();
  return <Heading variant={isCompact ? 'heading' : 'title'} {...textProps} />;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
});
