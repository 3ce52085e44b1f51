import { api } from "./api";
import { get, patch, post } from "./http";

export const { useBusinessQuery, useOpenBusinessMutation, useChangeBusinessMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    business: build.query({ query: (businessId) => get(`/businesses/${businessId}`), providesTags: ["Business"] }),
    openBusiness: build.mutation({ query: (details) => post("/businesses", details), invalidatesTags: ["Me"] }),
    changeBusiness: build.mutation({
      query: ({ businessId, ...changes }) => patch(`/businesses/${businessId}`, changes),
      invalidatesTags: ["Business", "Me"],
    }),
  }),
});
