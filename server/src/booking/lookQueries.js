import { one } from "../db/statement.js";
import { POST_IS_VISIBLE } from "../showcase/visibility.js";

// The lock prevents deletion of the post, and so of its photo, until the appointment references both.
export const lockPostPhoto = one(`
  SELECT (SELECT media_id FROM post_photos WHERE post_id = p.id AND position = $photoIndex + 1) AS media_id
  FROM posts p JOIN businesses b ON b.id = p.business_id
  WHERE p.id = $postId AND p.business_id = $businessId AND ${POST_IS_VISIBLE}
  FOR KEY SHARE OF p`);
