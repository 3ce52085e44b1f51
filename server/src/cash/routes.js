import { cashDayPath, cashPage, closing, newCashEntry, voiding } from "@citrine/core/schemas/cash";

import { get, post } from "../http/route.js";
import { listAwaitingPayment, waiveCharge } from "./awaitingPayment.js";
import { closeDay, reopenDay } from "./closeDay.js";
import { listPastDays, readDay } from "./readDays.js";
import { addEntry, voidEntry } from "./saveEntry.js";

const access = "owner";
const ofDay = { access, params: cashDayPath };
const paged = { access, query: cashPage };

export const cashRoutes = [
  get("/businesses/:businessId/cash", paged, (context, { params, query }) =>
    listPastDays(context, params.businessId, query),
  ),
  get("/businesses/:businessId/cash/:dayKey", ofDay, (context, { params }) => readDay(context, params)),
  post("/businesses/:businessId/cash/:dayKey/close", { ...ofDay, body: closing }, (context, { params, body }) =>
    closeDay(context, params, body),
  ),
  post("/businesses/:businessId/cash/:dayKey/reopen", ofDay, (context, { params }) => reopenDay(context, params)),

  post(
    "/businesses/:businessId/cash-entries",
    { access, body: newCashEntry, creates: true },
    (context, { params, body }) => addEntry(context, params.businessId, body),
  ),
  post("/businesses/:businessId/cash-entries/:entryId/void", { access, body: voiding }, (context, { params, body }) =>
    voidEntry(context, params, body),
  ),

  get("/businesses/:businessId/awaiting-payment", paged, (context, { params, query }) =>
    listAwaitingPayment(context, params.businessId, query),
  ),
  post("/businesses/:businessId/awaiting-payment/:appointmentId/no-charge", { access }, (context, { params }) =>
    waiveCharge(context, params),
  ),
];
