import { api, paged } from "./api";
import { get, post } from "./http";

// A day names clients and counts unpaid visits.
const providesTags = ["Cash", "Appointments", "Clients"];
// Also after a refusal: the day may have been closed, or the visit paid, on another phone.
const invalidatesTags = ["Cash", "Appointments"];

export const {
  useCashDayQuery,
  usePastCashDaysInfiniteQuery,
  useAwaitingPaymentInfiniteQuery,
  useAddCashEntryMutation,
  useVoidCashEntryMutation,
  useCloseCashDayMutation,
  useReopenCashDayMutation,
  useWaiveChargeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    cashDay: build.query({
      query: ({ businessId, dayKey }) => get(`/businesses/${businessId}/cash/${dayKey}`),
      providesTags,
    }),
    pastCashDays: build.infiniteQuery({
      ...paged((businessId) => get(`/businesses/${businessId}/cash`)),
      providesTags: ["Cash"],
    }),
    awaitingPayment: build.infiniteQuery({
      ...paged((businessId) => get(`/businesses/${businessId}/awaiting-payment`)),
      providesTags,
    }),
    addCashEntry: build.mutation({
      query: ({ businessId, ...entry }) => post(`/businesses/${businessId}/cash-entries`, entry),
      invalidatesTags,
    }),
    voidCashEntry: build.mutation({
      query: ({ businessId, entryId, reason }) =>
        post(`/businesses/${businessId}/cash-entries/${entryId}/void`, { reason }),
      invalidatesTags,
    }),
    closeCashDay: build.mutation({
      query: ({ businessId, dayKey, ...drawer }) => post(`/businesses/${businessId}/cash/${dayKey}/close`, drawer),
      invalidatesTags: ["Cash"],
    }),
    reopenCashDay: build.mutation({
      query: ({ businessId, dayKey }) => post(`/businesses/${businessId}/cash/${dayKey}/reopen`),
      invalidatesTags: ["Cash"],
    }),
    waiveCharge: build.mutation({
      query: ({ businessId, appointmentId }) =>
        post(`/businesses/${businessId}/awaiting-payment/${appointmentId}/no-charge`),
      invalidatesTags,
    }),
  }),
});
