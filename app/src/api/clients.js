import { api, buildBulkPagedEndpoint, paged } from "./api";
import { del, get, patch, post } from "./http";

// A record's totals follow its appointments and their payments.
const providesTags = ["Clients", "Appointments", "Cash"];
// Its name shows on all of these.
const invalidatesTags = [...providesTags, "Notices"];

export const {
  useClientsInfiniteQuery,
  useClientQuery,
  useClientVisitsInfiniteQuery,
  useAddClientMutation,
  useChangeClientMutation,
  useMergeClientsMutation,
  useEraseClientMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    clients: build.infiniteQuery({
      ...buildBulkPagedEndpoint(({ businessId, ...search }) => get(`/businesses/${businessId}/clients`, search)),
      providesTags,
    }),
    client: build.query({ query: (clientRecordId) => get(`/clients/${clientRecordId}`), providesTags }),
    clientVisits: build.infiniteQuery({
      ...paged(({ clientRecordId, ...list }) => get(`/clients/${clientRecordId}/appointments`, list)),
      providesTags,
    }),
    addClient: build.mutation({
      query: ({ businessId, ...client }) => post(`/businesses/${businessId}/clients`, client),
      invalidatesTags: ["Clients"],
    }),
    changeClient: build.mutation({
      query: ({ clientRecordId, ...changes }) => patch(`/clients/${clientRecordId}`, changes),
      invalidatesTags,
    }),
    mergeClients: build.mutation({
      query: ({ clientRecordId, duplicateId }) => post(`/clients/${clientRecordId}/merge`, { duplicateId }),
      invalidatesTags,
    }),
    eraseClient: build.mutation({ query: (clientRecordId) => del(`/clients/${clientRecordId}`), invalidatesTags }),
  }),
});
