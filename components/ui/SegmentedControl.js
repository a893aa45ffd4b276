import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText } from './AppText';

/** A choice of one among `options`, each `{ value, label, disabled }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selected,
              option.disabled && styles.disabled,
            ]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? COLORS.goldLight : COLORS.textMuted}
              isCentered
              isDense
              style={styles.label}
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceEnd,
  },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: COLORS.selected },
  disabled: { opacity: 0.45 },
  label: { fontSize: 14, lineHeight: 18 },
});
