const palette = require('./constants/palette.json');
const { version } = require('./package.json');
const { getBlockedPermissions } = require('./plugins/blockedPermissions');

const APP_IDENTIFIER = 'app.ownsky.reader';

/** The stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const isDevelopment = process.env.APP_VARIANT === 'development';

module.exports = {
  name: 'Ownsky',
  slug: 'ownsky',
  scheme: 'ownsky',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.background,
  primaryColor: palette.backgroundGlow,
  icon: './assets/brand/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: palette.backgroundGlow,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: getBlockedPermissions({ isDevelopment }),
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what expo-notifications has added.
    './plugins/withoutRemotePush',
    './plugins/withoutAndroidBackup',
    './plugins/withoutIosBackup',
    './plugins/withAndroidDialogTheme',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-local-authentication',
      {
        faceIDPermission:
          'Ownsky uses Face ID so that only you can open your readings and journal.',
      },
    ],
    // The text is English only, so the layout must not mirror on a right-to-left device.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ownsky uses your approximate location to suggest the nearest town as your birthplace. ' +
          'Your location is never saved or sent anywhere.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: palette.gold }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      // Android clips the image to a circle of 192 dp.
      { image: './assets/brand/splash.png', imageWidth: 180, backgroundColor: palette.background },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};
