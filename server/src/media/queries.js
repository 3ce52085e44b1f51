import { many, one } from "../db/statement.js";
import { MEDIA_IS_ON_SHOW, MEDIA_IS_USED } from "./uses.js";

export const insertMedia = many(`
  INSERT INTO media (id, owner_id, width, height, created_at, check_at)
  VALUES ($id, $ownerId, $width, $height, $now, $checkAt)`);

// The lock keeps the sweep off an upload that is about to be used.
export const findOwnMedia = many(`
  SELECT id, width, height FROM media WHERE id = ANY($ids) AND owner_id = $userId FOR KEY SHARE`);

export const findVisibleMedia = one(`
  SELECT m.id FROM media m WHERE m.id = $mediaId AND (m.owner_id = $viewerId OR ${MEDIA_IS_ON_SHOW})`);

export const lockMediaToCheck = many(`SELECT id FROM media WHERE check_at <= $now LIMIT $most FOR UPDATE SKIP LOCKED`);

export const deleteUnusedMedia = many(`DELETE FROM media m WHERE id = ANY($ids) AND NOT ${MEDIA_IS_USED} RETURNING id`);

export const markMediaChecked = many(`UPDATE media SET check_at = NULL WHERE id = ANY($ids)`);
