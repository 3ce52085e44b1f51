import { OWNER, row } from "../row.js";

const query = { from: "2027-06-01", to: "2027-06-30" };

export const rows = [
  row("GET /businesses/:businessId/clients.csv", OWNER),
  row("GET /businesses/:businessId/appointments.csv", OWNER, { query }),
  row("GET /businesses/:businessId/cash.csv", OWNER, { query }),
];
