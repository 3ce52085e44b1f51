const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

// expo-notifications adds the APNs entitlement unconditionally.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

// expo-task-manager adds the "fetch" mode, but expo-background-task needs only "processing".
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });

// expo-notifications bundles Firebase Messaging, which would register the device once Crashlytics configures Firebase.
const withoutMessagingAutoInit = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return mod;
  });

/**
 * A config plugin that removes the capabilities that local notifications do not use. Mods run in reverse order, so it
 * must be listed before the plugins that add them.
 */
module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch, withoutMessagingAutoInit]);
