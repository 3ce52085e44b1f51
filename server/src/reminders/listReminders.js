import { LIMITS } from "@citrine/core/limits";
import { NOTICE_KINDS } from "@citrine/core/notices/kinds";
import { wordNotice } from "@citrine/core/notices/wording";
import { remindersOf } from "@citrine/core/reminders";

import { findAppointmentsToRemind } from "./queries.js";

const presentReminder = ({ id, kind, dueAt }, appointment) => {
  const { sound, target } = NOTICE_KINDS[kind];
  const { title, body } = wordNotice(appointment.locale, { ...appointment, kind: "reminder_local" });
  return { id, dueAt, title, body, sound, targetPath: target({ appointmentId: appointment.id }) };
};

/** The user's unsent reminders, soonest first, for the phone to schedule as local notifications. */
export const listReminders = async ({ db, now, user }) => {
  const limit = LIMITS.localReminders;
  const appointments = await findAppointmentsToRemind(db, { userId: user.id, now, limit });
  const reminders = appointments.flatMap((appointment) =>
    remindersOf(appointment)
      .filter(({ dueAt }) => dueAt >= now && dueAt >= appointment.remindAt)
      .map((reminder) => presentReminder(reminder, appointment)),
  );
  return { items: reminders.sort((first, second) => first.dueAt - second.dueAt).slice(0, limit) };
};
