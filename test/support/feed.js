import { signUp } from "@citrine/dev/kit/people.js";

import { tab } from "./locators.js";

/** Signs up a client who follows each of `salons`. */
export const createFollower = async (server, ...salons) => {
  const client = await signUp(server);
  for (const { path } of salons) await client.put(`${path}/follow`);
  return client;
};

export const openFeed = async (openPhone, client, tabName = "Feed") => {
  const page = await openPhone(client);
  // Anchored, because the French name "Fil" is a substring of "Profil".
  await tab(page, new RegExp(`^${tabName}`)).click();
  return page;
};
