import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity, COLORS, GRADIENTS, RADII, SIZES, SPACING } from '../../constants/theme';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText } from './AppText';
import { DIAGONAL_GRADIENT } from './Card';
import { Icon } from './Icon';

const APPEARANCES = {
  primary: { gradient: GRADIENTS.gold, color: COLORS.onGold, borderWidth: 0 },
  secondary: { gradient: GRADIENTS.surface, color: COLORS.goldLight, borderWidth: 1 },
  destructive: { gradient: GRADIENTS.destructive, color: COLORS.onGold, borderWidth: 0 },
  disabled: { gradient: GRADIENTS.hero, color: COLORS.textMuted, borderWidth: 0 },
};

export function Button({ label, icon, variant = 'primary', disabled = false, onPress }) {
  const { gradient, color, borderWidth } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <ScalePressable label={label} disabled={disabled} onPress={onPress}>
      <LinearGradient
        colors={gradient}
        {...DIAGONAL_GRADIENT}
        style={[styles.button, { borderWidth }]}
      >
        {icon && <Icon name={icon} color={color} />}
        <AppText variant="button" color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      </LinearGradient>
    </ScalePressable>
  );
}

/** A button without a surface. `spokenLabel` names its object when `label` alone is vague. */
export function TextButton({
  label,
  spokenLabel = label,
  icon,
  color = COLORS.goldLight,
  style,
  ...props
}) {
  return (
    <ScalePressable label={spokenLabel} style={[styles.textButton, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

export function IconButton({ icon, label, isOutlined = false, disabled = false, onPress }) {
  const color = disabled ? applyOpacity(COLORS.textMuted, 0.35) : COLORS.goldLight;
  return (
    <ScalePressable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={isOutlined ? 20 : 22} color={color} />
    </ScalePressable>
  );
}

const centeredRow = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centeredRow,
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderColor: COLORS.borderStrong,
  },
  label: { flexShrink: 1 },
  textButton: {
    ...centeredRow,
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  iconButton: { ...centeredRow, width: SIZES.touchTarget, height: SIZES.touchTarget },
  outlined: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.borderField,
  },
});
