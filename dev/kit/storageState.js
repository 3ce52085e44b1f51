import { keysOfPhone } from "../app/phoneKeys.js";

// A notification banner would cover the header's buttons.
const DEFAULT_HANDSET = { doNotDisturb: true };

/** Playwright's `storageState` for a phone that is signed in as `person`, or signed out when there is none. */
export const createStorageState = async (server, person, handset) => {
  const keys = keysOfPhone();
  const session = person && {
    [keys.token]: person.token,
    [keys.stored("session")]: JSON.stringify({ user: await person.get("/me") }),
  };
  const values = { [keys.handset]: JSON.stringify({ ...DEFAULT_HANDSET, ...handset }), ...session };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
};
