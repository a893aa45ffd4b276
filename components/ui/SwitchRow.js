import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { COLORS } from '../../constants/theme';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: COLORS.switchTrack, true: COLORS.gold };

/** A list row that toggles `value`. The whole row is the control, and the switch shows its state. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            color={COLORS.goldPale}
            thumbColor={value ? COLORS.goldPale : COLORS.textMuted}
            trackColor={TRACK_COLORS}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
