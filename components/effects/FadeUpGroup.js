import { Children, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION, SPACING } from '../../constants/theme';
import { useIncrementalList } from '../../hooks/useIncrementalList';

/** Content is legible from the first frame, so the animation never delays it. */
const START_OPACITY = 0.45;
const START_OFFSET = 12;

function FadeUp({ index, children }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY + (1 - START_OPACITY) * progress.get(),
    transform: [{ translateY: START_OFFSET * (1 - progress.get()) }],
  }));

  useEffect(() => {
    const animation = withTiming(1, { duration: MOTION.entranceMs });
    progress.set(withDelay(index * MOTION.staggerMs, animation));
  }, [index, progress]);

  return <Animated.View style={[styles.section, animatedStyle]}>{children}</Animated.View>;
}

/**
 * Fades its children up one after another, which Reanimated skips under reduced motion. The first
 * `initialCount` fill the window, so they are shown without waiting for the rest to render.
 */
export function FadeUpGroup({ initialCount = 3, children }) {
  const sections = useIncrementalList(Children.toArray(children), initialCount);
  return sections.map((child, index) => (
    <FadeUp key={child.key} index={index}>
      {child}
    </FadeUp>
  ));
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
