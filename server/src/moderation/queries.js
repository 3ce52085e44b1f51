import { many, one } from "../db/statement.js";
import { POST_IS_VISIBLE } from "../showcase/visibility.js";

/** SQL for the current `snapshot` and `media_ids` of the post, story or business `targetId`. No row if it is deleted. */
export const selectCurrentContent = (targetId) => `
  SELECT jsonb_build_object('caption', caption) AS snapshot,
    ARRAY(SELECT media_id FROM post_photos WHERE post_id = posts.id ORDER BY position) AS media_ids
  FROM posts WHERE id = ${targetId}
  UNION ALL
  SELECT jsonb_build_object(
      'name', name, 'phone', phone, 'locality', locality, 'address', CASE WHEN NOT hide_address THEN address END,
      'services', ARRAY(SELECT name FROM services WHERE business_id = businesses.id AND active ORDER BY seq)
    ), array_remove(ARRAY[picture_id], NULL)
  FROM businesses WHERE id = ${targetId} AND erased_at IS NULL`;

export const findOwnReport = one(`SELECT id FROM reports WHERE reporter_id = $viewerId AND target_id = $targetId`);

export const lockVisiblePost = one(`
  SELECT p.business_id, p.kind AS target_type FROM posts p JOIN businesses b ON b.id = p.business_id
  WHERE p.id = $targetId AND ${POST_IS_VISIBLE} FOR KEY SHARE OF p`);

// The same lock mode as `endFollow`: concurrent reports would deadlock when upgrading a shared lock.
export const lockListedBusiness = one(`
  SELECT id AS business_id, 'business' AS target_type FROM businesses
  WHERE id = $targetId AND listed FOR NO KEY UPDATE`);

export const insertReport = one(`
  INSERT INTO reports (reporter_id, target_type, target_id, business_id, reason, text, created_at)
  VALUES ($viewerId, $targetType, $targetId, $businessId, $reason, coalesce($text, ''), $now)
  ON CONFLICT DO NOTHING RETURNING id`);

export const saveSnapshot = many(`
  WITH content AS (${selectCurrentContent("$targetId")}),
    saved AS (UPDATE reports SET snapshot = content.snapshot FROM content WHERE id = ANY($reportIds) RETURNING id)
  INSERT INTO report_photos (report_id, position, media_id)
  SELECT saved.id, position, media_id FROM saved, content, unnest(media_ids) WITH ORDINALITY photo (media_id, position)`);

export const deleteTargetNotices = many(`
  DELETE FROM notices
  WHERE user_id = $viewerId AND kind IN ('new_post', 'follow_accepted', 'slot_freed') AND $targetId IN (post_id, business_id)`);

export const scrubReportsByUser = many(`UPDATE reports SET reporter_id = NULL, text = '' WHERE reporter_id = $userId`);

export const scrubReportsOnOwner = many(`
  WITH scrubbed AS (
    UPDATE reports SET snapshot = NULL, text = ''
    WHERE business_id IN (SELECT id FROM businesses WHERE owner_id = $userId) RETURNING id
  )
  DELETE FROM report_photos WHERE report_id IN (SELECT id FROM scrubbed)`);
