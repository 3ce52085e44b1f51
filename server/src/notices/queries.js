import { CLIENT_SIDE } from "@citrine/core/sides";

import { many, one } from "../db/statement.js";

export const insertNotices = many(`
  WITH stored AS (
    INSERT INTO notices (
      user_id, kind, business_id, appointment_id, staff_id, person_id, post_id, reminder_id, facts, created_at,
      appointment_revision
    )
    SELECT reader.id, kind, "businessId", "appointmentId", "staffId", "personId", "postId", "reminderId", facts, $now,
      (SELECT revision FROM appointments WHERE id = "appointmentId")
    FROM jsonb_to_recordset($notices) AS notice (
      "userId" uuid, kind text, toggle text, "businessId" uuid, "appointmentId" uuid, "staffId" uuid, "personId" uuid,
      "postId" uuid, "reminderId" text, facts jsonb
    )
    JOIN users reader ON reader.id = "userId"
    WHERE reader.deleted_at IS NULL AND coalesce((reader.notif_prefs -> toggle)::boolean, true)
    ON CONFLICT DO NOTHING
    RETURNING id, user_id, kind
  ), copies AS (
    INSERT INTO pending_copies (notice_id, channel)
    SELECT stored.id, CASE WHEN reader.email IS NULL THEN 'sms' ELSE 'mail' END
    FROM stored JOIN users reader ON reader.id = stored.user_id
    WHERE stored.kind = ANY($copiedKinds) AND (reader.notif_prefs -> 'messages')::boolean
  )
  SELECT id, user_id FROM stored`);

const NOTICE = `
  SELECT n.id, n.seq, n.user_id, n.kind, n.business_id, n.appointment_id, n.post_id, n.facts, n.read, n.created_at,
    n.reminder_id, reader.locale, b.name AS business_name, b.timezone, a.lines, m.name AS staff_name,
    coalesce(c.name, person.display_name) AS person_name,
    coalesce(c.deleted, person.deleted_at IS NOT NULL) AS person_deleted
  FROM notices n
  JOIN users reader ON reader.id = n.user_id
  LEFT JOIN businesses b ON b.id = n.business_id
  LEFT JOIN appointments a ON a.id = n.appointment_id
  LEFT JOIN client_records c ON c.id = a.client_record_id
  LEFT JOIN staff m ON m.id = n.staff_id
  LEFT JOIN users person ON person.id = n.person_id`;

export const findNoticesByIds = many(`${NOTICE} WHERE n.id = ANY($noticeIds)`);

// The SQL equivalent of core's getNoticeSideId. Its parameters come from getSideParameters.
const SIDE_ID = `
  CASE WHEN n.kind = ANY($workKinds) AND n.business_id = ANY($workplaceIds) THEN n.business_id::text
  ELSE '${CLIENT_SIDE}' END`;
const MATCHES_SIDE = `($sideId::text IS NULL OR ${SIDE_ID} = $sideId)`;

export const findNotices = many(`
  ${NOTICE} WHERE n.user_id = $userId AND n.seq < $before AND ${MATCHES_SIDE} ORDER BY n.seq DESC LIMIT $limit + 1`);

export const countUnreadBySide = many(`
  SELECT ${SIDE_ID} AS side_id, count(*)::integer, max(n.created_at) AS latest_at
  FROM notices n
  WHERE n.user_id = $userId AND NOT n.read
  GROUP BY side_id
  ORDER BY latest_at DESC`);

export const updateNoticeAsRead = one(`
  UPDATE notices SET read = true WHERE id = $noticeId AND user_id = $userId RETURNING id`);

export const updateNoticesAsRead = many(`
  UPDATE notices n SET read = true
  WHERE n.user_id = $userId AND NOT n.read AND ${MATCHES_SIDE}
    AND ($reminderId::text IS NULL OR n.reminder_id = $reminderId)`);
