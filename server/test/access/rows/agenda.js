import { TUESDAY } from "@citrine/dev/kit/salon.js";

import { row, TEAM } from "../row.js";

export const rows = [row("GET /businesses/:businessId/agenda", TEAM, { query: { date: TUESDAY } })];
