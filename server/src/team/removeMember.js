import { Problem } from "../http/problem.js";
import { WORK_KINDS } from "../notices/sideParameters.js";
import { teamChanged } from "../realtime/events.js";
import { loadOwnMember } from "./access.js";
import { findComingBookings } from "./coverQueries.js";
import { deleteWorkCopies, lockLiveAppointments, markRemoved } from "./queries.js";

/** Their past visits stay under their name, and their coming ones stay booked, as `affected`. */
export const removeMember = async (context, staffId) => {
  const { db, now, user, publish } = context;
  const { businessId, userId } = await loadOwnMember(context, staffId, { lock: true });
  if (userId === user.id) throw new Problem("owner_stays");

  await markRemoved(db, { businessId, staffId, now });
  if (userId) {
    // A cancellation that is under way would otherwise leave them a notice after the clear-out.
    await lockLiveAppointments(db, { staffId });
    await deleteWorkCopies(db, { userId, businessId, staffId, workKinds: WORK_KINDS });
  }
  publish(teamChanged([user.id, userId], businessId));
  return { affected: await findComingBookings(db, { staffIds: [staffId], now }) };
};
