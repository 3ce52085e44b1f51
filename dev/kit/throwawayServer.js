import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { devSettings, startDevServer } from "../api/server.js";
import { freePort } from "./freePort.js";
import { createThrowawayDatabase } from "./throwawayDatabase.js";

/** Thursday 10 June 2027, 10:00 in Madrid. */
export const START_OF_TESTS = "2027-06-10T08:00:00.000Z";

/** A dev server with a database and media folder of its own, which `stop` removes. Its clock is stopped. */
export const startThrowawayServer = async ({ settings, now = START_OF_TESTS, ...options } = {}) => {
  const database = await createThrowawayDatabase();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), "citrine-media-"));
  const own = { DATABASE_URL: database.url, MEDIA_DIR, PORT: await freePort(), LOG_LEVEL: "error" };
  const server = await startDevServer(devSettings({ ...own, ...settings }), { now, ...options });

  return {
    ...server,
    stop: async () => {
      await server.stop();
      await Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true, force: true })]);
    },
  };
};
