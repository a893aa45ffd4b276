import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII } from '../../constants/theme';
import { Glyph } from './Glyph';
import { Icon } from './Icon';

/** A tinted square that holds an `icon` or an astrological `glyph`. */
export function Badge({ icon, glyph, color = COLORS.goldLight }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.13) }]}>
      {glyph ? <Glyph name={glyph} color={color} /> : <Icon name={icon} size={19} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: RADII.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
