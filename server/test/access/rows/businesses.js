import { MADRID } from "@citrine/dev/kit/people.js";

import { OWNER, row, SIGNED_IN } from "../row.js";

export const rows = [
  row("POST /businesses", SIGNED_IN, {
    body: {
      name: "Sol",
      category: "nails",
      address: "Calle Mayor 1",
      country: "ES",
      phone: "910000001",
      point: MADRID,
    },
  }),
  row("GET /businesses/:businessId", SIGNED_IN),
  row("PATCH /businesses/:businessId", OWNER, { body: { name: "Luna" } }),
];
