import { api, OFFLINE_RETENTION_SECONDS, paged } from "./api";
import { get, post } from "./http";

const providesTags = ["Appointments"];
// Also after a refusal: a time that was just taken must leave the list.
const invalidatesTags = ["Appointments", "Slots"];

export const {
  useBookingsInfiniteQuery,
  useAppointmentQuery,
  useLazyAppointmentQuery,
  useBookMutation,
  useSetStatusMutation,
  useRescheduleMutation,
  useRateVisitMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: build.infiniteQuery({
      ...paged((when) => get("/appointments", { when })),
      providesTags,
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
    appointment: build.query({ query: (appointmentId) => get(`/appointments/${appointmentId}`), providesTags }),
    book: build.mutation({
      query: (booking) => post("/appointments", booking),
      // It may have been refused because the business changed what it offers.
      invalidatesTags: (_booking, error) => (error ? [...invalidatesTags, "Services", "Team"] : invalidatesTags),
    }),
    setStatus: build.mutation({
      query: ({ appointmentId, ...change }) => post(`/appointments/${appointmentId}/status`, change),
      invalidatesTags,
    }),
    reschedule: build.mutation({
      query: ({ appointmentId, ...move }) => post(`/appointments/${appointmentId}/reschedule`, move),
      invalidatesTags,
    }),
    rateVisit: build.mutation({
      query: ({ appointmentId, stars }) => post(`/appointments/${appointmentId}/rating`, { stars }),
      // The stars light up under the finger.
      onQueryStarted: ({ appointmentId, stars }, { dispatch, queryFulfilled }) => {
        const shown = dispatch(
          api.util.updateQueryData("appointment", appointmentId, (visit) => ({ ...visit, stars })),
        );
        queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ["Appointments", "Business"],
    }),
  }),
});
