import { roughly } from "../utils/roughly";
import { api, paged } from "./api";
import { get } from "./http";

const providesTags = ["Business", "Slots"];

export const { useNearbyInfiniteQuery, useOpeningQuery, usePositionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    nearby: build.infiniteQuery({ ...paged((search) => get("/businesses", search)), providesTags }),
    opening: build.query({ query: (businessId) => get(`/businesses/${businessId}/opening`), providesTags }),
    /** The device's point, or null. It never prompts. */
    position: build.query({
      queryFn: async (_nothing, { extra }) => {
        const { point } = await extra.gateways.location.locate();
        return { data: point ? roughly(point) : null };
      },
      // Renewed along with the account, as when the app comes back after a while.
      providesTags: ["Me"],
    }),
  }),
});
