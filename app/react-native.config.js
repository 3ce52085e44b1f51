const { existsSync } = require("node:fs");
const path = require("node:path");

// Crashlytics's build step needs Firebase's file, so Firebase is linked only where prebuild has copied one.
const FIREBASE_FILES = { android: "android/app/google-services.json", ios: "ios/Citrine/GoogleService-Info.plist" };

const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
