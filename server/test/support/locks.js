import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 20_000;
const BLOCKED_QUERIES = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

/** Resolves once `queryCount` queries in the database of `server` are waiting for a lock. */
export const waitUntilBlocked = async (server, queryCount) => {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while ((await server.db.query(BLOCKED_QUERIES)).rowCount < queryCount) await sleep(5, null, { signal });
};
