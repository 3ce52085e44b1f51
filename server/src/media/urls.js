import { id } from "@citrine/core/schemas/fields";

import { invalid } from "../http/problem.js";
import { findOwnMedia } from "./queries.js";

export const mediaUrl = ({ settings }, mediaId) => (mediaId ? `${settings.PUBLIC_URL}/media/${mediaId}.jpg` : null);

const idInUrl = (url) => id.safeParse(/\/media\/([^/]+)\.jpg$/.exec(url)?.[1]).data;

/** The user's own uploads at these addresses, in order. Any other address is an error on `field`. */
export const ownUploads = async ({ db, user }, urls, field) => {
  const ids = urls.map(idInUrl);
  const owned = await findOwnMedia(db, { ids, userId: user.id });
  const uploads = ids.map((mediaId) => owned.find((upload) => upload.id === mediaId));
  if (uploads.includes(undefined)) throw invalid({ [field]: "not_your_upload" });
  return uploads;
};

/** A picture's id after a change of `{field: url}`: kept if the field is absent, removed if it is empty. */
export const pictureIdAfter = async (context, currentId, change) => {
  const [[field, url]] = Object.entries(change);
  if (url === undefined) return currentId;
  return url ? (await ownUploads(context, [url], field))[0].id : null;
};
