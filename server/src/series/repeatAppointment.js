import { randomUUID } from "node:crypto";

import { isLive, lengthOf } from "@citrine/core/appointments";
import { hasFollowingVisits, hasRepeatableStatus } from "@citrine/core/series";

import { visitFrom } from "../booking/offer.js";
import { lockClientRecord } from "../booking/queries.js";
import { createAppointments } from "../booking/saveAppointment.js";
import { found, Problem } from "../http/problem.js";
import { findServices } from "../services/queries.js";
import { loadAppointmentAsOwner } from "./access.js";
import { claimRepeatStarts, planRepeats } from "./planRepeats.js";
import { presentSeries } from "./presentSeries.js";
import { attachToSeries } from "./queries.js";

/** Repeats take the services' current prices. A completed visit may have ended early, so its length is not copied. */
const loadTemplate = async ({ db }, appointment) => {
  const { businessId, staffId, start, lines, note } = appointment;
  const services = await findServices(db, { businessId, withArchived: true });
  const serviceIds = lines.map(({ serviceId }) => serviceId);
  const visit = { ...visitFrom(services, serviceIds), ...(isLive(appointment) && lengthOf(appointment)) };
  return { businessId, staffId, start, visit, note, status: "confirmed" };
};

export const previewRepeats = async (context, appointmentId, recurrence) => {
  const template = await loadTemplate(context, await loadAppointmentAsOwner(context, appointmentId));
  return { items: await planRepeats(context, template, recurrence) };
};

/** Books the repeats of an existing appointment. Repeating the last visit of a series extends that series. */
export const repeatAppointment = async (context, appointmentId, request) => {
  const appointment = await loadAppointmentAsOwner(context, appointmentId, { lock: true });
  if (!hasRepeatableStatus(appointment)) throw new Problem("bad_transition");
  if (hasFollowingVisits(appointment)) throw new Problem("already_repeats");

  const template = await loadTemplate(context, appointment);
  const starts = await claimRepeatStarts(context, template, request);
  const record = found(await lockClientRecord(context.db, appointment));

  const series = { seriesId: appointment.series?.id ?? randomUUID(), intervalWeeks: request.intervalWeeks };
  await attachToSeries(context.db, { appointmentId, ...series });
  return presentSeries(context, await createAppointments(context, { ...template, ...series, record }, starts));
};
