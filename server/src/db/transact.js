import { Problem } from "../http/problem.js";
import { awaitPipeline } from "./awaitPipeline.js";
import { rethrowFromDatabase } from "./pool.js";
import { many, one } from "./statement.js";

const DEADLOCK = "40P01";
const IN_FAILED_TRANSACTION = "25P02";
const MAX_ATTEMPT_COUNT = 3;

// pg corks its socket only for a prepared statement, so a plain BEGIN would cost a system call of its own.
const beginTransaction = many("BEGIN");
const lockSession = one(`SELECT FROM sessions WHERE id = $sessionId FOR KEY SHARE`);

// Revoking a session waits for its lock, so no write of a user can commit after their account's deletion.
const requireSession = async (db, user) => {
  if (user && !(await lockSession(db, user))) throw new Problem("signed_out");
};

const runTransaction = async (context, work, saveResult) => {
  const db = await context.db.connect().catch(rethrowFromDatabase);
  const events = [];
  const deferredSteps = [];
  const awaitAtCommit = (step) => {
    // Without a handler, a rejection before the commit would end the process.
    step.catch(() => {});
    deferredSteps.push(step);
  };
  const runWork = async () => work({ awaitAtCommit, ...context, db, publish: (event) => events.push(event) });
  let connectionError;
  try {
    const [, , result] = await awaitPipeline([beginTransaction(db), requireSession(db, context.user), runWork()]);
    // PostgreSQL turns the COMMIT into a rollback if a statement before it fails.
    await awaitPipeline([...deferredSteps, saveResult?.(db, result), db.query("COMMIT").catch(rethrowFromDatabase)]);
    events.forEach((event) => context.publish(event));
    return result;
  } catch (error) {
    await db.query("ROLLBACK").catch((rollbackError) => (connectionError = rollbackError));
    // This code only says that an earlier statement failed. If that was a deferred step, its error is the cause.
    if (error.code === IN_FAILED_TRANSACTION) await awaitPipeline(deferredSteps);
    throw error;
  } finally {
    db.release(connectionError);
  }
};

/**
 * Runs `work(context)` in one transaction, and sends what it published once that has committed.
 * After a deadlock the work runs again, so it must change nothing outside the database.
 * `context.awaitAtCommit(step)` takes the promise of a statement already sent, so that it costs no round trip.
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
