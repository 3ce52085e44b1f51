import { many, one } from "../db/statement.js";

// Every change to a business's follows holds its row, so the count, its privacy and its blocks always agree.
export const lockFollowed = one(`
  SELECT id, owner_id, is_private, listed FROM businesses WHERE id = $businessId FOR NO KEY UPDATE`);

/** Columns on how the viewer stands with `businesses b`. */
export const TIES_WITH_VIEWER = `
  (SELECT status FROM follows WHERE follower_id = $viewerId AND business_id = b.id) AS follow_status,
  EXISTS (SELECT FROM mutes WHERE user_id = $viewerId AND business_id = b.id) AS muted,
  EXISTS (SELECT FROM blocks WHERE user_id = $viewerId AND business_id = b.id) AS blocked,
  CASE WHEN b.owner_id = $viewerId
    THEN (SELECT count(*) FROM follows WHERE business_id = b.id AND status = 'pending')
  END AS follow_request_count`;

// Follows

const FOLLOW = "follower_id, business_id, status, created_at";

/** Runs a change to follows, and moves each follower count by the active follows that it returns. */
const counting = (sign, change) => `
  WITH changed AS (${change} RETURNING ${FOLLOW}),
  counted AS (
    UPDATE businesses b SET follower_count = follower_count ${sign} active.count
    FROM (SELECT business_id, count(*) FROM changed WHERE status = 'active' GROUP BY business_id) active
    WHERE b.id = active.business_id
  )
  SELECT * FROM changed`;

export const findFollow = one(
  `SELECT ${FOLLOW} FROM follows WHERE follower_id = $userId AND business_id = $businessId`,
);

export const insertFollow = one(
  counting("+", `INSERT INTO follows (${FOLLOW}) VALUES ($userId, $businessId, $status, $now)`),
);

const ACCEPT = "UPDATE follows SET status = 'active' WHERE business_id = $businessId AND status = 'pending'";
export const acceptRequest = many(counting("+", `${ACCEPT} AND follower_id = $userId`));
export const acceptEveryRequest = many(counting("+", ACCEPT));

export const deleteFollow = one(
  counting("-", "DELETE FROM follows WHERE follower_id = $userId AND business_id = $businessId"),
);

export const deleteRequestNotices = many(`
  DELETE FROM notices
  WHERE user_id = $ownerId AND kind = 'follow_request' AND business_id = $businessId AND person_id = $userId`);

// Each status is read in its own index order.
export const findFollowers = many(`
  SELECT f.*, u.display_name AS name, u.avatar_id
  FROM unnest($statuses::text[]) wanted, LATERAL (
    SELECT seq, ${FOLLOW} FROM follows
    WHERE business_id = $businessId AND status = wanted AND seq < $before ORDER BY seq DESC LIMIT $limit + 1
  ) f
  JOIN users u ON u.id = f.follower_id
  ORDER BY f.seq DESC LIMIT $limit + 1`);

export const findFollowed = many(`
  SELECT f.seq, f.business_id, f.status, b.name, b.category, b.is_private, b.picture_id
  FROM follows f JOIN businesses b ON b.id = f.business_id
  WHERE f.follower_id = $userId AND b.listed AND f.seq < $before
    AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = $userId AND target_id = b.id)
  ORDER BY f.seq DESC LIMIT $limit + 1`);

// Mutes

export const insertMute = many(`
  INSERT INTO mutes (user_id, business_id) VALUES ($userId, $businessId) ON CONFLICT DO NOTHING`);

export const deleteMute = many(`DELETE FROM mutes WHERE user_id = $userId AND business_id = $businessId`);

export const findMuted = many(`
  SELECT m.seq, m.business_id, b.name, b.category, b.picture_id
  FROM mutes m JOIN businesses b ON b.id = m.business_id
  WHERE m.user_id = $userId AND b.listed AND m.seq < $before ORDER BY m.seq DESC LIMIT $limit + 1`);

// Blocks

export const findBlock = one(`SELECT seq FROM blocks WHERE user_id = $userId AND business_id = $businessId`);

export const findAcquaintance = one(`
  SELECT EXISTS (SELECT FROM staff WHERE user_id = $userId AND business_id = $businessId AND removed_at IS NULL) AS in_team
  WHERE EXISTS (SELECT FROM follows WHERE follower_id = $userId AND business_id = $businessId)
    OR EXISTS (SELECT FROM client_records WHERE user_id = $userId AND business_id = $businessId)
    OR EXISTS (SELECT FROM blocks WHERE user_id = $userId AND business_id = $businessId)`);

export const insertBlock = many(`
  INSERT INTO blocks (user_id, business_id) VALUES ($userId, $businessId) ON CONFLICT DO NOTHING`);

export const deleteBlock = many(`DELETE FROM blocks WHERE user_id = $userId AND business_id = $businessId`);

export const findBlocked = many(`
  SELECT k.seq, k.user_id, u.display_name AS name, u.avatar_id
  FROM blocks k JOIN users u ON u.id = k.user_id
  WHERE k.business_id = $businessId AND k.seq < $before ORDER BY k.seq DESC LIMIT $limit + 1`);
