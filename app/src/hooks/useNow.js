import { dateIn } from "@citrine/core/time";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { selectClock } from "../store/connection";

const TICK_MS = 15_000;

/** The server's time in milliseconds, so that a phone with a wrong clock still shows the right buttons. */
export const useNow = () => {
  const { offset, setAt } = useSelector(selectClock);
  const [tickedAt, setTickedAt] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setTickedAt(Date.now()), TICK_MS);
    return () => clearInterval(ticker);
  }, []);
  return Math.max(tickedAt, setAt) + offset;
};

export const useToday = (timezone) => dateIn(timezone, useNow());
