import { onServerOf } from "@citrine/dev/api/databases.js";

/** Runs `action` while the database of `server` has dropped all its connections and refuses new ones. */
export const runDuringDatabaseOutage = (server, action) =>
  onServerOf(server.settings.DATABASE_URL, async (admin) => {
    const databaseName = new URL(server.settings.DATABASE_URL).pathname.slice(1);
    await admin.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await admin.query(
      "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND application_name = 'citrine'",
      [databaseName],
    );
    await action().finally(() => admin.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`));
  });
