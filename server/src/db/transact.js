import pg from "pg";

import { Problem } from "../http/problem.js";
import { awaitPipeline } from "./awaitPipeline.js";
import { rethrowFromDatabase } from "./pool.js";

const DEADLOCK = "40P01";
const MAX_ATTEMPT_COUNT = 3;

// Revoking a session waits for its lock, so no write of a user can commit after their account's deletion.
const beginTransaction = async (db, user) => {
  if (!user) return db.query("BEGIN").catch(rethrowFromDatabase);
  const sql = `BEGIN; SELECT FROM sessions WHERE id = ${pg.escapeLiteral(user.sessionId)} FOR KEY SHARE`;
  const [, { rowCount }] = await db.query(sql).catch(rethrowFromDatabase);
  if (rowCount === 0) throw new Problem("signed_out");
};

const runTransaction = async (context, work, saveResult) => {
  const db = await context.db.connect().catch(rethrowFromDatabase);
  const events = [];
  const runWork = async () => work({ ...context, db, publish: (event) => events.push(event) });
  let connectionError;
  try {
    const [, result] = await awaitPipeline([beginTransaction(db, context.user), runWork()]);
    // PostgreSQL turns the COMMIT into a rollback if the statement before it fails.
    await awaitPipeline([saveResult?.(db, result), db.query("COMMIT").catch(rethrowFromDatabase)]);
    events.forEach((event) => context.publish(event));
    return result;
  } catch (error) {
    await db.query("ROLLBACK").catch((rollbackError) => (connectionError = rollbackError));
    throw error;
  } finally {
    db.release(connectionError);
  }
};

/**
 * Runs `work(context)` in one transaction, and sends what it published once that has committed.
 * After a deadlock the work runs again, so it must change nothing outside the database.
 * `saveResult(db, result)` may send one last statement, which it must do synchronously.
 */
export const transact = async (context, work, { saveResult } = {}) => {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction(context, work, saveResult);
    } catch (error) {
      if (error.code !== DEADLOCK || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      context.log.warn({ attemptCount }, "deadlock, trying again");
    }
  }
};
