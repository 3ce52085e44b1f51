import { dateRange } from "@citrine/core/schemas/exports";

import { get } from "../http/route.js";
import { exportClients } from "./exportClients.js";
import { exportRange } from "./exportRange.js";
import { APPOINTMENTS_TABLE, CASH_TABLE } from "./tables.js";

const rangeOptions = { access: "owner", query: dateRange };

export const exportRoutes = [
  get("/businesses/:businessId/clients.csv", { access: "owner" }, (context, { params }) =>
    exportClients(context, params.businessId),
  ),
  get("/businesses/:businessId/appointments.csv", rangeOptions, (context, { params, query }) =>
    exportRange(context, params.businessId, APPOINTMENTS_TABLE, query),
  ),
  get("/businesses/:businessId/cash.csv", rangeOptions, (context, { params, query }) =>
    exportRange(context, params.businessId, CASH_TABLE, query),
  ),
];
