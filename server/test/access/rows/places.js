import { MADRID } from "@citrine/dev/kit/people.js";

import { row, SIGNED_IN } from "../row.js";

export const rows = [
  row("GET /places", SIGNED_IN, { query: { q: "28004", country: "ES" } }),
  row("GET /places/at", SIGNED_IN, { query: MADRID }),
];
