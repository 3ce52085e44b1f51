import { agendaSearch } from "@citrine/core/schemas/booking";

import { get } from "../http/route.js";
import { readAgenda } from "./readAgenda.js";

export const agendaRoutes = [
  get("/businesses/:businessId/agenda", { access: "team", query: agendaSearch }, (context, { params, query }) =>
    readAgenda(context, params.businessId, query),
  ),
];
