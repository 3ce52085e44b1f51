import { signUp } from "@citrine/dev/kit/people.js";

import { tab } from "./locators.js";

/** Signs up a client who follows each of `salons`. */
export const createFollower = async (server, ...salons) => {
  const client = await signUp(server);
  for (const { path } of salons) await client.put(`${path}/follow`);
  return client;
};

export const openFeed = async (openPhone, client) => {
  const page = await openPhone(client);
  await tab(page, "Feed").click();
  return page;
};
