import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function playLightImpact() {
  // On Android, impactAsync drives the vibrator and ignores the touch feedback setting.
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  playback.catch(() => {
    // The press has the same effect without haptic feedback.
  });
}

export function createHaptics() {
  return { playLightImpact };
}
