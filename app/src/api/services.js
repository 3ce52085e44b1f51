import { api } from "./api";
import { get, patch, post } from "./http";

const invalidatesTags = ["Services", "Team", "Slots"];

export const { useServicesQuery, useAddServiceMutation, useChangeServiceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    services: build.query({
      query: (businessId) => get(`/businesses/${businessId}/services`),
      providesTags: ["Services"],
    }),
    addService: build.mutation({
      query: ({ businessId, ...service }) => post(`/businesses/${businessId}/services`, service),
      invalidatesTags,
    }),
    changeService: build.mutation({
      query: ({ serviceId, ...changes }) => patch(`/services/${serviceId}`, changes),
      invalidatesTags,
    }),
  }),
});
