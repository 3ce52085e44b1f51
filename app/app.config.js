// The environment variables read here are described in docs/phone.md.
const path = require("node:path");

const permissionTexts = require("./config/permissionTexts");
const withoutRemotePush = require("./config/withoutRemotePush");
const { version } = require("./package.json");

const BRAND_BLUE = "#455cb0";
const NOTIFICATION_SOUNDS = ["citrine_appointment.wav", "citrine_business.wav"];
const LANGUAGES = Object.keys(permissionTexts);

// Each plugin declares these permissions unless it is told not to.
const PLUGINS_WITHOUT_UNUSED_PERMISSIONS = [
  ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
  ["expo-image-picker", { microphonePermission: false }],
  [
    "expo-location",
    { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
];

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  // Firebase comes through Swift Package Manager, which needs dynamic linkage.
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

// Only business links (`paths.business` in core) open the app. The server's other pages stay in the browser.
const createBusinessLinkFilter = (host) => ({
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: [{ scheme: "https", host, pathPrefix: "/b/" }],
});

module.exports = ({ projectRoot }) => {
  const {
    CITRINE_API_URL: apiUrl = "",
    CITRINE_APP_ID: appId = "com.example.citrine",
    CITRINE_APP_LINKS: appLinks,
    CITRINE_BUILD_NUMBER: buildNumber = "1",
    GOOGLE_MAPS_API_KEY: mapsKey,
    GOOGLE_SERVICES_JSON: androidFirebaseFile,
    GOOGLE_SERVICES_PLIST: iosFirebaseFile,
  } = process.env;

  // A project that extends this config has its own entry, and finds the server its own way.
  if (projectRoot === __dirname && !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error("Set CITRINE_API_URL to the server's address, such as https://api.example.com. See docs/phone.md.");
  }

  const linkHost = appLinks === "true" ? new URL(apiUrl).hostname : undefined;
  const hasFirebase = Boolean(androidFirebaseFile || iosFirebaseFile);
  const asset = (name) => path.relative(projectRoot, path.join(__dirname, "src/assets", name));

  return {
    name: "Citrine",
    slug: "citrine",
    scheme: "citrine",
    version,
    userInterfaceStyle: "light",
    backgroundColor: "#f2f5fc",
    primaryColor: BRAND_BLUE,
    icon: asset("icon.png"),
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionTexts[language] }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      associatedDomains: linkHost && [`applinks:${linkHost}`],
      supportsTablet: true,
      googleServicesFile: iosFirebaseFile,
      infoPlist: {
        ...permissionTexts.en,
        CFBundleAllowMixedLocalizations: true,
        // In landscape, an iPhone's keyboard leaves no room for a form. iPads and Android still rotate.
        UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: androidFirebaseFile,
      intentFilters: linkHost && [createBusinessLinkFilter(linkHost)],
      adaptiveIcon: {
        foregroundImage: asset("adaptive-icon.png"),
        backgroundImage: asset("adaptive-background.png"),
        monochromeImage: asset("monochrome-icon.png"),
      },
      // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the picker won't take a photo without it.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    web: { favicon: asset("favicon.png") },
    plugins: [
      withoutRemotePush,
      ...PLUGINS_WITHOUT_UNUSED_PERMISSIONS,
      "expo-background-task",
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-notifications",
        { icon: asset("notification-icon.png"), color: BRAND_BLUE, sounds: NOTIFICATION_SOUNDS.map(asset) },
      ],
      ["expo-splash-screen", { image: asset("splash.png"), imageWidth: 160, backgroundColor: BRAND_BLUE }],
      ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
      ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl: apiUrl.replace(/\/+$/, ""), hasFirebase, hasMapsKey: Boolean(mapsKey) },
  };
};
