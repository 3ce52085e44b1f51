import { nextReminderAt } from "@citrine/core/reminders";
import { later, MINUTE } from "@citrine/core/time";

import { Problem } from "../http/problem.js";
import { removeFulfilledEntries } from "../waitlist/removeEntries.js";
import { announce, announceSeries } from "./announce.js";
import { insertAppointment, updateAppointment } from "./queries.js";

// Every booking and every change to one goes through here, so reminders, notices and events always follow.

const refuseOverlap = (error) => {
  throw error.constraint === "appointments_never_overlap" ? new Problem("slot_taken") : error;
};

export const timesOf = (start, { durationMin, bufferMin }) => ({
  start,
  end: later(start, durationMin * MINUTE),
  blockedUntil: later(start, (durationMin + bufferMin) * MINUTE),
});

const saveNewAppointment = async (context, { visit, record, start, ...details }) => {
  const { db, now } = context;
  const values = Object.assign({}, details, timesOf(start, visit), {
    clientId: record.userId,
    clientRecordId: record.id,
    lines: JSON.stringify(visit.lines),
    price: visit.price,
    remindAt: nextReminderAt({ start, status: details.status }, now),
    now,
  });
  const appointment = await insertAppointment(db, values).catch(refuseOverlap);
  if (appointment.hasWaitlistEntries) await removeFulfilledEntries(context, appointment);
  return appointment;
};

const saveChangedAppointment = ({ db, now }, appointment) =>
  updateAppointment(db, { ...appointment, remindAt: nextReminderAt(appointment, now) }).catch(refuseOverlap);

export const createAppointment = async (context, booking) => {
  const appointment = await saveNewAppointment(context, booking);
  await announce(context, booking.status === "pending" ? "requested" : "booked", appointment);
  return appointment;
};

/** Saves `booking` at each of `starts`, with one notice for them all. */
export const createAppointments = async (context, booking, starts) => {
  const appointments = [];
  for (const start of starts) appointments.push(await saveNewAppointment(context, { ...booking, start }));
  await announceSeries(context, "booked", appointments);
  return appointments;
};

/** `change` names it for `announce`. The appointment must be locked. */
export const changeAppointment = async (context, before, change, fields) => {
  const appointment = await saveChangedAppointment(context, { ...before, ...fields });
  if (change === "moved") await removeFulfilledEntries(context, appointment);
  await announce(context, change, appointment, before);
  return appointment;
};

/** Cancels locked `visits` of one series on the business's behalf, with one notice for them all. */
export const cancelAppointments = async (context, visits) => {
  const appointments = [];
  for (const visit of visits) {
    appointments.push(
      await saveChangedAppointment(context, { ...visit, status: "cancelled", cancelledBy: "business" }),
    );
  }
  await announceSeries(context, "cancelled", appointments);
  return appointments;
};
