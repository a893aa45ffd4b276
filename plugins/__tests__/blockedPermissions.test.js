import { getBlockedPermissions } from '../blockedPermissions';

const releasePermissions = getBlockedPermissions({ isDevelopment: false });

test.each([
  'android.permission.INTERNET',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
])('blocks %s in a release build', (permission) => {
  expect(releasePermissions).toContain(permission);
});

test('keeps DETECT_SCREEN_CAPTURE, without which expo-screen-capture crashes on Android 14', () => {
  expect(releasePermissions).not.toContain('android.permission.DETECT_SCREEN_CAPTURE');
});

test('unblocks only network access in a development build', () => {
  const developmentPermissions = getBlockedPermissions({ isDevelopment: true });

  const unblocked = releasePermissions.filter((name) => !developmentPermissions.includes(name));

  expect(unblocked).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
  ]);
});
