import { found, Problem } from "../http/problem.js";
import { notify } from "../notices/notify.js";
import { followChanged } from "../realtime/events.js";
import { deleteFollow, deleteRequestNotices, findBlock, findFollow, insertFollow, lockFollowed } from "./queries.js";

export const refuseBlocked = async ({ db, user }, businessId) => {
  if (await findBlock(db, { userId: user.id, businessId })) throw new Problem("blocked");
};

export const followBusiness = async (context, businessId) => {
  const { db, now, user } = context;
  const business = await lockFollowed(db, { businessId });
  found(business?.listed);
  await refuseBlocked(context, businessId);

  const pair = { userId: user.id, businessId };
  const existing = await findFollow(db, pair);
  if (existing) return existing;

  // Team members need approval too, because a follow outlasts their membership.
  const needsApproval = business.isPrivate && user.id !== business.ownerId;
  if (needsApproval) {
    await notify(context, "follow_request", { userIds: [business.ownerId], businessId, personId: user.id });
  }
  context.publish(followChanged([user.id, business.ownerId], businessId));
  return insertFollow(db, { ...pair, status: needsApproval ? "pending" : "active", now });
};

/** Ends a follow or a request, from either side. */
export const endFollow = async ({ db, publish }, businessId, userId) => {
  const { ownerId } = found(await lockFollowed(db, { businessId }));
  const ended = await deleteFollow(db, { businessId, userId });
  if (ended?.status === "pending") await deleteRequestNotices(db, { businessId, userId, ownerId });
  if (ended) publish(followChanged([userId, ownerId], businessId));
};
