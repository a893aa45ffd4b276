const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SWIFT = `\
    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

function insertExclusion(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: EXCLUSION_SWIFT,
    tag: 'ownsky-backup-exclusion',
    anchor: LAUNCH_ANCHOR,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

/** Excludes expo-sqlite's directory from iCloud and computer backups at every launch. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, insertExclusion);
};
