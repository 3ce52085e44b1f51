import { Logger, run } from "graphile-worker";

import { superviseRunner } from "./superviseRunner.js";

export const queueLogger = (log) =>
  new Logger(() => (level, message) => log[level === "error" ? "error" : "debug"]({ err: message }, "job queue"));

/** Runs every sweep, even when an earlier one fails. */
export const runSweeps = async (sweeps, context) => {
  for (const sweep of sweeps) {
    await sweep(context).catch((error) => context.log.error({ err: error, sweep: sweep.name }, "sweep failed"));
  }
};

const startRunner = (tasks, newContext, options) => {
  const { db, log } = newContext();
  const taskEntries = Object.entries(tasks).map(([name, task]) => [
    name,
    async (payload, { job }) => {
      await task(newContext(), payload, job);
    },
  ]);
  const runnerOptions = {
    pgPool: db,
    logger: queueLogger(log),
    noHandleSignals: true,
    taskList: Object.fromEntries(taskEntries),
    // Without batching, a failure to record a job's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    ...options,
  };
  return superviseRunner(() => run(runnerOptions), log);
};

/** Runs `tasks` and `sweeps` on shared workers, and each of `deliveryTasks` on workers of its own. */
export const startWorker = async ({ tasks, deliveryTasks, sweeps }, newContext) => {
  const sweep = (context) => runSweeps(sweeps, context);
  const runners = await Promise.all([
    startRunner({ ...tasks, sweep }, newContext, { concurrency: 4, crontab: "* * * * * sweep ?max=1&priority=-10" }),
    ...Object.entries(deliveryTasks).map(([name, task]) =>
      startRunner({ [name]: task }, newContext, { concurrency: 2, parsedCronItems: [] }),
    ),
  ]);
  return { stop: () => Promise.all(runners.map((runner) => runner.stop())) };
};
