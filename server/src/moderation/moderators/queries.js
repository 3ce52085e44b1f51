import { many, one } from "../../db/statement.js";

export const upsertModerator = many(`
  INSERT INTO moderators (email) VALUES ($email) ON CONFLICT (email) DO UPDATE SET active = true`);

export const deactivateModerator = one(`
  WITH removed AS (UPDATE moderators SET active = false WHERE email = $email AND active RETURNING id),
    ended AS (DELETE FROM moderator_sessions WHERE moderator_id IN (SELECT id FROM removed))
  SELECT id FROM removed`);

export const findModerators = many(`SELECT email FROM moderators WHERE active ORDER BY email`);

export const insertSession = one(`
  INSERT INTO moderator_sessions (token_hash, moderator_id, expires_at)
  SELECT $tokenHash, id, $expiresAt FROM moderators WHERE email = $email AND active
  RETURNING moderator_id`);

export const findSessionModerator = one(`
  SELECT m.id, m.email FROM moderator_sessions s JOIN moderators m ON m.id = s.moderator_id
  WHERE s.token_hash = $tokenHash AND s.expires_at > $now AND m.active`);

export const deleteSession = many(`DELETE FROM moderator_sessions WHERE token_hash = $tokenHash`);

export const deleteExpiredSessions = many(`DELETE FROM moderator_sessions WHERE expires_at <= $now`);
