// For `npm test`. Jest loads the app again for each test file, which costs more than the file's tests, so the files that
// can share a module registry run as one.
const config = require("./jest.config");
const { isolatedFiles } = require("./test/support/testFiles");

const testMatch = ["<rootDir>/test/support/groupedTests.js", ...isolatedFiles];

module.exports = { ...config, projects: config.projects.map((project) => ({ ...project, testMatch })) };
