import { agendaSearch, agendaWeekSearch } from "@citrine/core/schemas/booking";
import { page } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { get } from "../http/route.js";
import { listRequests } from "./listRequests.js";
import { readAgenda, readAgendaWeek } from "./readAgenda.js";

export const agendaRoutes = [
  get("/businesses/:businessId/agenda", { access: "team", query: agendaSearch }, (context, { params, query }) =>
    readAgenda(context, params.businessId, query),
  ),
  get(
    "/businesses/:businessId/agenda/week",
    { access: "team", query: agendaWeekSearch },
    (context, { params, query }) => readAgendaWeek(context, params.businessId, query),
  ),
  get("/businesses/:businessId/requests", { access: "owner", query: z.object(page) }, (context, { params, query }) =>
    listRequests(context, params.businessId, query),
  ),
];
