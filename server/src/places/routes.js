import { placeSearch, pointQuery } from "@citrine/core/schemas/places";

import { get } from "../http/route.js";
import { describePoint } from "./describePoint.js";
import { searchPlaces } from "./searchPlaces.js";

export const placeRoutes = [
  get("/places", { query: placeSearch }, (context, { query }) => searchPlaces(context, query)),
  get("/places/at", { query: pointQuery }, (context, { query }) => describePoint(context, query)),
];
