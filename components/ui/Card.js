import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, SPACING } from '../../constants/theme';

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A gold-rimmed surface. `isHero` marks the card that matters most on its screen. */
export function Card({ isHero = false, style, ...viewProps }) {
  return (
    <LinearGradient
      colors={isHero ? GRADIENTS.hero : GRADIENTS.surface}
      {...DIAGONAL_GRADIENT}
      style={[styles.card, isHero && styles.hero, style]}
      {...viewProps}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with a hairline between them. */
export function ListCard({ isHero, children }) {
  return (
    <Card isHero={isHero} style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.card,
    gap: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  hero: { borderColor: COLORS.borderStrong },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
