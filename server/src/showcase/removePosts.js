import { requireAccess } from "../businesses/access.js";
import { deletePost, deleteStoriesBefore } from "./queries.js";
import { loadVisiblePost } from "./readPosts.js";

export const removePost = async (context, postId) => {
  const { businessId } = await loadVisiblePost(context, postId);
  await requireAccess(context, businessId, "owner");
  await deletePost(context.db, { postId });
};

export const removeExpiredStories = ({ db, now }) => deleteStoriesBefore(db, { now });
