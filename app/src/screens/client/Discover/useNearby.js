import { LIMITS } from "@citrine/core/limits";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useMemo } from "react";

import { useNearbyInfiniteQuery } from "../../../api/discover";
import { useRefetchAfter, useRefreshOnFocus } from "../../../hooks";

/** The search's `query`, and its `businesses`, which stay those of the last search until the next has answered. */
export const useNearby = ({ point, radiusKm }, filters) => {
  const query = useNearbyInfiniteQuery(point ? { ...point, radiusKm, ...filters } : skipToken);
  const { isFetching, isError, isUninitialized, hasNextPage, fetchNextPage, refetch } = query;
  const pages = (isFetching ? query.data : query.currentData)?.pages;
  const businesses = useMemo(() => pages?.flatMap(({ items }) => items) ?? [], [pages]);

  // Where few are free a page is too short to scroll, so it can't be left to the list to ask for the next.
  const isShort = businesses.length < LIMITS.pageSize || pages.at(-1).items.length === 0;
  const needsMore = isShort && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, pages]);

  // Free times go by, and others book them.
  useRefetchAfter(query, businesses.flatMap(({ nextFreeAt }) => nextFreeAt ?? []).sort()[0]);
  useRefreshOnFocus(isUninitialized ? undefined : refetch);

  return { query, businesses };
};
