import { DAY, later } from "@citrine/core/time";

import { invalid } from "../http/problem.js";
import { enqueue } from "../jobs/enqueue.js";
import { ownUploads } from "../media/urls.js";
import { findLastFollow, findWork, insertPost } from "./queries.js";
import { readPost } from "./readPosts.js";

const requireOwnWork = async ({ db }, businessId, { serviceId, staffId }) => {
  if (!serviceId && !staffId) return;
  const { hasService, hasMember } = await findWork(db, { businessId, serviceId, staffId });
  if (!hasService) throw invalid({ serviceId: serviceId ? "invalid" : "required" });
  if (staffId && !hasMember) throw invalid({ staffId: "invalid" });
};

export const publishPost = async (context, businessId, { mediaUrls, ...details }) => {
  const { db, now } = context;
  await requireOwnWork(context, businessId, details);
  const photos = await ownUploads(context, mediaUrls, "mediaUrls");

  const { postId } = await insertPost(db, {
    ...details,
    businessId,
    mediaIds: photos.map(({ id }) => id),
    aspectRatio: photos[0].width / photos[0].height,
    expiresAt: details.kind === "story" ? later(now, DAY) : null,
    now,
  });

  // Someone who follows after this moment is not told of it.
  const lastFollow = details.kind === "post" && (await findLastFollow(db, { businessId }));
  if (lastFollow) await enqueue(context, "announcePost", { postId, lastFollow: lastFollow.seq });
  return readPost(context, postId);
};
