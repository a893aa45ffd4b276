import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';

const defineCircle = (size) => ({ width: size, height: size, borderRadius: RADII.pill });
const defineLine = (width) => ({ width, height: 28 });
const defineCard = (height) => ({ width: '100%', height });

const SHAPES_BY_LAYOUT = {
  dial: [defineCircle(180), defineLine('80%'), defineLine('50%'), defineCard(280), defineCard(160)],
  wheel: [defineLine('56%'), defineCard(64), defineCircle(280), defineCard(50), defineCard(240)],
  form: [defineCard(66), defineCard(58), defineCard(58), defineCard(50), defineCard(140)],
  list: [defineCard(260), defineCard(96), defineCard(96), defineCard(96), defineCard(96)],
};

function Skeleton({ layout = 'list' }) {
  const { contentWidth } = useContentLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { width: contentWidth }]}
    >
      {SHAPES_BY_LAYOUT[layout].map((shape, index) => (
        <View key={index} style={[styles.shape, shape]} />
      ))}
    </View>
  );
}

/** Shows a skeleton at once and renders `children` in the background, so that a tap never waits. */
export function DeferredContent({ layout, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <Skeleton layout={layout} />;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', gap: SPACING.md },
  shape: { borderRadius: RADII.card, backgroundColor: applyOpacity(COLORS.violet, 0.08) },
});
