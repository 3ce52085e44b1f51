import { clashesOf } from "@citrine/core/cover";

import { teamChanged } from "../realtime/events.js";
import { findComingBookings, findSchedules, saveClashes } from "./coverQueries.js";

const readSchedules = async (db, scope) => new Map((await findSchedules(db, scope)).map((row) => [row.id, row]));

/**
 * Runs a `change` to when one member works, or without a `staffId` the whole team, who must be locked. It gives the
 * change's reply with the bookings `affected`. Those stay booked, and stay on the owner's list until dealt with.
 */
export const changeSchedule = async ({ db, now, user, publish }, { businessId, staffId }, change) => {
  const scope = { businessId, staffId, now };
  const before = await readSchedules(db, scope);
  const reply = await change();
  const after = await readSchedules(db, scope);

  const staffIds = [...after.keys()];
  const affected = [];
  const clashes = [];
  for (const booking of await findComingBookings(db, { staffIds, now })) {
    const own = clashesOf(booking, { before: before.get(booking.staffId), after: after.get(booking.staffId) });
    clashes.push(...own.map((clash) => ({ ...booking, ...clash })));
    if (own.some(({ isNew }) => isNew)) affected.push(booking);
  }
  await saveClashes(db, { businessId, staffIds, clashes: JSON.stringify(clashes) });

  publish(teamChanged([user.id, ...[...after.values()].map(({ userId }) => userId)], businessId));
  return { ...reply, affected };
};
