import { invalid, Problem } from "../http/problem.js";
import { viewerOf } from "../showcase/visibility.js";
import { lockPostPhoto } from "./lookQueries.js";

/** Returns `{postId, lookMediaId}` for a new appointment. `postId` must be a post of `businessId` visible to the user. */
export const resolveLook = async (context, { businessId, postId, photoIndex }) => {
  if (!postId) return {};
  const photo = await lockPostPhoto(context.db, { ...viewerOf(context), businessId, postId, photoIndex });
  if (!photo) throw new Problem("look_unavailable");
  if (!photo.mediaId) throw invalid({ photoIndex: "invalid" });
  return { postId, lookMediaId: photo.mediaId };
};
