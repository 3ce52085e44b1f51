import { buildSeriesRequest } from "@citrine/dev/kit/series.js";

import { OWNER, row } from "../row.js";

const RECURRENCE = { intervalWeeks: 1, visitCount: 2 };

export const rows = [
  row("GET /businesses/:businessId/series/preview", OWNER, ({ salon }) => ({
    query: buildSeriesRequest(salon, "11:00"),
  })),
  row("POST /businesses/:businessId/series", OWNER, ({ salon }) => ({ body: buildSeriesRequest(salon, "11:00") })),
  row("GET /appointments/:appointmentId/series/preview", OWNER, { query: RECURRENCE }),
  row("POST /appointments/:appointmentId/series", OWNER, { body: RECURRENCE }),
  row("POST /appointments/:appointmentId/series/cancel", OWNER),
];
