import { many, one } from "../db/statement.js";

/** Counts one SMS on `day`. Gives no row when `limit` has been reached. */
export const reserveSms = one(`
  INSERT INTO sms_days (day, sent) SELECT $day, 1 WHERE $limit::integer > 0
  ON CONFLICT (day) DO UPDATE SET sent = sms_days.sent + 1 WHERE sms_days.sent < $limit
  RETURNING sent`);

export const releaseSms = many(`UPDATE sms_days SET sent = sent - 1 WHERE day = $day`);

/** Gives no row when the notice or its reader is deleted, or the `messages` toggle is off. */
export const findNoticeCopy = one(`
  SELECT coalesce(reader.email, reader.phone) AS recipient, reader.locale, n.appointment_id, n.appointment_revision
  FROM notices n JOIN users reader ON reader.id = n.user_id
  WHERE n.id = $noticeId AND reader.deleted_at IS NULL AND (reader.notif_prefs -> 'messages')::boolean`);

export const movePendingCopiesToQueue = many(`
  WITH pending AS (DELETE FROM pending_copies RETURNING *)
  SELECT graphile_worker.add_jobs(array_agg(
    json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', CASE channel WHEN 'mail' THEN 'sendMailCopy' ELSE 'sendSmsCopy' END,
      'payload', json_build_object('noticeId', notice_id)
    ))
  )) IS NOT NULL AS is_queued
  FROM pending HAVING count(*) > 0`);
