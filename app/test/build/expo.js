const { execFile } = require("node:child_process");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { after } = require("node:test");
const { promisify } = require("node:util");

const APP = path.join(__dirname, "../..");

// The developer's own build settings, from the shell or from app/.env, must not change a result.
const ENVIRONMENT = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(CITRINE|GOOGLE)_/.test(name))),
  CI: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  CITRINE_API_URL: "https://api.citrine.test",
};

const command =
  (program) =>
  async (args, { cwd = APP, env } = {}) => {
    const options = { cwd, env: { ...ENVIRONMENT, ...env } };
    const { stdout } = await promisify(execFile)(process.execPath, [require.resolve(program), ...args], options);
    return stdout;
  };

/** A folder that is removed when the enclosing suite ends. */
const throwawayFolder = () => {
  const folder = mkdtempSync(path.join(tmpdir(), "citrine-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
};

module.exports = { APP, autolinking: command("expo/bin/autolinking"), expo: command("expo/bin/cli"), throwawayFolder };
