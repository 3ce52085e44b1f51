import { notify } from "../notices/notify.js";
import { teamChanged } from "../realtime/events.js";
import { findComingBookings } from "../team/coverQueries.js";
import { anonymiseMembers, deleteRepliesContaining, lockMemberships } from "./teamQueries.js";

/** Removes `userId` from every team, past ones included. Upcoming appointments stay, for the owner to reassign. */
export const anonymiseMember = async (context, userId) => {
  const { db, now, publish } = context;
  const memberships = await lockMemberships(db, { userId });
  if (memberships.length === 0) return;

  const staffIds = memberships.map(({ staffId }) => staffId);
  await anonymiseMembers(db, { staffIds, now });
  await deleteRepliesContaining(db, { ids: staffIds });

  for (const { staffId, businessId, ownerId } of memberships) {
    publish(teamChanged([ownerId], businessId));
    const [next] = await findComingBookings(db, { staffIds: [staffId], now });
    if (!next) continue;
    const subject = { businessId, staffId, appointmentId: next.id, facts: { start: next.start } };
    await notify(context, "team_member_deleted", { userIds: [ownerId], ...subject });
  }
};
