import { transact } from "../db/transact.js";
import { enqueue } from "../jobs/enqueue.js";
import { notify } from "../notices/notify.js";
import { findListeners, holdShownPost } from "./queries.js";

const FOLLOWERS_PER_JOB = 1000;

/** Tells some followers of a post and queues the rest, so that a large audience holds up no other job. */
export const announcePost = (outer, { postId, lastFollow, after = 0 }) =>
  transact(outer, async (context) => {
    const post = await holdShownPost(context.db, { postId });
    if (!post) return;

    const follows = await findListeners(context.db, { ...post, after, lastFollow, most: FOLLOWERS_PER_JOB });
    const userIds = follows.map(({ followerId }) => followerId);
    await notify(context, "new_post", { userIds, businessId: post.businessId, postId });
    if (follows.length === FOLLOWERS_PER_JOB) {
      await enqueue(context, "announcePost", { postId, lastFollow, after: follows.at(-1).seq });
    }
  });
