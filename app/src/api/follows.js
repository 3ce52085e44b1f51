import { api, paged } from "./api";
import { dispatchOnSuccess, evictPostsByAuthor } from "./cacheUpdates";
import { del, get, put } from "./http";

const providesTags = ["Follows"];
const invalidatesTags = ["Business", "Follows", "Posts"];

// A showcase grid is absent here: it stays readable on the profile of a muted or unfollowed public business.
const FEED_ENDPOINTS = ["feed", "stories"];

const patchBusiness = (businessId, changes) =>
  api.util.updateQueryData("business", businessId, (business) => business && { ...business, ...changes });

const applyFollow = (businessId, follow) => patchBusiness(businessId, { followStatus: follow.status });

const applyUnfollow =
  ({ businessId, isPrivate }) =>
  (dispatch) => {
    dispatch(patchBusiness(businessId, { followStatus: null }));
    dispatch(isPrivate ? evictPostsByAuthor(businessId) : evictPostsByAuthor(businessId, FEED_ENDPOINTS));
  };

const applyMute = (businessId) => (dispatch) => {
  dispatch(patchBusiness(businessId, { muted: true }));
  dispatch(evictPostsByAuthor(businessId, [...FEED_ENDPOINTS, "businessStories"]));
};

const applyUnmute = (businessId) => patchBusiness(businessId, { muted: false });

export const {
  useFollowedBusinessesInfiniteQuery,
  useMutedBusinessesInfiniteQuery,
  useFollowBusinessMutation,
  useUnfollowBusinessMutation,
  useMuteBusinessMutation,
  useUnmuteBusinessMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    followedBusinesses: build.infiniteQuery({ ...paged(() => get("/me/follows")), providesTags }),
    mutedBusinesses: build.infiniteQuery({ ...paged(() => get("/me/mutes")), providesTags }),
    followBusiness: build.mutation({
      query: (businessId) => put(`/businesses/${businessId}/follow`),
      onQueryStarted: dispatchOnSuccess(applyFollow),
      invalidatesTags,
    }),
    unfollowBusiness: build.mutation({
      query: ({ businessId }) => del(`/businesses/${businessId}/follow`),
      onQueryStarted: dispatchOnSuccess(applyUnfollow),
      invalidatesTags,
    }),
    muteBusiness: build.mutation({
      query: (businessId) => put(`/businesses/${businessId}/mute`),
      onQueryStarted: dispatchOnSuccess(applyMute),
      invalidatesTags,
    }),
    unmuteBusiness: build.mutation({
      query: (businessId) => del(`/businesses/${businessId}/mute`),
      onQueryStarted: dispatchOnSuccess(applyUnmute),
      invalidatesTags,
    }),
  }),
});
