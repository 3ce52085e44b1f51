import { countriesQuery, placeSearch, pointQuery } from "@citrine/core/schemas/places";

import { get } from "../http/route.js";
import { listCountries } from "./countries.js";
import { describePoint } from "./describePoint.js";
import { searchPlaces } from "./searchPlaces.js";

export const placeRoutes = [
  get("/countries", { access: "public", query: countriesQuery }, (_context, { query }) => listCountries(query)),
  get("/places", { query: placeSearch }, (context, { query }) => searchPlaces(context, query)),
  get("/places/at", { query: pointQuery }, (context, { query }) => describePoint(context, query)),
];
