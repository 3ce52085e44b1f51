import { many, one } from "../db/statement.js";
import { FOLLOW_IS_HEARD, POST_IS_SHOWN, POST_IS_VISIBLE, SHOWCASE_IS_OPEN } from "./visibility.js";

/** What `presentPost` needs, from rows of posts. */
const selectPosts = (posts) => `
  SELECT p.id, p.seq, p.business_id, p.kind, p.caption, p.aspect_ratio, p.service_id, p.staff_id, p.created_at,
    p.expires_at, p.hidden, b.name AS business_name, b.picture_id, b.currency,
    s.name AS service_name, s.duration_min, s.price, m.name AS staff_name,
    ARRAY(SELECT media_id FROM post_photos WHERE post_id = p.id ORDER BY position) AS media_ids,
    b.id = ANY (ARRAY(SELECT business_id FROM mutes WHERE user_id = $viewerId)) AS is_author_muted,
    p.kind = 'story' AND p.seq <= (SELECT seq FROM story_views WHERE user_id = $viewerId AND business_id = b.id) AS seen
  FROM ${posts} p
  JOIN businesses b ON b.id = p.business_id
  LEFT JOIN services s ON s.id = p.service_id AND s.active
  LEFT JOIN staff m ON m.id = p.staff_id AND m.removed_at IS NULL AND s.id = ANY(m.service_ids)`;

export const findVisiblePost = one(`${selectPosts("posts")} WHERE p.id = $postId AND ${POST_IS_VISIBLE}`);

export const findVisiblePosts = many(`
  ${selectPosts("posts")}
  WHERE p.business_id = $businessId AND p.kind = $kind AND p.seq < $before AND ${POST_IS_VISIBLE}
  ORDER BY p.seq DESC LIMIT $limit + 1`);

export const findShowcaseDoor = one(`
  SELECT ${SHOWCASE_IS_OPEN} AS is_open FROM businesses b WHERE b.id = $businessId AND b.erased_at IS NULL`);

const newestOf = (author) => `
  FROM posts p WHERE p.business_id = ${author} AND p.kind = $kind AND p.seq < $before AND ${POST_IS_SHOWN}`;

// A page can only come from the authors with the newest posts, so the others' posts are never read.
export const findFollowedPosts = many(`
  WITH authors AS (
    SELECT followed.business_id, followed.seq
    FROM (
      SELECT f.business_id, newest.seq
      FROM follows f, LATERAL (SELECT p.seq ${newestOf("f.business_id")} ORDER BY p.seq DESC LIMIT 1) newest
      WHERE f.follower_id = $viewerId AND ${FOLLOW_IS_HEARD}
      ORDER BY newest.seq DESC
    ) followed
    JOIN businesses b ON b.id = followed.business_id
    WHERE ${SHOWCASE_IS_OPEN}
    ORDER BY followed.seq DESC LIMIT $limit + 1
  ), page AS (
    SELECT theirs.*
    FROM authors, LATERAL (
      SELECT p.* ${newestOf("authors.business_id")}
        AND p.seq >= coalesce((SELECT seq FROM authors ORDER BY seq DESC OFFSET $limit), 0)
      ORDER BY p.seq DESC LIMIT $limit + 1
    ) theirs
    ORDER BY theirs.seq DESC LIMIT $limit + 1
  )
  ${selectPosts("page")} ORDER BY p.seq DESC`);

export const findWork = one(`
  SELECT EXISTS (SELECT FROM services WHERE id = $serviceId AND business_id = $businessId AND active) AS has_service,
    EXISTS (
      SELECT FROM staff
      WHERE id = $staffId AND business_id = $businessId AND removed_at IS NULL AND $serviceId = ANY(service_ids)
    ) AS has_member`);

export const insertPost = one(`
  WITH post AS (
    INSERT INTO posts (business_id, kind, caption, aspect_ratio, service_id, staff_id, created_at, expires_at)
    VALUES ($businessId, $kind, $caption, $aspectRatio, $serviceId, $staffId, $now, $expiresAt)
    RETURNING id
  )
  INSERT INTO post_photos (post_id, position, media_id)
  SELECT post.id, position, media_id FROM post, unnest($mediaIds::uuid[]) WITH ORDINALITY photo (media_id, position)
  RETURNING post_id`);

export const deletePost = many(`DELETE FROM posts WHERE id = $postId`);

export const deleteStoriesBefore = many(`DELETE FROM posts WHERE expires_at <= $now`);

export const saveStoryView = many(`
  INSERT INTO story_views (user_id, business_id, seq) VALUES ($userId, $businessId, $seq)
  ON CONFLICT (user_id, business_id) DO UPDATE SET seq = greatest(story_views.seq, $seq)`);

export const holdShownPost = one(`
  SELECT p.business_id, b.owner_id FROM posts p JOIN businesses b ON b.id = p.business_id
  WHERE p.id = $postId AND NOT p.hidden AND b.listed FOR KEY SHARE OF p`);

export const findListeners = many(`
  SELECT f.follower_id, f.seq FROM follows f
  WHERE f.business_id = $businessId AND f.seq > $after AND f.seq <= $lastFollow AND f.follower_id <> $ownerId
    AND ${FOLLOW_IS_HEARD}
    AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = f.follower_id AND target_id = f.business_id)
  ORDER BY f.seq LIMIT $most`);

export const findLastFollow = one(`
  SELECT seq FROM follows WHERE business_id = $businessId AND status = 'active' ORDER BY seq DESC LIMIT 1`);
