const assert = require("node:assert/strict");
const { cpSync, readFileSync, symlinkSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const permissionTexts = require("../../config/permissionTexts");
const { APP, autolinking, expo, throwawayFolder } = require("./expo");

const INFO_PLIST = "ios/Citrine/Info.plist";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const NOT_COPIED = ["node_modules", "ios", "android", "dist", ".expo"].map((name) => path.join(APP, name));

const allMatches = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, found]) => found))].sort();

// Prebuild rewrites package.json, so it runs on a copy of the app.
const prebuiltCopy = ({ env, files = {} } = {}) => {
  const cwd = throwawayFolder();
  before(async () => {
    cpSync(APP, cwd, { recursive: true, filter: (source) => !NOT_COPIED.includes(source) });
    symlinkSync(path.join(APP, "../node_modules"), path.join(cwd, "node_modules"), "junction");
    for (const [name, text] of Object.entries(files)) writeFileSync(path.join(cwd, name), text);
    await expo(["prebuild", "--no-install"], { cwd, env });
  });

  return {
    read: (file) => readFileSync(path.join(cwd, file), "utf8"),
    async linkedPackages(platform) {
      const found = await autolinking(["react-native-config", "--json", "--platform", platform], { cwd });
      return Object.keys(JSON.parse(found).dependencies);
    },
  };
};

test("a build without the server's address stops and says what to set", async () => {
  await assert.rejects(expo(["config"], { env: { CITRINE_API_URL: "" } }), /Set CITRINE_API_URL/);
});

describe("native projects made with only the server's address", () => {
  const { read, linkedPackages } = prebuiltCopy();

  test("citrine:// links open the app", () => {
    assert.match(read(INFO_PLIST), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>citrine</);
    assert.match(read(MANIFEST), /<data android:scheme="citrine"/);
  });

  test("iOS declares only the permissions that the app uses", () => {
    assert.deepEqual(allMatches(read(INFO_PLIST), /<key>(\w+UsageDescription)</g), IOS_PERMISSIONS);
    assert.deepEqual(
      allMatches(read(INFO_PLIST), /UsageDescription<\/key>\s*<string>(.*)</g),
      Object.values(permissionTexts.en).sort(),
    );
  });

  test("iOS explains each permission in every language of the app", async () => {
    const { LOCALES } = await import("@citrine/core/locales");
    for (const locale of LOCALES) {
      assert.deepEqual(
        allMatches(
          read(`ios/Citrine/Supporting/${locale}.lproj/InfoPlist.strings`),
          /UsageDescription"? = "([^"]+)";/g,
        ),
        IOS_PERMISSIONS.map((key) => permissionTexts[locale][key]).sort(),
      );
    }
  });

  test("Android declares only the permissions that the app uses", () => {
    assert.deepEqual(allMatches(read(MANIFEST), /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  for (const fileName of ["citrine_appointment.wav", "citrine_business.wav"]) {
    test(`both projects bundle ${fileName}`, () => {
      const source = readFileSync(path.join(APP, "src/assets", fileName), "utf8");
      assert.ok(read(`android/app/src/main/res/raw/${fileName}`) === source);
      assert.ok(read(`ios/Citrine/${fileName}`) === source);
      assert.ok(read("ios/Citrine.xcodeproj/project.pbxproj").includes(`${fileName} in Resources`));
    });
  }

  test("iOS declares no entitlement", () => {
    assert.deepEqual(allMatches(read("ios/Citrine/Citrine.entitlements"), /<key>(.*)</g), []);
  });

  test("iOS declares only the background mode that the background task uses", () => {
    assert.match(read(INFO_PLIST), /UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/);
  });

  test("Android disables Firebase Cloud Messaging", () => {
    assert.match(read(MANIFEST), /c2dm\.permission\.RECEIVE" tools:node="remove"/);
    assert.match(read(MANIFEST), /firebase_messaging_auto_init_enabled" android:value="false"/);
  });

  test("Firebase is left out", async () => {
    assert.doesNotMatch(read("android/app/build.gradle"), /google-services|crashlytics/);
    assert.doesNotMatch(read("ios/Citrine/AppDelegate.swift"), /Firebase/);
    for (const platform of ["ios", "android"]) {
      const linked = await linkedPackages(platform);
      assert.ok(linked.includes("react-native-maps"));
      assert.doesNotMatch(linked.join(), /firebase/);
    }
  });
});

describe("native projects made with every setting", () => {
  const { read, linkedPackages } = prebuiltCopy({
    env: {
      CITRINE_APP_ID: "test.salon.citrine",
      CITRINE_APP_LINKS: "true",
      CITRINE_BUILD_NUMBER: "42",
      GOOGLE_MAPS_API_KEY: "a-maps-key",
      GOOGLE_SERVICES_JSON: "./google-services.json",
      GOOGLE_SERVICES_PLIST: "./GoogleService-Info.plist",
    },
    files: { "google-services.json": "{}", "GoogleService-Info.plist": '<plist version="1.0"><dict/></plist>' },
  });

  test("they carry the identifier, the build number and the maps key", () => {
    assert.match(read("android/app/build.gradle"), /applicationId 'test\.salon\.citrine'.*versionCode 42/s);
    assert.match(read("ios/Citrine.xcodeproj/project.pbxproj"), /BUNDLE_IDENTIFIER = "?test\.salon\.citrine/);
    assert.match(read(INFO_PLIST), /CFBundleVersion<\/key>\s*<string>42</);
    assert.match(read(MANIFEST), /geo\.API_KEY" android:value="a-maps-key"/);
  });

  test("they claim the server's business links", () => {
    assert.match(read("ios/Citrine/Citrine.entitlements"), /<string>applinks:[\w.]+</);
    assert.match(read(MANIFEST), /android:autoVerify="true".*android:pathPrefix="\/b\/"/s);
  });

  test("Crashlytics is linked and started", async () => {
    assert.match(read("android/app/build.gradle"), /com\.google\.firebase\.crashlytics/);
    assert.match(read("ios/Citrine/AppDelegate.swift"), /FirebaseApp\.configure\(\)/);
    assert.equal(JSON.parse(read("ios/Podfile.properties.json"))["ios.useFrameworks"], "dynamic");
    for (const platform of ["ios", "android"]) {
      assert.ok((await linkedPackages(platform)).includes("@react-native-firebase/crashlytics"));
    }
  });
});
