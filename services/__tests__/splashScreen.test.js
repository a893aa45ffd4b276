import * as SplashScreen from 'expo-splash-screen';
import { createSplashScreen } from '../splashScreen';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen visible from creation', () => {
  createSplashScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createSplashScreen().hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
