import { canTransition, earlyEnd, lengthOf, partyMaySet } from "@citrine/core/appointments";
import { minutesBetween } from "@citrine/core/time";

import { Problem } from "../http/problem.js";
import { actingParty, loadAppointment, refuseLateClient } from "./access.js";
import { presentAppointment } from "./presentAppointment.js";
import { changeAppointment, timesOf } from "./saveAppointment.js";

const shortenedTimes = (appointment, status, now) => {
  const end = earlyEnd(appointment, now);
  // Nobody came, so there is nothing to clean up.
  const bufferMin = status === "no_show" ? 0 : lengthOf(appointment).bufferMin;
  return end && timesOf(appointment.start, { durationMin: minutesBetween(appointment.start, end), bufferMin });
};

export const setStatus = async (context, appointmentId, { status, freeRemaining }) => {
  const appointment = await loadAppointment(context, appointmentId, { lock: true });
  const party = actingParty(context, appointment, (candidate) => partyMaySet(candidate, status));
  if (!canTransition(appointment.status, status)) throw new Problem("bad_transition");
  refuseLateClient(context, party, appointment);

  const isOver = status === "completed" || status === "no_show";
  const changed = await changeAppointment(context, appointment, status, {
    status,
    ...(status === "cancelled" && { cancelledBy: party === "client" ? "client" : "business" }),
    ...(isOver && freeRemaining && shortenedTimes(appointment, status, context.now)),
  });
  return presentAppointment(context, changed);
};
