import { api } from "./api";
import { get } from "./http";

const providesTags = ["Slots"];

const search = (path, { extraServiceIds = [], ...params }) =>
  get(path, { ...params, extraServiceIds: extraServiceIds.join(",") });

// Both take `{businessId, serviceId, extraServiceIds?, staffId?, moving?}` and their dates.
export const { useAvailabilityQuery, useSlotsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    availability: build.query({
      query: ({ businessId, ...params }) => search(`/businesses/${businessId}/availability`, params),
      providesTags,
    }),
    slots: build.query({
      query: ({ businessId, staffId, ...params }) =>
        search(staffId ? `/staff/${staffId}/slots` : `/businesses/${businessId}/slots`, params),
      providesTags,
    }),
  }),
});
