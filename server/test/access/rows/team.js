import { OWNER, row, SIGNED_IN } from "../row.js";

export const rows = [
  row("GET /businesses/:businessId/staff", SIGNED_IN),
  row("POST /businesses/:businessId/staff", OWNER, { body: { name: "Noa" } }),
  row("PATCH /staff/:staffId", OWNER, { body: { name: "Marcos" } }),
];
