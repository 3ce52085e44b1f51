import { TUESDAY } from "@citrine/dev/kit/salon.js";

import { OWNER, row, TEAM } from "../row.js";

export const rows = [
  row("GET /businesses/:businessId/agenda", TEAM, { query: { date: TUESDAY } }),
  row("GET /businesses/:businessId/agenda/week", TEAM, ({ ids }) => ({
    query: { date: TUESDAY, staffId: ids.staffId },
  })),
  row("GET /businesses/:businessId/requests", OWNER),
];
