const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_SOURCE_PATH = path.join(__dirname, 'data-extraction-rules.xml');
const RULES_RESOURCE = 'xml/data_extraction_rules';

async function copyRules(config) {
  const { platformProjectRoot } = config.modRequest;
  const rulesPath = path.join(platformProjectRoot, 'app/src/main/res', `${RULES_RESOURCE}.xml`);
  await cp(RULES_SOURCE_PATH, rulesPath);
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
  return config;
}

/** From Android 12, `allowBackup: false` alone does not stop a device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
