import { api, OFFLINE_RETENTION_SECONDS, paged } from "./api";
import { get, post } from "./http";

export const { useAgendaQuery, useAgendaWeekQuery, useRequestsInfiniteQuery, useBookManuallyMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      agenda: build.query({
        query: ({ businessId, date }) => get(`/businesses/${businessId}/agenda`, { date }),
        providesTags: ["Appointments", "Team"],
        keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
      }),
      agendaWeek: build.query({
        query: ({ businessId, ...search }) => get(`/businesses/${businessId}/agenda/week`, search),
        providesTags: ["Appointments", "Team"],
      }),
      requests: build.infiniteQuery({
        ...paged((businessId) => get(`/businesses/${businessId}/requests`)),
        providesTags: ["Appointments"],
      }),
      bookManually: build.mutation({
        query: ({ businessId, ...booking }) => post(`/businesses/${businessId}/appointments`, booking),
        invalidatesTags: ["Appointments", "Slots"],
      }),
    }),
  });
