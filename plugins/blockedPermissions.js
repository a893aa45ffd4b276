/** Declared by the app template or by an Expo module, for features that the app does not use. */
const UNUSED_EXPO_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Declared by Maven dependencies of Expo modules, whose manifests are not in node_modules. */
const UNUSED_MAVEN_PERMISSIONS = [
  // firebase-messaging, through expo-notifications
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // installreferrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** A development build loads its JavaScript from Metro over the network. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

/** Returns the permissions to remove from the merged Android manifest. */
function getBlockedPermissions({ isDevelopment }) {
  const keptPermissions = isDevelopment ? DEVELOPMENT_PERMISSIONS : [];
  return [...UNUSED_EXPO_PERMISSIONS, ...UNUSED_MAVEN_PERMISSIONS].filter(
    (permission) => !keptPermissions.includes(permission),
  );
}

module.exports = { getBlockedPermissions, UNUSED_MAVEN_PERMISSIONS };
