import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";

import { OWNER, row, SIGNED_IN, TEAM } from "../row.js";

const aPost = async ({ salon }) => ({ postId: (await publish(salon)).id });

const aPrivatePost = async (scene) => {
  await scene.client.put(`${scene.salon.path}/follow`);
  await scene.owner.patch(scene.salon.path, { isPrivate: true });
  return aPost(scene);
};

export const rows = [
  row("GET /feed", SIGNED_IN),
  row("GET /stories", SIGNED_IN),
  row("GET /businesses/:businessId/posts", SIGNED_IN),
  row("POST /businesses/:businessId/posts", OWNER, async ({ owner }) => ({
    body: { mediaUrls: [await uploadPicture(owner)] },
  })),
  row("GET /posts/:postId", SIGNED_IN, aPost),
  row("GET /posts/:postId", ["client", ...TEAM], aPrivatePost, { alone: true }),
  row("PUT /posts/:postId/seen", ["client", ...TEAM], aPrivatePost),
  row("DELETE /posts/:postId", OWNER, aPost),
];
