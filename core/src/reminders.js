import { HOUR, toMs } from "./time.js";

const LEAD_HOURS = [24, 2];

/** The reminders of a confirmed appointment, earliest first. Server and phone know each by the same id. */
export const remindersOf = ({ id, start }) =>
  LEAD_HOURS.map((leadHours) => ({
    id: `reminder-${id}-${toMs(start)}-${leadHours}`,
    kind: `reminder_${leadHours}h`,
    dueAt: new Date(toMs(start) - leadHours * HOUR),
  }));

/** When the next reminder falls due, or null. One whose moment has already passed is skipped. */
export const nextReminderAt = (appointment, now) =>
  appointment.status === "confirmed"
    ? (remindersOf(appointment).find(({ dueAt }) => toMs(dueAt) >= toMs(now))?.dueAt ?? null)
    : null;

/** The latest reminder that is due at `now`, or null. None is due from the appointment's start onwards. */
export const findDueReminder = (appointment, now) => {
  if (appointment.status !== "confirmed" || toMs(appointment.start) <= toMs(now)) return null;
  return remindersOf(appointment).findLast(({ dueAt }) => toMs(dueAt) <= toMs(now)) ?? null;
};
