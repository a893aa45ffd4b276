import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Lays its children out side by side, centered vertically. `isSpread` pushes them apart. */
export function Row({ gap = SPACING.sm, isSpread, isCentered, isWrapping, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        isSpread && styles.spread,
        isCentered && styles.centered,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** The child of a row that takes the remaining width. */
export function RowFill({ gap = 2, children }) {
  return <View style={[styles.fill, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
