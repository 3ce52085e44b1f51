import { many, one } from "../db/statement.js";

export const insertMedia = many(`
  INSERT INTO media (id, owner_id, width, height, created_at) VALUES ($id, $ownerId, $width, $height, $now)`);

export const findOwnMedia = many(`SELECT id, width, height FROM media WHERE id = ANY($ids) AND owner_id = $userId`);

export const findVisibleMedia = one(`
  SELECT m.id FROM media m
  WHERE m.id = $mediaId AND (
    m.owner_id = $viewerId
    OR EXISTS (SELECT FROM businesses WHERE picture_id = m.id AND listed)
    OR ($viewerId IS NOT NULL AND EXISTS (SELECT FROM users WHERE avatar_id = m.id))
  )`);
