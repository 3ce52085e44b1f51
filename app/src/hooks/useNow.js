import { dateIn } from "@citrine/core/time";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";

import { selectClock } from "../store/connection";
import { useI18n } from "./useI18n";

const TICK_MS = 15_000;

const subscribeToTicks = (onTick) => {
  const intervalId = setInterval(onTick, TICK_MS);
  return () => clearInterval(intervalId);
};

/** The server's time in milliseconds, so that a phone with a wrong clock still shows the right buttons. */
export const useNow = () => {
  const { offset, setAt } = useSelector(selectClock);
  const [tickedAt, setTickedAt] = useState(Date.now);
  useEffect(() => subscribeToTicks(() => setTickedAt(Date.now())), []);
  return Math.max(tickedAt, setAt) + offset;
};

/**
 * The result of `selector(now)`, which must be a primitive that changes rarely. Unlike `useNow`, it re-renders only on
 * the ticks that change that result.
 */
export const useTimeSelector = (selector) => {
  const { offset } = useSelector(selectClock);
  return useSyncExternalStore(subscribeToTicks, () => selector(Date.now() + offset));
};

export const useToday = (timezone) => useTimeSelector((now) => dateIn(timezone, now));

/** The age of `instant` in words, such as "5 minutes ago". */
export const useTimeAgo = (instant) => {
  const { format } = useI18n();
  return useTimeSelector((now) => format.ago(instant, now));
};
