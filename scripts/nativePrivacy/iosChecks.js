import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import palette from '../../constants/palette.json';

/** expo-dev-client adds this key, and a build phase that strips it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const ALLOWED_USAGE_KEYS = ['NSFaceIDUsageDescription', 'NSLocationWhenInUseUsageDescription'];

const BACKUP_EXCLUSION_PATTERN =
  /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*setResourceValues/s;

function listPermissionChecks({ infoPlist, entitlements, xcodeProject }) {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
  return [
    {
      name: 'iOS: there is no push or other entitlement',
      actual: Object.keys(entitlements),
      expected: [],
    },
    {
      name: 'iOS: there is no background mode',
      actual: infoPlist.UIBackgroundModes ?? [],
      expected: [],
    },
    {
      name: 'iOS: the only permission texts are for Face ID and location while in use',
      actual: usageKeys,
      expected: ALLOWED_USAGE_KEYS,
    },
    {
      name: 'iOS: no permission text is a library default',
      actual: usageKeys.filter((key) => infoPlist[key].includes('$(PRODUCT_NAME)')),
      expected: [],
    },
    {
      name: 'iOS: a build phase strips local network access from release builds',
      actual: xcodeProject.includes(`Delete :${DEVELOPMENT_USAGE_KEY}`),
      expected: true,
    },
    {
      name: 'iOS: location is approximate by default',
      actual: infoPlist.NSLocationDefaultAccuracyReduced,
      expected: true,
    },
  ];
}

function listDataChecks({ infoPlist, appDelegate, privacyManifest }) {
  return [
    {
      name: 'iOS: Documents/SQLite is excluded from backup at launch',
      actual: BACKUP_EXCLUSION_PATTERN.test(appDelegate),
      expected: true,
    },
    {
      name: 'iOS: file sharing does not expose Documents',
      actual: infoPlist.UIFileSharingEnabled ?? false,
      expected: false,
    },
    {
      name: 'iOS: the privacy manifest declares no tracking and no collected data',
      actual: [privacyManifest.NSPrivacyTracking, privacyManifest.NSPrivacyCollectedDataTypes],
      expected: [false, []],
    },
  ];
}

/** Formats the low 24 bits of `color` as '#RRGGBB'. */
function formatHexColor(color) {
  return `#${(color & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
}

function listThemeChecks({ infoPlist, splashColorSet }) {
  const { red, green, blue } = splashColorSet.colors[0].color.components;
  const splashColor =
    (Math.round(red * 0xff) << 16) | (Math.round(green * 0xff) << 8) | Math.round(blue * 0xff);
  return [
    {
      name: 'iOS: the interface style is dark',
      actual: infoPlist.UIUserInterfaceStyle,
      expected: 'Dark',
    },
    {
      name: 'iOS: the splash screen has the app background',
      actual: formatHexColor(splashColor),
      expected: palette.background,
    },
    {
      name: 'iOS: the root view has the app background',
      actual: formatHexColor(infoPlist.RCTRootViewBackgroundColor),
      expected: palette.background,
    },
  ];
}

/** Returns `{ name, actual, expected }` for each setting of the generated iOS project. */
export function listIosChecks(projectDirectory) {
  const readText = (filePath) => readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
  const project = {
    appDelegate: readText('Ownsky/AppDelegate.swift'),
    entitlements: plist.parse(readText('Ownsky/Ownsky.entitlements')),
    infoPlist: plist.parse(readText('Ownsky/Info.plist')),
    privacyManifest: plist.parse(readText('Ownsky/PrivacyInfo.xcprivacy')),
    splashColorSet: JSON.parse(
      readText('Ownsky/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    ),
    xcodeProject: readText('Ownsky.xcodeproj/project.pbxproj'),
  };
  return [
    ...listPermissionChecks(project),
    ...listDataChecks(project),
    ...listThemeChecks(project),
  ];
}
