import { lastCodeSentTo } from "@citrine/dev/kit/people.js";

/** Requests a code for `identifier` as `person` and submits it. Returns the second response. */
export const changeContact = async (server, person, identifier) => {
  await person.post("/me/contact/request-code", { identifier });
  return person.attempt.post("/me/contact/verify", { identifier, code: lastCodeSentTo(server, identifier) });
};
