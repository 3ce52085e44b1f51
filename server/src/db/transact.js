import { rethrowFromDatabase } from "./pool.js";

const DEADLOCK = "40P01";
const TRIES = 3;

const attempt = async (context, work) => {
  const db = await context.db.connect().catch(rethrowFromDatabase);
  const events = [];
  let connectionFault;
  try {
    await db.query("BEGIN").catch(rethrowFromDatabase);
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
      return await attempt(context, work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === TRIES) throw error;
      context.log.warn({ tries }, "deadlock, trying again");
    }
  }
};
