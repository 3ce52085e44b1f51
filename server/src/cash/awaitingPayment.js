import { toCents } from "@citrine/core/money";

import { loadAppointment } from "../booking/access.js";
import { pageOfAppointments, readAppointment } from "../booking/readBookings.js";
import { found, Problem } from "../http/problem.js";
import { cashChanged } from "../realtime/events.js";
import { findAwaitingPayment, markNoCharge } from "./queries.js";

/** One of the business's own appointments, held so that its payments take turns. */
export const lockVisit = async (context, { businessId, appointmentId }) => {
  const appointment = await loadAppointment(context, appointmentId, { lock: true });
  return found(appointment.businessId === businessId && appointment);
};

export const listAwaitingPayment = (context, businessId, page) =>
  pageOfAppointments(context, findAwaitingPayment, { ...page, businessId });

export const waiveCharge = async (context, { businessId, appointmentId }) => {
  const { status, paid } = await lockVisit(context, { businessId, appointmentId });
  if (status !== "completed") throw new Problem("bad_transition");
  if (toCents(paid) > 0) throw new Problem("already_paid");

  await markNoCharge(context.db, { appointmentId });
  context.publish(cashChanged(context.user.id, businessId));
  return readAppointment(context, appointmentId);
};
