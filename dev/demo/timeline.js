import { toMs } from "@citrine/core/time";

/** Plays things that happened before `now`, in order, each with the server's clock stopped at its instant. */
export const createTimeline = (clock, now) => {
  const events = [];
  return {
    now,
    at: (instant, happen) => toMs(instant) <= now && events.push({ instant: toMs(instant), happen }),
    play: async () => {
      while (events.length > 0) {
        const { instant, happen } = events.sort((one, other) => one.instant - other.instant).shift();
        clock.set(instant);
        await happen();
      }
    },
  };
};
