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
export const paged = (firstPage) => ({
  infiniteQueryOptions: { initialPageParam: "", getNextPageParam: ({ nextCursor }) => nextCursor },
  query: ({ queryArg, pageParam }) => {
    const request = firstPage(queryArg);
    return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
  },
});
