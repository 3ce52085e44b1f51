import { found, Problem } from "../http/problem.js";
import { viewerOf } from "../showcase/visibility.js";
import { fileName } from "./files.js";
import { findVisibleMedia } from "./queries.js";

export const readImage = async (context, mediaId, size) => {
  const { db, mediaStore, user } = context;
  const media = await findVisibleMedia(db, { mediaId, ...viewerOf(context) });
  if (!media && !user) throw new Problem("signed_out");
  return mediaStore.read(fileName(found(media).id, size)).catch((cause) => {
    throw new Problem("unavailable", { cause });
  });
};
