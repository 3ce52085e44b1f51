// For `npm test`. Jest loads the app again for each test file, which costs more than the file's tests, so the files that
// can share a module registry run as one.
const path = require("node:path");

const config = require("../jest.config");
const { isolatedFiles } = require("./support/testFiles");

const rootDir = path.dirname(require.resolve("../package.json"));
const testMatch = ["<rootDir>/test/support/groupedTests.js", ...isolatedFiles];

module.exports = {
  ...config,
  rootDir,
  projects: config.projects.map((project) => ({ ...project, rootDir, testMatch })),
};
