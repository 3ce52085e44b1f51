const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const { expo, throwawayFolder } = require("./expo");

const BUDGET_MB = 7;
const SHIPPED_CODE = /^\/(app\/index\.js$|app\/src\/|core\/src\/)/;
const DEV_PACKAGES = /node_modules\/(@citrine|@dicebear|@iconify-json|leaflet|react-native-web)\//;

describe("the exported phone bundles", () => {
  const output = throwawayFolder();
  const readJson = (file) => JSON.parse(readFileSync(path.join(output, file), "utf8"));
  const bundleOf = (platform) => readJson("metadata.json").fileMetadata[platform].bundle;

  before(() => expo(["export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", output]));

  for (const platform of ["ios", "android"]) {
    test(`${platform} starts from the phone entry and holds nothing from dev/, tests or the server`, () => {
      const { sources } = readJson(`${bundleOf(platform)}.map`);
      const ours = sources.filter((source) => source.startsWith("/") && !source.includes("/node_modules/"));

      assert.ok(ours.includes("/app/index.js"));
      assert.deepEqual(
        ours.filter((source) => !SHIPPED_CODE.test(source)),
        [],
      );
      assert.deepEqual(
        sources.filter((source) => DEV_PACKAGES.test(source)),
        [],
      );
    });

    test(`${platform} is under ${BUDGET_MB} MB of Hermes bytecode`, (t) => {
      const megabytes = statSync(path.join(output, bundleOf(platform))).size / 1e6;
      t.diagnostic(`${megabytes.toFixed(2)} MB`);

      assert.match(bundleOf(platform), /\.hbc$/);
      assert.ok(megabytes < BUDGET_MB);
    });
  }
});
