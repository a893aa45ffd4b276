import { Platform } from 'react-native';
import { createDeviceServices } from '../deviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test.each([
  'openDatabase',
  'deleteDatabase',
  'loadCityIndex',
  'buildReading',
  'appState.subscribe',
  'authenticator.authenticate',
  'backButton.intercept',
  'clock.getNowUtc',
  'files.pickFile',
  'haptics.playLightImpact',
  'location.getPosition',
  'notifier.schedule',
  'screenPrivacy.setEnabled',
  'splashScreen.hide',
  'systemSettings.openAppSettings',
])('provides %s', (functionPath) => {
  expect(createDeviceServices()).toHaveProperty(functionPath, expect.any(Function));
});

test('provides the version from the app configuration', () => {
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});

test('provides the date picker of the platform', () => {
  const expectedPresentation = Platform.select({ android: 'dialog', ios: 'inline' });

  expect(createDeviceServices().datePicker.presentation).toBe(expectedPresentation);
});
