import { SettingsError } from "@citrine/server/settings";

import { devDatabaseUrl, openDevDatabase, SetupError } from "./databases.js";
import { devSettings, startDevServer } from "./server.js";

const explain = (error) => {
  if (error.code === "EADDRINUSE") return `Port ${error.port} is in use. Set PORT to another.`;
  return error instanceof SetupError || error instanceof SettingsError ? error.message : error;
};

/** Starts the dev server for a command: a mistake in the set-up ends the process with one message. */
export const launchDevServer = async (options) => {
  try {
    const settings = devSettings({ ...process.env, DATABASE_URL: devDatabaseUrl() });
    await openDevDatabase(settings.DATABASE_URL);
    const server = await startDevServer(settings, options);
    const stop = () => server.stop().finally(() => process.exit());
    process.once("SIGTERM", stop).once("SIGINT", stop);
    return server;
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
};
