import { fileURLToPath } from "node:url";

import { runMigrations as migrateQueue } from "graphile-worker";
import { runner } from "node-pg-migrate";

import { queueLogger } from "../jobs/worker.js";
import { loadBundledPlaces } from "../places/load/loadBundledPlaces.js";

const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Brings the database up to date, bundled places included. Servers that start together take turns. */
export const migrate = async (pool, log) => {
  const dbClient = await pool.connect();
  try {
    await dbClient.query("SELECT pg_advisory_lock(hashtext('citrine migrations'))");
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      singleTransaction: true,
      log: (message) => log.debug(message),
    });
    await migrateQueue({ pgPool: pool, logger: queueLogger(log) });
    await loadBundledPlaces(pool, log);
  } finally {
    // Closing the connection frees the lock.
    dbClient.release(true);
  }
};
