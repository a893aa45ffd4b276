import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The app's one pressable. It owns the pressed scale and the haptic. */
export function ScalePressable({ role = 'button', label, onPress, style, ...pressableProps }) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    haptics.playLightImpact();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(MOTION.pressedScale, { duration: MOTION.pressMs }))}
      onPressOut={() => scale.set(withTiming(1, { duration: MOTION.pressMs }))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
