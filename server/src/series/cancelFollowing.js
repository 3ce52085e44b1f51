import { isLive } from "@citrine/core/appointments";

import { cancelAppointments } from "../booking/saveAppointment.js";
import { Problem } from "../http/problem.js";
import { loadAppointmentAsOwner } from "./access.js";
import { presentSeries } from "./presentSeries.js";
import { lockFollowingVisits } from "./queries.js";

/** Cancels an appointment and every confirmed visit of its series that starts after it. */
export const cancelWithFollowing = async (context, appointmentId) => {
  const appointment = await loadAppointmentAsOwner(context, appointmentId, { lock: true });
  if (!isLive(appointment)) throw new Problem("bad_transition");

  const visits = [appointment, ...(await lockFollowingVisits(context.db, { appointmentId }))];
  return presentSeries(context, await cancelAppointments(context, visits));
};
