import { toMs } from "@citrine/core/time";
import { useEffect } from "react";

import { useNow } from "./useNow";

/** Fetches a query again once an instant in its answer has passed. */
export const useRefetchAfter = ({ refetch }, instant) => {
  const now = useNow();
  const passed = instant && toMs(instant) < now ? instant : null;
  useEffect(() => {
    if (passed) refetch();
  }, [passed, refetch]);
};
