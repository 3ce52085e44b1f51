import { nearbySearch } from "@citrine/core/schemas/businesses";

import { get } from "../http/route.js";
import { readOpening } from "./readOpening.js";
import { searchNearby } from "./searchNearby.js";

export const discoverRoutes = [
  get("/businesses", { query: nearbySearch }, (context, { query }) => searchNearby(context, query)),
  get("/businesses/:businessId/opening", {}, (context, { params }) => readOpening(context, params.businessId)),
];
