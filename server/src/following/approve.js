import { found } from "../http/problem.js";
import { notify } from "../notices/notify.js";
import { followChanged } from "../realtime/events.js";
import { acceptEveryRequest, acceptRequest, findFollow, lockFollowed } from "./queries.js";

const welcome = async (context, businessId, accepted) => {
  const userIds = accepted.map(({ followerId }) => followerId);
  await notify(context, "follow_accepted", { userIds, businessId });
  userIds.forEach((userId) => context.publish(followChanged([userId], businessId)));
};

export const approveFollower = async (context, businessId, userId) => {
  const { db } = context;
  await lockFollowed(db, { businessId });
  await welcome(context, businessId, await acceptRequest(db, { businessId, userId }));
  return found(await findFollow(db, { businessId, userId }));
};

/** For a business that has gone public. Its row must be locked. */
export const approveEveryone = async (context, businessId) =>
  welcome(context, businessId, await acceptEveryRequest(context.db, { businessId }));
