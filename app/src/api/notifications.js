import { api, buildBulkPagedEndpoint } from "./api";
import { get, post } from "./http";

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notices: build.infiniteQuery({
      ...buildBulkPagedEndpoint((sideId) => get("/notifications", { sideId })),
      providesTags: ["Notices"],
    }),
    unreadNotices: build.query({ query: () => get("/notifications/unread"), providesTags: ["Notices"] }),
    // "Notices" is also invalidated by a change of language or of the reminders toggle.
    reminders: build.query({ query: () => get("/me/reminders"), providesTags: ["Appointments", "Notices"] }),
    markNoticeRead: build.mutation({
      query: (noticeId) => post(`/notifications/${noticeId}/read`),
      invalidatesTags: ["Notices"],
    }),
    markNoticesRead: build.mutation({
      query: (selection) => post("/notifications/read", selection),
      invalidatesTags: ["Notices"],
    }),
  }),
});

export const { useNoticesInfiniteQuery, useUnreadNoticesQuery, useRemindersQuery, useMarkNoticesReadMutation } =
  notificationsApi;
