import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, GRADIENTS, RADII, TAB_BAR } from '../../constants/theme';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText } from '../ui/AppText';
import { DIAGONAL_GRADIENT } from '../ui/Card';
import { Icon } from '../ui/Icon';

// VoiceOver speaks no role for 'tab'. The system's own tab bars use buttons.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Medallion({ icon }) {
  return (
    <View style={styles.medallionRing}>
      <LinearGradient colors={GRADIENTS.medallion} {...DIAGONAL_GRADIENT} style={styles.medallion}>
        <Icon name={icon} size={27} color={COLORS.onGold} />
      </LinearGradient>
    </View>
  );
}

export function TabBarItem({ label, icon, isRaised, isSelected, onPress }) {
  const color = isSelected ? COLORS.goldLight : COLORS.textMuted;
  return (
    <ScalePressable
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isRaised && styles.raisedItem]}
    >
      {isRaised ? <Medallion icon={icon} /> : <Icon name={icon} size={23} color={color} />}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        isDense
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    height: TAB_BAR.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 13,
  },
  raisedItem: { height: TAB_BAR.height + TAB_BAR.medallionOffset },
  label: { fontSize: 11, lineHeight: 15 },
  medallionRing: {
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surfaceEnd,
    boxShadow: `0 0 18px ${applyOpacity(COLORS.gold, 0.38)}`,
  },
  medallion: {
    width: TAB_BAR.medallion,
    height: TAB_BAR.medallion,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
