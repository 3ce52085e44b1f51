import { uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";

import { tab } from "./locators.js";

/** Signs up a client who follows each of `salons`. */
export const createFollower = async (server, ...salons) => {
  const client = await signUp(server);
  for (const { path } of salons) await client.put(`${path}/follow`);
  return client;
};

/** Publishes a post with one drawing for each of `seeds`. `postFields` are the other fields of its request body. */
export const publishDrawings = async (salon, seeds, postFields) =>
  publish(salon, {
    mediaUrls: await Promise.all(seeds.map((seed) => uploadDrawing(salon.owner, "hair", seed))),
    ...postFields,
  });

export const openFeed = async (openPhone, client) => {
  const page = await openPhone(client);
  await tab(page, "Feed").click();
  return page;
};
