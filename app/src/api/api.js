import { LIMITS } from "@citrine/core/limits";
import { createApi } from "@reduxjs/toolkit/query/react";

import { sendRequest } from "./http";

/** A query provides the tags that it depends on; a change or an event invalidates them. */
export const TAGS = [
  "Appointments",
  "Business",
  "Cash",
  "Clients",
  "Follows",
  "Me",
  "Notices",
  "Posts",
  // What never changes while the app runs, but must load again if it failed offline.
  "Reference",
  "Services",
  "Slots",
  "Team",
  "Waitlist",
];

/** Each resource's file adds its endpoints to this. What is cached shows at once, and is refreshed behind it. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** `keepUnusedDataFor` for the queries that must stay readable offline after their screen has closed. */
export const OFFLINE_RETENTION_SECONDS = 24 * 60 * 60;

/** The options of an infinite query over `{items, nextCursor}` pages, from the request for its first page. */
export const paged = (firstPage, laterPageParams) => ({
  infiniteQueryOptions: { initialPageParam: "", getNextPageParam: ({ nextCursor }) => nextCursor },
  query: ({ queryArg, pageParam }) => {
    const request = firstPage(queryArg);
    const pageParams = pageParam ? { ...laterPageParams, cursor: pageParam } : {};
    return { ...request, params: { ...request.params, ...pageParams } };
  },
});

/**
 * `paged` for a list that can be scrolled to thousands of items. A refetch requests the loaded pages one after another,
 * and RTK Query defers every other invalidation until it ends, so the pages after the first are as large as possible.
 */
export const buildBulkPagedEndpoint = (firstPage) => paged(firstPage, { limit: LIMITS.largestPage });
