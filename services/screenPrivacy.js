import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Blurs the root view while the app is inactive. Native modals are above the blur. */
async function setAppSwitcherBlur(isEnabled) {
  if (isEnabled) {
    await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  } else {
    await ScreenCapture.disableAppSwitcherProtectionAsync();
  }
}

/** Sets the window's FLAG_SECURE, which blanks the app switcher preview and blocks screenshots. */
async function setSecureFlag(isEnabled) {
  // The library ignores a repeated prevent call, but a recreated activity has a new window without
  // the flag. The allow call resets the library's state; the native calls run in this order.
  const nativeCalls = [ScreenCapture.allowScreenCaptureAsync()];
  if (isEnabled) {
    nativeCalls.push(ScreenCapture.preventScreenCaptureAsync());
  }
  await Promise.all(nativeCalls);
}

export function createScreenPrivacy() {
  return { setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag };
}
