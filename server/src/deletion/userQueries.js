import { UPCOMING } from "../booking/queries.js";
import { many, one } from "../db/statement.js";

export const findUserByIdentifier = one(`SELECT id FROM users WHERE email = $identifier OR phone = $identifier`);

export const countUpcomingBookings = one(`
  SELECT count(*) FROM appointments a JOIN businesses b ON b.id = a.business_id
  WHERE a.client_id = $userId AND b.owner_id <> $userId AND ${UPCOMING}`);

// An owner's counts cover the whole business; a team member's cover only their own agenda.
export const findWorkplaceImpacts = many(`
  SELECT b.id AS business_id, b.name, b.owner_id = $userId AS is_owner,
    (
      SELECT count(*) FROM appointments a
      WHERE a.business_id = b.id AND (b.owner_id = $userId OR a.staff_id = m.id)
        AND a.starts_at > $now::timestamptz - interval '26 hours' AND ${UPCOMING}
    ) AS upcoming_count,
    (
      SELECT count(*) FROM staff WHERE business_id = b.id AND b.owner_id = $userId AND id <> m.id AND removed_at IS NULL
    ) AS released_member_count
  FROM staff m JOIN businesses b ON b.id = m.business_id
  WHERE m.user_id = $userId AND m.removed_at IS NULL
  ORDER BY m.seq`);

export const lockSessions = many(`SELECT FROM sessions WHERE user_id = $userId ORDER BY id FOR UPDATE`);

export const findOwnedBusinesses = many(`SELECT id FROM businesses WHERE owner_id = $userId ORDER BY id`);

export const findFollows = many(`SELECT business_id FROM follows WHERE follower_id = $userId ORDER BY business_id`);

export const deleteUserRows = many(`
  WITH mutes AS (DELETE FROM mutes WHERE user_id = $userId),
    blocks AS (DELETE FROM blocks WHERE user_id = $userId),
    story_views AS (DELETE FROM story_views WHERE user_id = $userId),
    saved_replies AS (DELETE FROM saved_replies WHERE user_id = $userId),
    waitlist_entries AS (DELETE FROM waitlist_entries WHERE user_id = $userId)
  DELETE FROM notices WHERE user_id = $userId OR person_id = $userId`);

// The rows still count against their IP address, or deleting an account would reset that limit.
export const anonymiseRateLimitRows = many(`
  WITH invite_tries AS (UPDATE wrong_invite_tries SET user_hash = '' WHERE user_hash = $userHash)
  UPDATE one_time_codes SET identifier_hash = NULL, code_hash = '' WHERE identifier_hash = ANY($identifierHashes)`);

export const anonymiseUser = many(`
  UPDATE users
  SET email = NULL, phone = NULL, display_name = '', folded_name = '',
    avatar_id = NULL, home_point = NULL, home_label = NULL,
    push_token = NULL, notif_prefs = DEFAULT, terms_accepted_at = NULL, deleted_at = $now
  WHERE id = $userId`);

export const releaseMedia = many(`UPDATE media SET check_at = '-infinity' WHERE owner_id = $userId`);
