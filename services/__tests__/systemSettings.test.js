import { Linking, Platform } from 'react-native';
import { createSystemSettings } from '../systemSettings';

function mockSystem(platform, version) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('opens the system settings of the app', async () => {
  await createSystemSettings().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the exact alarm settings on Android 12', async () => {
  mockSystem('android', 31);

  await createSystemSettings().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test.each([
  ['android', 30],
  ['ios', '18.4'],
  ['ios', '31.0'],
])('has no exact alarm settings on %s version %s', (platform, version) => {
  mockSystem(platform, version);

  expect(createSystemSettings().openExactAlarmSettings).toBeNull();
});
