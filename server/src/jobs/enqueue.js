import { many } from "../db/statement.js";

const addJob = many(`SELECT id FROM graphile_worker.add_job($task, $payload::json)`);

/** Queues one of the `tasks` in features.js, inside the caller's transaction. A payload holds ids, never names. */
export const enqueue = ({ db }, task, payload) => addJob(db, { task, payload });
