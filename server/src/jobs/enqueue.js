import { many } from "../db/statement.js";

const addJobs = many(`
  SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
    SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, $specs) AS spec
  ))`);

const addJob = many(`
  SELECT id FROM graphile_worker.add_job($task, $payload::json, run_at := now() + make_interval(secs := $delaySeconds))`);

/** Queues one of the tasks in features.js, inside the caller's transaction. A payload holds ids, never names. */
export const enqueue = ({ db }, task, payload, { delaySeconds = 0 } = {}) =>
  addJob(db, { task, payload, delaySeconds });

/** Queues `jobs`, each `{task, payload}`, with one statement. */
export const enqueueAll = async ({ db }, jobs) => {
  if (jobs.length === 0) return;
  await addJobs(db, { specs: JSON.stringify(jobs.map(({ task, payload }) => ({ identifier: task, payload }))) });
};
