import { createLog } from "../log.js";
import { migrate } from "./migrate.js";
import { createPool } from "./pool.js";

/** For an operator's command: migrates the database at DATABASE_URL, runs `callback(db)` and closes the pool. */
export const withCommandDatabase = async (callback) => {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error("Set DATABASE_URL to the address of the server's database.");

  const log = createLog("warn");
  const db = createPool(DATABASE_URL, log, { idleTransactionTimeoutMs: 0 });
  try {
    await migrate(db, log);
    return await callback(db);
  } finally {
    await db.end();
  }
};
