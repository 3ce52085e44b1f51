import { Logger, run } from "graphile-worker";

export const queueLogger = (log) =>
  new Logger(() => (level, message) => log[level === "error" ? "error" : "debug"]({ err: message }, "job queue"));

/** Runs every sweep, even when an earlier one fails. */
export const runSweeps = async (sweeps, context) => {
  for (const sweep of sweeps) {
    await sweep(context).catch((error) => context.log.error({ err: error, sweep: sweep.name }, "sweep failed"));
  }
};

export const startWorker = ({ tasks, sweeps }, newContext) => {
  const { db, log } = newContext();
  const withSweep = { ...tasks, sweep: (context) => runSweeps(sweeps, context) };
  return run({
    pgPool: db,
    logger: queueLogger(log),
    concurrency: 4,
    noHandleSignals: true,
    crontab: "* * * * * sweep ?max=1&priority=-10",
    taskList: Object.fromEntries(
      Object.entries(withSweep).map(([name, task]) => [
        name,
        async (payload) => {
          await task(newContext(), payload);
        },
      ]),
    ),
  });
};
