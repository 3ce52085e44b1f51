import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Calls `attempt` until it resolves, and rethrows its error after `timeoutMs`. */
export const retryUntilResolved = async (attempt, { timeoutMs = 30_000 } = {}) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
