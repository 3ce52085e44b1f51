import { many } from "../db/statement.js";

// No retryable job runs this long, so its worker is dead. The queue's timestamps use the database's clock, not `now`.
const unlockDeadWorkers = many(`
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs
  WHERE locked_at < now() - interval '3 minutes' AND attempts < max_attempts
  HAVING count(*) > 0`);

/** Releases the jobs of a killed server, which graphile-worker would leave locked for 4 hours. */
export const unlockAbandonedJobs = ({ db }) => unlockDeadWorkers(db);
