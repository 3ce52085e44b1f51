import { row, TEAM } from "../row.js";

export const rows = [row("GET /businesses/:businessId/qr.png", TEAM)];
