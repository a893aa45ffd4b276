import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createScreenPrivacy } from '../screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('enables the strongest app switcher blur', async () => {
    await createScreenPrivacy().setEnabled(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  test('disables the app switcher blur', async () => {
    await createScreenPrivacy().setEnabled(false);

    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  let isWindowSecure;
  let screenPrivacy;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    screenPrivacy = createScreenPrivacy();
    isWindowSecure = false;
    // Like the library, the mock ignores a prevent call while an earlier one is active.
    let isPreventActive = false;
    ScreenCapture.preventScreenCaptureAsync.mockImplementation(async () => {
      if (!isPreventActive) {
        isPreventActive = true;
        isWindowSecure = true;
      }
    });
    ScreenCapture.allowScreenCaptureAsync.mockImplementation(async () => {
      isPreventActive = false;
      isWindowSecure = false;
    });
  });

  test('secures the window', async () => {
    await screenPrivacy.setEnabled(true);

    expect(isWindowSecure).toBe(true);
  });

  test('clears the secure flag', async () => {
    await screenPrivacy.setEnabled(true);

    await screenPrivacy.setEnabled(false);

    expect(isWindowSecure).toBe(false);
  });

  test('secures the new window of a recreated activity', async () => {
    await screenPrivacy.setEnabled(true);
    isWindowSecure = false;

    await screenPrivacy.setEnabled(true);

    expect(isWindowSecure).toBe(true);
  });

  test('applies the last of two overlapping calls', async () => {
    await Promise.all([screenPrivacy.setEnabled(true), screenPrivacy.setEnabled(false)]);

    expect(isWindowSecure).toBe(false);
  });
});
