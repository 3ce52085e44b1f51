import { many } from "../db/statement.js";

export const lockDueAppointments = many(`
  SELECT id, business_id, client_id, staff_id, starts_at AS start, status
  FROM appointments WHERE remind_at <= $now
  ORDER BY remind_at LIMIT $limit FOR NO KEY UPDATE SKIP LOCKED`);

export const updateReminderTimes = many(`
  UPDATE appointments a SET remind_at = next.remind_at
  FROM unnest($appointmentIds::uuid[], $reminderTimes::timestamptz[]) next (id, remind_at)
  WHERE a.id = next.id`);

export const findAppointmentsToRemind = many(`
  SELECT a.id, a.starts_at AS start, a.remind_at, a.lines, b.name AS business_name, b.timezone, reader.locale
  FROM appointments a
  JOIN businesses b ON b.id = a.business_id
  JOIN users reader ON reader.id = a.client_id
  WHERE a.client_id = $userId AND a.starts_at > $now AND a.status = 'confirmed' AND a.remind_at IS NOT NULL
    AND (reader.notif_prefs -> 'reminders')::boolean
  ORDER BY a.remind_at LIMIT $limit`);
