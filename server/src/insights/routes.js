import { insightsSearch } from "@citrine/core/schemas/insights";

import { get } from "../http/route.js";
import { readInsights } from "./readInsights.js";

export const insightRoutes = [
  get("/businesses/:businessId/insights", { access: "owner", query: insightsSearch }, (context, { params, query }) =>
    readInsights(context, params.businessId, query),
  ),
];
