import { LIMITS } from "@citrine/core/limits";

import { api, buildBulkPagedEndpoint, OFFLINE_RETENTION_SECONDS } from "./api";
import { dispatchOnSuccess, evictPost, updateCachedItems } from "./cacheUpdates";
import { del, get, put } from "./http";

const providesTags = ["Posts"];

/** Stories are grouped by author and played oldest first, so every page is needed before any is displayed. */
const fetchAllPages = async (send, url, params) => {
  const items = [];
  let cursor;
  do {
    const { data, error } = await send(get(url, { ...params, limit: LIMITS.largestPage, cursor }));
    if (error) return { error };
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: { items } };
};

export const {
  useFeedInfiniteQuery,
  useStoriesQuery,
  useBusinessPostsInfiniteQuery,
  useBusinessStoriesQuery,
  usePostQuery,
  useDeletePostMutation,
  useMarkStorySeenMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery({
      ...buildBulkPagedEndpoint(() => get("/feed")),
      providesTags,
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
    stories: build.query({
      queryFn: (_arg, _api, _options, send) => fetchAllPages(send, "/stories"),
      providesTags,
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
    /** Each page has `locked: true` when the viewer may not see the showcase. */
    businessPosts: build.infiniteQuery({
      ...buildBulkPagedEndpoint((businessId) => get(`/businesses/${businessId}/posts`)),
      providesTags,
    }),
    businessStories: build.query({
      queryFn: (businessId, _api, _options, send) =>
        fetchAllPages(send, `/businesses/${businessId}/posts`, { kind: "story" }),
      providesTags,
    }),
    /** The data is null once the post has been evicted. */
    post: build.query({
      query: (postId) => get(`/posts/${postId}`),
      onQueryStarted: (postId, { dispatch, queryFulfilled }) =>
        queryFulfilled.catch(({ error }) => {
          if (error?.code === "not_found") dispatch(evictPost(postId));
        }),
      providesTags,
    }),
    deletePost: build.mutation({
      query: (postId) => del(`/posts/${postId}`),
      onQueryStarted: dispatchOnSuccess(evictPost),
      invalidatesTags: ["Posts"],
    }),
    markStorySeen: build.mutation({
      query: (postId) => put(`/posts/${postId}/seen`),
      onQueryStarted: (postId, { dispatch }) => {
        const markSeen = (stories) => stories.map((story) => (story.id === postId ? { ...story, seen: true } : story));
        dispatch(updateCachedItems(["stories", "businessStories"], markSeen));
      },
    }),
  }),
});
