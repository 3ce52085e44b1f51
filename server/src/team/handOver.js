import { whoCanCover } from "@citrine/core/cover";
import { toMs } from "@citrine/core/time";

import { presentAppointment } from "../booking/presentAppointment.js";
import { changeAppointment } from "../booking/saveAppointment.js";
import { Problem } from "../http/problem.js";
import { teamAround } from "./affectedBookings.js";
import { findAffected, lockAppointments } from "./coverQueries.js";
import { lockWholeTeam } from "./queries.js";

/**
 * Gives each affected booking, at its own time, to the named colleague or else to the first who can cover it.
 * Those that nobody can cover stay as they are, and so do those already dealt with, which makes a retry harmless.
 */
export const handOverBookings = async (context, businessId, { appointmentIds, staffId }) => {
  const { db, now } = context;
  // In the order that a move takes them.
  await lockAppointments(db, { businessId, appointmentIds });
  await lockWholeTeam(db, { businessId });

  const bookings = await findAffected(db, { businessId, appointmentIds, now, limit: appointmentIds.length });
  if (bookings.length === 0) throw new Problem("bad_transition");
  const candidates = (await teamAround(context, bookings)).filter(({ id }) => id === (staffId ?? id));

  const items = [];
  for (const booking of bookings) {
    const [colleague] = whoCanCover(booking, candidates);
    if (!colleague) continue;
    colleague.booked.push([toMs(booking.start), toMs(booking.blockedUntil)]);
    const handedOver = await changeAppointment(context, booking, "moved", { staffId: colleague.id });
    items.push(presentAppointment(context, handedOver));
  }
  if (items.length === 0) throw new Problem("nobody_free");
  return { items };
};
