import { lastCodeSentTo } from "@citrine/dev/kit/people.js";

import { newAddress } from "../../support/signInSteps.js";
import { row, SIGNED_IN } from "../row.js";

export const rows = [
  row("POST /auth/sign-out-others", SIGNED_IN),
  row("POST /me/contact/request-code", SIGNED_IN, () => ({ body: { identifier: newAddress() } })),
  row("POST /me/contact/verify", SIGNED_IN, async ({ server }, person) => {
    const identifier = newAddress();
    await person.post("/me/contact/request-code", { identifier });
    return { body: { identifier, code: lastCodeSentTo(server, identifier) } };
  }),
  row("GET /me/export", SIGNED_IN),
  row("GET /me/pictures.zip", SIGNED_IN),
  row("GET /me/deletion-preview", SIGNED_IN),
  row("DELETE /me", SIGNED_IN),
];
