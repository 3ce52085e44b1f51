import { nextReminderAt } from "@citrine/core/reminders";
import { later, MINUTE } from "@citrine/core/time";

import { Problem } from "../http/problem.js";
import { announce } from "./announce.js";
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

export const createAppointment = async (context, { visit, record, start, ...details }) => {
  const { db, now } = context;
  const appointment = await insertAppointment(db, {
    ...details,
    ...timesOf(start, visit),
    clientId: record.userId,
    clientRecordId: record.id,
    lines: JSON.stringify(visit.lines),
    price: visit.price,
    remindAt: nextReminderAt({ start, status: details.status }, now),
    now,
  }).catch(refuseOverlap);
  await announce(context, details.status === "pending" ? "requested" : "booked", appointment);
  return appointment;
};

/** `change` names it for `announce`. The appointment must be locked. */
export const changeAppointment = async (context, before, change, fields) => {
  const after = { ...before, ...fields };
  const remindAt = nextReminderAt(after, context.now);
  const appointment = await updateAppointment(context.db, { ...after, remindAt }).catch(refuseOverlap);
  await announce(context, change, appointment, before);
  return appointment;
};
