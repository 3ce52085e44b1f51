const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const TEST_DIRECTORY = path.join(__dirname, "..");

const testFiles = readdirSync(TEST_DIRECTORY, { recursive: true })
  .filter((file) => /\.test\.jsx?$/.test(file) && path.dirname(file) !== "build")
  .map((file) => path.join(TEST_DIRECTORY, file))
  .sort();

// Gateway tests also reconfigure the mocks that setUp.js and the presets install.
const hasModuleMocks = (file) =>
  path.basename(path.dirname(file)) === "gateways" || /\bjest\.(mock|doMock)\(/.test(readFileSync(file, "utf8"));

module.exports = {
  /** A module mock applies to the whole module registry, so each of these files needs its own. */
  isolatedFiles: testFiles.filter(hasModuleMocks),
  groupedFiles: testFiles.filter((file) => !hasModuleMocks(file)),
};
