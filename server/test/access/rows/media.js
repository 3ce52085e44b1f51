import { fileForm } from "@citrine/dev/kit/caller.js";
import { jpegBytes, uploadPicture } from "@citrine/dev/kit/pictures.js";

import { EVERYONE, row, SIGNED_IN } from "../row.js";

const pictureAt = (url) => ({ mediaId: /([^/]+)\.jpg$/.exec(url)[1] });

export const rows = [
  row("POST /media", SIGNED_IN, async () => ({ body: fileForm(await jpegBytes()) })),
  row("GET /media/:mediaId.jpg", ["client"], async ({ client }) => pictureAt(await uploadPicture(client))),
  row("GET /media/:mediaId.jpg", SIGNED_IN, async ({ member }) =>
    pictureAt((await member.patch("/me", { avatarUrl: await uploadPicture(member) })).avatarUrl),
  ),
  row("GET /media/:mediaId.jpg", EVERYONE, async ({ owner, salon }) =>
    pictureAt((await owner.patch(salon.path, { pictureUrl: await uploadPicture(owner) })).pictureUrl),
  ),
];
