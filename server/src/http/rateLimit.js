import { RateLimiterMemory } from "rate-limiter-flexible";

import { Problem } from "./problem.js";

/** Gives `countRequest(who)`, which refuses once they have used up their minute. */
export const createRateLimit = (perMinute) => {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (who) =>
    limiter.consume(who).catch(({ msBeforeNext }) => {
      throw new Problem("too_often", {
        message: `The limit is ${perMinute} requests a minute.`,
        retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
      });
    });
};
