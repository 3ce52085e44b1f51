import { paths } from "@citrine/core/paths";

// The association files with which iOS and Android verify that the app may open business links.
// Each builder returns undefined while its settings are unset.

export const buildAppleAssociation = ({ IOS_APP_ID }) =>
  IOS_APP_ID && { applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ "/": paths.business("*") }] }] } };

export const buildAndroidAssociation = ({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) =>
  ANDROID_PACKAGE &&
  ANDROID_CERT_SHA256 && [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ];

export const listAppStores = ({ APP_STORE_URL, PLAY_STORE_URL }) =>
  [
    { name: "App Store", url: APP_STORE_URL },
    { name: "Google Play", url: PLAY_STORE_URL },
  ].filter(({ url }) => url);
