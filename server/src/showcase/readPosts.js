import { pageBySeq } from "../http/paging.js";
import { found } from "../http/problem.js";
import { presentPost } from "./presentPost.js";
import { findFollowedPosts, findShowcaseDoor, findVisiblePost, findVisiblePosts, saveStoryView } from "./queries.js";
import { viewerOf } from "./visibility.js";

export const loadVisiblePost = async (context, postId) =>
  found(await findVisiblePost(context.db, { ...viewerOf(context), postId }));

export const readPost = async (context, postId) => presentPost(context, await loadVisiblePost(context, postId));

const pageOfPosts = (context, find, search) =>
  pageBySeq(context.db, find, { ...viewerOf(context), ...search }, (row) => presentPost(context, row));

export const listFollowedPosts = (context, search) => pageOfPosts(context, findFollowedPosts, search);

/** `locked` tells a showcase that the viewer may not see from an empty one. */
export const listShowcase = async (context, businessId, search) => {
  const page = await pageOfPosts(context, findVisiblePosts, { businessId, ...search });
  if (page.items.length > 0) return { ...page, locked: false };
  const { isOpen } = found(await findShowcaseDoor(context.db, { ...viewerOf(context), businessId }));
  return { ...page, locked: !isOpen };
};

export const markStorySeen = async (context, postId) => {
  const { businessId, kind, seq } = await loadVisiblePost(context, postId);
  if (kind === "story") await saveStoryView(context.db, { userId: context.user.id, businessId, seq });
};
