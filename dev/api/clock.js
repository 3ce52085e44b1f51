/** A clock that follows real time until it is stopped at an instant. */
export const createClock = (stoppedAt = null) => ({
  now: () => new Date(stoppedAt ?? Date.now()),
  isStopped: () => stoppedAt !== null,
  set: (instant) => {
    stoppedAt = instant;
  },
});
