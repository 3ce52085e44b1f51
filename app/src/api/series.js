import { api } from "./api";
import { get, post } from "./http";

const invalidatesTags = ["Appointments", "Slots"];

// A series starts from an existing appointment (`appointmentId`) or from a new booking (`businessId`).
const getSeriesPath = (appointmentId, businessId) =>
  appointmentId ? `/appointments/${appointmentId}/series` : `/businesses/${businessId}/series`;

export const { useSeriesPreviewQuery, useBookSeriesMutation, useCancelWithFollowingMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    seriesPreview: build.query({
      query: ({ appointmentId, businessId, extraServiceIds, ...search }) =>
        get(`${getSeriesPath(appointmentId, businessId)}/preview`, {
          ...search,
          extraServiceIds: extraServiceIds?.join(),
        }),
      providesTags: ["Appointments", "Team"],
    }),
    bookSeries: build.mutation({
      query: ({ appointmentId, businessId, ...series }) => post(getSeriesPath(appointmentId, businessId), series),
      invalidatesTags,
    }),
    cancelWithFollowing: build.mutation({
      query: (appointmentId) => post(`${getSeriesPath(appointmentId)}/cancel`),
      invalidatesTags,
    }),
  }),
});
