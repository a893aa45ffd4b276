import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { createHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

describe.each([
  { platform: 'ios', playEffect: Haptics.impactAsync, effect: 'light' },
  { platform: 'android', playEffect: Haptics.performAndroidHapticsAsync, effect: 'virtual-key' },
])('on $platform', ({ platform, playEffect, effect }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test(`plays the ${effect} effect`, () => {
    createHaptics().playLightImpact();

    expect(playEffect).toHaveBeenCalledWith(effect);
  });

  test('handles a rejection of the native call', () => {
    const playback = Promise.reject(new Error('Haptics are not supported'));
    jest.spyOn(playback, 'catch');
    playEffect.mockReturnValueOnce(playback);

    createHaptics().playLightImpact();

    expect(playback.catch).toHaveBeenCalledTimes(1);
  });
});
