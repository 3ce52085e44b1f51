import { findDueReminder, nextReminderAt } from "@citrine/core/reminders";
import { later } from "@citrine/core/time";

import { transact } from "../db/transact.js";
import { storeNotices } from "../notices/notify.js";
import { lockDueAppointments, updateReminderTimes } from "./queries.js";

const BATCH_SIZE = 500;

const buildNotice = (appointment, now) => {
  const { id, businessId, clientId, staffId, start } = appointment;
  const reminder = clientId && findDueReminder(appointment, now);
  if (!reminder) return null;
  const { kind, id: reminderId } = reminder;
  return { userId: clientId, kind, reminderId, appointmentId: id, businessId, staffId, facts: { start } };
};

const sendBatch = async (context) => {
  const { db, now } = context;
  const appointments = await lockDueAppointments(db, { now, limit: BATCH_SIZE });
  if (appointments.length === 0) return 0;

  await storeNotices(context, appointments.map((appointment) => buildNotice(appointment, now)).filter(Boolean));
  // `nextReminderAt` includes its bound, and a reminder due exactly at `now` has just been sent.
  const afterNow = later(now, 1);
  await updateReminderTimes(db, {
    appointmentIds: appointments.map(({ id }) => id),
    reminderTimes: appointments.map((appointment) => nextReminderAt(appointment, afterNow)),
  });
  return appointments.length;
};

/** Sends the reminders that are due at `context.now`, and advances each appointment's `remind_at`. */
export const sendDueReminders = async (context) => {
  while ((await transact(context, sendBatch)) === BATCH_SIZE);
};
