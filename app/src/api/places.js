import { api } from "./api";
import { get } from "./http";

const providesTags = ["Reference"];

export const { usePlacesQuery, usePlaceAtQuery, useLazyPlaceAtQuery, useCountriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query({ query: (search) => get("/places", search), providesTags }),
    /** `{locality, country, timezone, currency}` at a point. */
    placeAt: build.query({ query: (point) => get("/places/at", point) }),
    countries: build.query({ query: (locale) => get("/countries", { locale }), providesTags }),
  }),
});
