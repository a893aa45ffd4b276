const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function disableFirebase(config) {
  const application = getMainApplicationOrThrow(config.modResults);
  for (const flag of FIREBASE_FLAGS) {
    addMetaDataItemToMainApplication(application, flag, 'false');
  }
  return config;
}

/** Switches off the remote push support that comes with expo-notifications. */
module.exports = function withoutRemotePush(config) {
  return withAndroidManifest(withEntitlementsPlist(config, removePushEntitlement), disableFirebase);
};
