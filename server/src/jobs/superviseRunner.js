const RESTART_DELAY_MS = 1000;

/**
 * Starts a graphile-worker runner with `startRunner()`, and restarts it whenever it exits before `stop` is called.
 * A runner exits when it cannot record the result of a job, as happens during a database outage.
 */
export const superviseRunner = async (startRunner, log) => {
  let runner = null;
  let restartTimer = null;
  let pendingRestart = null;
  let isStopped = false;

  const startAndWatch = async () => {
    runner = await startRunner();
    runner.promise.then(scheduleRestart, scheduleRestart);
  };

  const scheduleRestart = (error) => {
    if (isStopped) return;
    log.warn({ err: error }, "job runner exited, restarting");
    restartTimer = setTimeout(() => {
      pendingRestart = startAndWatch().catch(scheduleRestart);
    }, RESTART_DELAY_MS);
  };

  await startAndWatch();
  return {
    stop: async () => {
      isStopped = true;
      clearTimeout(restartTimer);
      await pendingRestart;
      // `stop` rejects if the runner has already exited.
      await Promise.allSettled([runner.stop(), runner.promise]);
    },
  };
};
