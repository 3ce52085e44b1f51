import { OWNER, row, SIGNED_IN } from "../row.js";

export const rows = [
  row("GET /businesses/:businessId/services", SIGNED_IN),
  row("POST /businesses/:businessId/services", OWNER, { body: { name: "Colour", durationMin: 90, price: "48" } }),
  row("PATCH /services/:serviceId", OWNER, { body: { price: "30" } }),
];
