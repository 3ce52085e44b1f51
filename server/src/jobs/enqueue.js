import { many } from "../db/statement.js";

const addJob = many(`
  SELECT id FROM graphile_worker.add_job($task, $payload::json, run_at := now() + make_interval(secs := $delaySeconds))`);

/** Queues one of the tasks in features.js, inside the caller's transaction. A payload holds ids, never names. */
export const enqueue = ({ db }, task, payload, { delaySeconds = 0 } = {}) =>
  addJob(db, { task, payload, delaySeconds });
