const babelJest = require("babel-jest");

const createBabelTransformer = (platform) =>
  babelJest.createTransformer({
    // As in the phone bundles: without `engine`, the preset also compiles away the syntax that Hermes runs natively.
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });

/**
 * babel-jest with one cache for both platforms. Outside production, babel-preset-expo uses the platform only to inline
 * `process.env.EXPO_OS`, so every file that does not read it is compiled once.
 */
const createTransformer = ({ platform }) => {
  const platformTransformer = createBabelTransformer(platform);
  const sharedTransformer = createBabelTransformer("native");
  const selectTransformer = (source) => (source.includes("EXPO_OS") ? platformTransformer : sharedTransformer);

  return {
    // `configString` serialises the Jest project, so it differs between the platforms.
    getCacheKey: (source, path, options) =>
      selectTransformer(source).getCacheKey(source, path, { ...options, configString: "" }),
    process: (source, path, options) => selectTransformer(source).process(source, path, options),
  };
};

module.exports = { createTransformer };
