// Prefixes of the packages that give React Native ES modules, JSX or Flow.
const UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "react-redux",
  "immer",
];

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  // Jest keeps one transform cache per id.
  id: "citrine",
  transform: { "\\.[jt]sx?$": ["<rootDir>/test/support/babelTransformer.js", { platform }] },
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/build/"],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`, "/node_modules/@react-native/babel-preset/"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUp.js"],
  clearMocks: true,
});

// A test's first render also compiles the components that React Native loads lazily.
module.exports = { projects: ["ios", "android"].map(onPlatform), testTimeout: 120_000 };
