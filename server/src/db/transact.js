import { Problem } from "../http/problem.js";
import { rethrowFromDatabase } from "./pool.js";
import { one } from "./statement.js";

const DEADLOCK = "40P01";
const TRIES = 3;

const lockSession = one(`SELECT id FROM sessions WHERE id = $sessionId FOR KEY SHARE`);

// Revoking a session waits for this lock, so no write of a user can commit after their account's deletion.
const requireLiveSession = async (db, { sessionId }) => {
  if (!(await lockSession(db, { sessionId }))) throw new Problem("signed_out");
};

const runTransaction = async (context, work) => {
  const db = await context.db.connect().catch(rethrowFromDatabase);
  const events = [];
  let connectionFault;
  try {
    await db.query("BEGIN").catch(rethrowFromDatabase);
    if (context.user) await requireLiveSession(db, context.user);
    const result = await work({ ...context, db, publish: (event) => events.push(event) });
    await db.query("COMMIT").catch(rethrowFromDatabase);
    events.forEach((event) => context.publish(event));
    return result;
  } catch (error) {
    await db.query("ROLLBACK").catch((fault) => (connectionFault = fault));
    throw error;
  } finally {
    db.release(connectionFault);
  }
};

/**
 * Runs `work(context)` in one transaction, and sends what it published once that has committed.
 * After a deadlock the work runs again, so it must change nothing outside the database.
 */
export const transact = async (context, work) => {
  for (let tries = 1; ; tries += 1) {
    try {
      return await runTransaction(context, work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === TRIES) throw error;
      context.log.warn({ tries }, "deadlock, trying again");
    }
  }
};
