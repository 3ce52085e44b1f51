import { api, OFFLINE_RETENTION_SECONDS } from "./api";
import { del, get, post } from "./http";

export const { useWaitlistQuery, useJoinWaitlistMutation, useLeaveWaitlistMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    waitlist: build.query({
      query: () => get("/waitlist"),
      providesTags: ["Waitlist"],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
    joinWaitlist: build.mutation({
      query: ({ businessId, ...entry }) => post(`/businesses/${businessId}/waitlist`, entry),
      // A refusal can mean that the day has a free time again.
      invalidatesTags: (_entry, error) => (error ? ["Waitlist", "Slots"] : ["Waitlist"]),
    }),
    leaveWaitlist: build.mutation({ query: (entryId) => del(`/waitlist/${entryId}`), invalidatesTags: ["Waitlist"] }),
  }),
});
