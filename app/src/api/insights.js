import { api } from "./api";
import { get } from "./http";

export const { useInsightsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    insights: build.query({
      query: ({ businessId, ...search }) => get(`/businesses/${businessId}/insights`, search),
      providesTags: ["Appointments", "Cash", "Posts"],
    }),
  }),
});
