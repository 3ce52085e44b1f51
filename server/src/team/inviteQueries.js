import { many, one } from "../db/statement.js";

export const replaceInvite = many(`
  INSERT INTO invites (staff_id, code_hash, expires_at) VALUES ($staffId, $codeHash, $expiresAt)
  ON CONFLICT (staff_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`);

export const lockInvitedMember = many(`
  SELECT FROM staff WHERE id = (SELECT staff_id FROM invites WHERE code_hash = $codeHash) FOR NO KEY UPDATE`);

// From then on the app opens on their work side.
export const redeemInvite = one(`
  WITH used AS (
    DELETE FROM invites WHERE code_hash = $codeHash AND expires_at > $now RETURNING staff_id
  ), joined AS (
    UPDATE staff SET user_id = $userId
    WHERE id = (SELECT staff_id FROM used) AND user_id IS NULL AND removed_at IS NULL
    RETURNING id, business_id
  ), hired AS (
    UPDATE users SET role = 'staff' WHERE id = $userId AND role = 'client' AND EXISTS (SELECT FROM joined)
  )
  SELECT joined.id AS staff_id, joined.business_id, b.owner_id FROM joined JOIN businesses b ON b.id = joined.business_id`);

export const lockTriesFromIp = many(`SELECT pg_advisory_xact_lock(hashtext('invite tries'), hashtext($ipHash))`);

export const countWrongTries = one(`
  SELECT count(*) FILTER (WHERE user_hash = $userHash) AS by_user, count(*) FILTER (WHERE ip_hash = $ipHash) AS from_ip
  FROM wrong_invite_tries
  WHERE (user_hash = $userHash OR ip_hash = $ipHash) AND created_at > $hourAgo AND created_at <= $now`);

export const insertWrongTry = many(`
  INSERT INTO wrong_invite_tries (user_hash, ip_hash, created_at) VALUES ($userHash, $ipHash, $now)`);

export const deleteOldTries = many(`DELETE FROM wrong_invite_tries WHERE created_at <= $hourAgo`);
