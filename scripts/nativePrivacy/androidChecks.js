import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import palette from '../../constants/palette.json';
import { listMergedPermissions } from './mergedPermissions';

const { Colors, Manifest, Resources, Scheme, Styles } = AndroidConfig;

const ALLOWED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const DISABLED_META_DATA = [
  'expo.modules.updates.ENABLED',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

function listManifestChecks({ manifest, permissions }) {
  return [
    {
      name: `Android: no INTERNET; the only permissions are ${ALLOWED_PERMISSIONS.join(', ')}`,
      actual: permissions.map((name) => name.replace('android.permission.', '')),
      expected: ALLOWED_PERMISSIONS,
    },
    ...DISABLED_META_DATA.map((key) => ({
      name: `Android: ${key} is false`,
      actual: Manifest.getMainApplicationMetaDataValue(manifest, key),
      expected: 'false',
    })),
    {
      name: 'Android: the only URL scheme is ownsky',
      actual: Scheme.getSchemesFromManifest(manifest),
      expected: ['ownsky'],
    },
  ];
}

function listBackupChecks({ manifest, rules }) {
  const { $: attributes } = Manifest.getMainApplicationOrThrow(manifest);
  const listExcludedDomains = (mode) =>
    (rules['data-extraction-rules']?.[mode]?.[0].exclude ?? [])
      .filter((rule) => rule.$.path === '.')
      .map((rule) => rule.$.domain);
  return [
    {
      name: 'Android: allowBackup is false',
      actual: attributes['android:allowBackup'],
      expected: 'false',
    },
    {
      name: 'Android: the manifest references the data extraction rules',
      actual: attributes['android:dataExtractionRules'],
      expected: '@xml/data_extraction_rules',
    },
    ...['cloud-backup', 'device-transfer'].map((mode) => ({
      name: `Android: ${mode} excludes the app's storage`,
      actual: listExcludedDomains(mode),
      expected: ['root', 'file', 'database', 'sharedpref', 'external'],
    })),
  ];
}

function listThemeChecks({ colors, strings, styles }) {
  const getResourceName = (styleName, attribute) =>
    Styles.getStylesGroupAsObject(styles, { name: styleName })?.[attribute]?.split('/')[1];
  const getColor = (styleName, attribute) =>
    Colors.getColorsAsObject(colors)[getResourceName(styleName, attribute)];
  const stringValues = Resources.getResourceItemsAsObject(strings.resources.string);
  return [
    {
      name: 'Android: the interface style is dark',
      actual: stringValues.expo_system_ui_user_interface_style,
      expected: 'dark',
    },
    {
      name: 'Android: the splash screen has the app background',
      actual: getColor('Theme.App.SplashScreen', 'windowSplashScreenBackground'),
      expected: palette.background,
    },
    {
      name: 'Android: the window has the app background',
      actual: getColor('AppTheme', 'android:windowBackground'),
      expected: palette.background,
    },
    ...['date', 'time'].map((mode) => {
      const dialogTheme = getResourceName('AppTheme', `android:${mode}PickerDialogTheme`);
      return {
        name: `Android: the ${mode} dialog is gold on the dark surface`,
        actual: ['colorAccent', 'android:colorBackground'].map((key) => getColor(dialogTheme, key)),
        expected: [palette.gold, palette.surfaceStart],
      };
    }),
  ];
}

/** Returns `{ name, actual, expected }` for each setting of the generated Android project. */
export async function listAndroidChecks(projectDirectory) {
  const readXml = (filePath) =>
    XML.readXMLAsync({
      path: path.join(projectDirectory, 'android/app/src/main', filePath),
      fallback: '<missing/>',
    });
  const manifest = await readXml('AndroidManifest.xml');
  const project = {
    manifest,
    permissions: await listMergedPermissions(projectDirectory, manifest.manifest),
    rules: await readXml('res/xml/data_extraction_rules.xml'),
    colors: await readXml('res/values/colors.xml'),
    strings: await readXml('res/values/strings.xml'),
    styles: await readXml('res/values/styles.xml'),
  };
  return [
    ...listManifestChecks(project),
    ...listBackupChecks(project),
    ...listThemeChecks(project),
  ];
}
