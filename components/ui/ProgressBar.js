import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII } from '../../constants/theme';

const HORIZONTAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
const TRACK_HEIGHT = 6;
const MARKER_SIZE = 11;

const formatPercentage = (fraction) => `${(fraction * 100).toFixed(2)}%`;

/**
 * A decorative track with filled `ranges`, each `[start, end]`, and diamond `markers`. All
 * positions are fractions of the width, from 0 to 1.
 */
export function RangeBar({ ranges, markers = [], colors = GRADIENTS.progress }) {
  return (
    <View style={styles.track}>
      {ranges.map(([start, end], index) => (
        <LinearGradient
          key={index}
          colors={colors}
          {...HORIZONTAL_GRADIENT}
          style={[
            styles.range,
            { left: formatPercentage(start), width: formatPercentage(end - start) },
          ]}
        />
      ))}
      {markers.map((position, index) => (
        <View key={index} style={[styles.marker, { left: formatPercentage(position) }]} />
      ))}
    </View>
  );
}

export function ProgressBar({ fraction, ...barProps }) {
  return <RangeBar ranges={[[0, fraction]]} {...barProps} />;
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  range: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: 2,
    borderWidth: 1.5,
    borderColor: COLORS.heroEnd,
    backgroundColor: COLORS.goldLight,
    transform: [{ rotate: '45deg' }],
  },
});
