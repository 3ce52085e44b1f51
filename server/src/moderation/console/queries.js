import { many, one } from "../../db/statement.js";
import { selectCurrentContent } from "../queries.js";

const BUSINESS_NAME = "CASE WHEN b.erased_at IS NULL THEN b.name END AS business_name";

// A settled report has no snapshot, so it shows the target's current content.
const SELECT_REPORTS = `
  SELECT r.id, r.seq, r.target_type, r.target_id, r.reason, r.text, r.status, r.created_at, ${BUSINESS_NAME},
    r.snapshot IS NOT NULL AS has_snapshot, live.snapshot IS NULL AS is_target_deleted,
    coalesce(r.snapshot, live.snapshot) AS content,
    CASE WHEN r.snapshot IS NULL THEN coalesce(live.media_ids, '{}')
      ELSE ARRAY(SELECT media_id FROM report_photos WHERE report_id = r.id ORDER BY position)
    END AS media_ids,
    (SELECT count(*) FROM reports WHERE target_id = r.target_id) AS report_count,
    EXISTS (SELECT FROM reports WHERE target_id = r.target_id AND status = 'actioned') AS is_target_hidden
  FROM reports r
  JOIN businesses b ON b.id = r.business_id
  LEFT JOIN LATERAL (${selectCurrentContent("r.target_id")}) live ON true`;

export const findReport = one(`${SELECT_REPORTS} WHERE r.id = $reportId`);

// A queue lists each target once, by its first report with that status.
const SELECT_QUEUE = `
  ${SELECT_REPORTS}
  WHERE r.status = $status
    AND NOT EXISTS (SELECT FROM reports WHERE target_id = r.target_id AND status = r.status AND seq < r.seq)`;

export const findOldestReports = many(`${SELECT_QUEUE} AND r.seq > $after ORDER BY r.seq LIMIT $limit + 1`);

export const findNewestReports = many(`${SELECT_QUEUE} AND r.seq < $before ORDER BY r.seq DESC LIMIT $limit + 1`);

export const countTargetsByStatus = many(`SELECT status, count(DISTINCT target_id) FROM reports GROUP BY status`);

export const findOtherReports = many(`
  SELECT id, reason, text, status, created_at FROM reports
  WHERE target_id = $targetId AND id <> $reportId ORDER BY seq DESC LIMIT $limit`);

const SELECT_LOG = `
  SELECT l.seq, l.report_id, l.previous_status, l.status, l.reason, l.report_count, l.created_at, r.target_type,
    m.email AS moderator_email, ${BUSINESS_NAME}
  FROM moderation_log l
  JOIN moderators m ON m.id = l.moderator_id
  JOIN reports r ON r.id = l.report_id
  JOIN businesses b ON b.id = r.business_id`;

export const findLogEntries = many(`${SELECT_LOG} WHERE l.seq < $before ORDER BY l.seq DESC LIMIT $limit + 1`);

export const findTargetHistory = many(`${SELECT_LOG} WHERE r.target_id = $targetId ORDER BY l.seq DESC LIMIT $limit`);

// Decisions

// Locking the business serialises decisions on different reports of one target.
export const lockTarget = one(`
  SELECT r.target_type, r.target_id, r.business_id, b.owner_id
  FROM reports r JOIN businesses b ON b.id = r.business_id WHERE r.id = $reportId FOR NO KEY UPDATE OF b`);

export const findReportStatus = one(`SELECT status FROM reports WHERE id = $reportId`);

/** Updates the report, every open report on its target and, when undoing an action, every actioned one. */
export const updateStatuses = many(`
  UPDATE reports SET status = $status, snapshot = NULL
  WHERE target_id = $targetId AND status <> $status
    AND (id = $reportId OR status = 'open' OR (status = 'actioned' AND $previousStatus = 'actioned'))
  RETURNING id, reporter_id`);

export const deleteReportPhotos = many(`DELETE FROM report_photos WHERE report_id = ANY($reportIds)`);

// Waits for bookings that have read the post, so that `updatePostHidden` sees their appointments.
export const lockPost = many(`SELECT FROM posts WHERE id = $targetId FOR UPDATE`);

// These two return a row only if the target exists and its state changed.
export const updatePostHidden = one(`
  WITH changed AS (
    UPDATE posts SET hidden = $isHidden WHERE id = $targetId AND hidden <> $isHidden RETURNING id
  ), looks AS (
    UPDATE appointments SET
      look_media_id = CASE WHEN NOT $isHidden THEN coalesce(look_media_id, hidden_look_media_id) END,
      hidden_look_media_id = CASE WHEN $isHidden THEN look_media_id END
    WHERE post_id = (SELECT id FROM changed)
  )
  SELECT id FROM changed`);

export const updateBusinessSuspended = one(`
  UPDATE businesses SET suspended_at = CASE WHEN $isHidden THEN $now::timestamptz END
  WHERE id = $targetId AND erased_at IS NULL AND (suspended_at IS NOT NULL) <> $isHidden RETURNING id`);

export const insertLogEntry = many(`
  INSERT INTO moderation_log (report_id, moderator_id, previous_status, status, reason, report_count, created_at)
  VALUES ($reportId, $moderatorId, $previousStatus, $status, $reason, $reportCount, $now)`);
