import { SECOND } from "@citrine/core/time";
import { useEffect, useState } from "react";

/** `[secondsLeft, restart]`. It reads the clock, since timers stop while the user is away in their mail app. */
export const useCountdown = (seconds) => {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [tickedAt, setTickedAt] = useState(startedAt);
  const elapsed = Math.floor(Math.max(tickedAt - startedAt, 0) / SECOND);
  const isRunning = elapsed < seconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const ticker = setInterval(() => setTickedAt(Date.now()), SECOND / 2);
    return () => clearInterval(ticker);
  }, [isRunning]);

  return [isRunning ? seconds - elapsed : 0, () => setStartedAt(Date.now())];
};
