import { OWNER, row } from "../row.js";

export const rows = [row("GET /businesses/:businessId/insights", OWNER)];
