import { found, Problem } from "../http/problem.js";
import { fileName } from "./files.js";
import { findVisibleMedia } from "./queries.js";

export const readImage = async ({ db, mediaStore, user }, mediaId, size) => {
  const media = await findVisibleMedia(db, { mediaId, viewerId: user?.id });
  if (!media && !user) throw new Problem("signed_out");
  return mediaStore.read(fileName(found(media).id, size)).catch((cause) => {
    throw new Problem("unavailable", { cause });
  });
};
