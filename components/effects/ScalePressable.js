import { Pressable, StyleSheet } from 'react-native';
import { MOTION } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';

/** The app's one pressable. It owns the pressed scale and the haptic. */
export function ScalePressable({ role = 'button', label, onPress, style, ...pressableProps }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playLightImpact();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: MOTION.pressedScale }] },
});
