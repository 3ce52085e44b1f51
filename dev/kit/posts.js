import { uploadPicture } from "./pictures.js";

/** Publishes a post, or with `kind: "story"` a story, as the salon's owner. Unless given, its photo is a plain one. */
export const publish = async ({ owner, path }, details = {}) =>
  owner.post(`${path}/posts`, {
    kind: "post",
    mediaUrls: details.mediaUrls ?? [await uploadPicture(owner)],
    ...details,
  });
