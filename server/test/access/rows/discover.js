import { MADRID } from "@citrine/dev/kit/people.js";

import { row, SIGNED_IN } from "../row.js";

export const rows = [
  row("GET /businesses", SIGNED_IN, { query: MADRID }),
  row("GET /businesses/:businessId/opening", SIGNED_IN),
];
