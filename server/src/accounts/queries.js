import { many, one } from "../db/statement.js";

// One-time codes

export const lockCodeIssuing = many(`SELECT pg_advisory_xact_lock(hashtext('one-time codes'))`);

export const countRecentCodes = one(`
  SELECT
    (SELECT count(*) FROM one_time_codes
     WHERE identifier_hash = $identifierHash AND NOT used AND created_at > $hourAgo AND created_at <= $now) AS for_address,
    (SELECT count(*) FROM one_time_codes
     WHERE ip_hash = $ipHash AND NOT used AND created_at > $hourAgo AND created_at <= $now) AS from_ip,
    (SELECT CASE WHEN NOT used AND created_at <= $now THEN created_at END FROM one_time_codes
     WHERE identifier_hash = $identifierHash ORDER BY id DESC LIMIT 1) AS unused_since`);

export const insertCode = one(`
  INSERT INTO one_time_codes (identifier_hash, ip_hash, code_hash, locale, created_at)
  VALUES ($identifierHash, $ipHash, $codeHash, $locale, $now)
  RETURNING id`);

// The row stays, to count against its network. One that was guessed at meanwhile also counts against its address, or
// each failure to send would give five more guesses.
export const withdrawCode = many(`UPDATE one_time_codes SET identifier_hash = NULL WHERE id = $id AND wrong_tries = 0`);

// Only the newest code counts. Checking and counting in one statement leaves parallel guesses no extra tries.
export const tryCode = one(`
  UPDATE one_time_codes
  SET used = (code_hash = $codeHash), wrong_tries = wrong_tries + (code_hash <> $codeHash)::int
  WHERE id = (SELECT max(id) FROM one_time_codes WHERE identifier_hash = $identifierHash)
    AND NOT used AND wrong_tries < $wrongTries AND created_at > $oldest
  RETURNING used, locale`);

export const deleteCodesBefore = many(`DELETE FROM one_time_codes WHERE created_at < $oldest`);

// Sessions

export const insertSession = many(`
  INSERT INTO sessions (token_hash, user_id, last_seen_at) VALUES ($tokenHash, $userId, $now)`);

export const findSessions = many(`
  SELECT s.token_hash, s.id AS session_id, s.user_id AS id, date_part('epoch', s.last_seen_at) * 1000 AS last_seen_ms,
    coalesce((
      SELECT json_agg(json_build_object(
        'businessId', b.id, 'staffId', m.id, 'isOwner', b.owner_id = s.user_id, 'timezone', b.timezone
      ))
      FROM staff m JOIN businesses b ON b.id = m.business_id
      WHERE m.user_id = s.user_id AND m.removed_at IS NULL
    ), '[]') AS workplaces
  FROM sessions s
  WHERE s.token_hash = ANY($tokenHashes)`);

export const touchSession = many(`UPDATE sessions SET last_seen_at = $now WHERE id = $sessionId`);
export const deleteSession = many(`DELETE FROM sessions WHERE id = $sessionId`);
export const deleteUserSessions = many(`
  DELETE FROM sessions WHERE user_id = $userId AND id IS DISTINCT FROM $exceptSessionId RETURNING id`);
export const deleteSessionsBefore = many(`DELETE FROM sessions WHERE last_seen_at <= $oldest RETURNING id`);

// Users

export const ensureUserByEmail = one(`
  INSERT INTO users (email, locale, created_at) VALUES ($identifier, $locale, $now)
  ON CONFLICT (email) DO UPDATE SET locale = users.locale
  RETURNING id`);

export const ensureUserByPhone = one(`
  INSERT INTO users (phone, locale, created_at) VALUES ($identifier, $locale, $now)
  ON CONFLICT (phone) DO UPDATE SET locale = users.locale
  RETURNING id`);

export const findUser = one(`
  SELECT u.id, u.email, u.phone, u.role, u.display_name, u.avatar_id, u.locale, u.home_point, u.home_label,
    u.push_token, u.notif_prefs, u.terms_accepted_at, u.created_at, u.deleted_at,
    coalesce((
      SELECT json_agg(json_build_object(
        'businessId', b.id, 'staffId', m.id, 'isOwner', b.owner_id = u.id,
        'name', b.name, 'timezone', b.timezone, 'currency', b.currency, 'country', b.country
      ) ORDER BY m.seq)
      FROM staff m JOIN businesses b ON b.id = m.business_id
      WHERE m.user_id = u.id AND m.removed_at IS NULL
    ), '[]') AS workplaces
  FROM users u
  WHERE u.id = $userId`);

export const lockUser = one(`
  SELECT id, role, display_name, avatar_id, locale, home_point, home_label, push_token, notif_prefs, terms_accepted_at
  FROM users WHERE id = $userId AND deleted_at IS NULL FOR NO KEY UPDATE`);

export const updateUser = many(`
  UPDATE users
  SET role = $role, display_name = $displayName, avatar_id = $avatarId, locale = $locale, home_point = $homePoint,
    home_label = $homeLabel, push_token = $pushToken, notif_prefs = $notifPrefs, terms_accepted_at = $termsAcceptedAt,
    folded_name = $foldedName
  WHERE id = $id`);

export const lockContact = one(`
  SELECT email, phone FROM users WHERE id = $userId AND deleted_at IS NULL FOR NO KEY UPDATE`);

// A client record follows the account only where it still holds the previous value.
export const updateContact = many(`
  WITH records AS (
    UPDATE client_records
    SET email = CASE WHEN email = $previousEmail THEN $email ELSE email END,
      phone = CASE WHEN phone = $previousPhone THEN $phone ELSE phone END
    WHERE user_id = $userId
  )
  UPDATE users SET email = $email, phone = $phone WHERE id = $userId`);
