import { toMs } from "@citrine/core/time";
import { useEffect } from "react";

import { useTimeSelector } from "./useNow";

/** Fetches a query again once an instant in its answer has passed. */
export const useRefetchAfter = ({ refetch }, instant) => {
  const passed = useTimeSelector((now) => (instant && toMs(instant) < now ? instant : null));
  useEffect(() => {
    if (passed) refetch();
  }, [passed, refetch]);
};
