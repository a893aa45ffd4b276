import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useGlossary } from '../../hooks/useGlossary';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText } from './AppText';

export function Chip({ label, color = COLORS.violet }) {
  const { isCompact } = useContentLayout();
  return (
    <View
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        { backgroundColor: applyOpacity(color, 0.14) },
      ]}
    >
      <AppText variant="captionStrong" color={color} style={isCompact && styles.compactLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** A chip that opens the glossary's definition of `termKey`. */
export function TermChip({ label, color, termKey }) {
  const showTerms = useGlossary();
  return (
    <ScalePressable
      label={label}
      accessibilityHint="Explains this term"
      onPress={() => showTerms([termKey])}
      style={styles.touchTarget}
    >
      <Chip label={label} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compactChip: { paddingHorizontal: SPACING.sm },
  compactLabel: { fontSize: 12 },
  touchTarget: { maxWidth: '100%', minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
