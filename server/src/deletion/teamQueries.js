import { many } from "../db/statement.js";

export const lockMemberships = many(`
  SELECT m.id AS staff_id, m.business_id, b.owner_id FROM staff m JOIN businesses b ON b.id = m.business_id
  WHERE m.user_id = $userId ORDER BY m.id FOR NO KEY UPDATE OF m`);

export const lockAllMembers = many(`
  SELECT id, user_id FROM staff WHERE business_id = $businessId ORDER BY id FOR NO KEY UPDATE`);

// The rows stay, because appointments refer to them.
export const anonymiseMembers = many(`
  WITH invites AS (DELETE FROM invites WHERE staff_id = ANY($staffIds)),
    time_off AS (
      DELETE FROM time_off t USING staff m
      WHERE m.id = ANY($staffIds) AND t.business_id = m.business_id AND t.staff_id = m.id
    )
  UPDATE staff
  SET user_id = NULL, name = '', service_ids = '{}', weekly_hours = '[]', removed_at = coalesce(removed_at, $now)
  WHERE id = ANY($staffIds)`);

// Any user's saved reply can quote a team member or a business, so this scans the table, which holds 30 days.
export const deleteRepliesContaining = many(`
  DELETE FROM saved_replies WHERE reply::text LIKE ANY(ARRAY(SELECT '%' || id || '%' FROM unnest($ids::uuid[]) id))`);
