import { api, paged } from "./api";
import { del, get, put } from "./http";

const providesTags = ["Follows"];
// The business carries the follower and request counts, and a client record says whether it is blocked.
const invalidatesTags = ["Follows", "Business", "Clients", "Notices"];

const getFollowerPath = ({ businessId, userId }) => `/businesses/${businessId}/followers/${userId}`;
const getBlockPath = ({ businessId, userId }) => `/businesses/${businessId}/blocks/${userId}`;

export const {
  useFollowersInfiniteQuery,
  useApproveFollowerMutation,
  useRemoveFollowerMutation,
  useBlockedUsersInfiniteQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    followers: build.infiniteQuery({
      ...paged(({ businessId, status }) => get(`/businesses/${businessId}/followers`, { status })),
      providesTags,
    }),
    approveFollower: build.mutation({ query: (ids) => put(getFollowerPath(ids)), invalidatesTags }),
    removeFollower: build.mutation({ query: (ids) => del(getFollowerPath(ids)), invalidatesTags }),

    blockedUsers: build.infiniteQuery({
      ...paged((businessId) => get(`/businesses/${businessId}/blocks`)),
      providesTags,
    }),
    blockUser: build.mutation({ query: (ids) => put(getBlockPath(ids)), invalidatesTags }),
    unblockUser: build.mutation({ query: (ids) => del(getBlockPath(ids)), invalidatesTags }),
  }),
});
