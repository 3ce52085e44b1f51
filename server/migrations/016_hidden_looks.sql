-- Holds look_media_id while a moderator hides the post, so that restoring the post restores the photo.
ALTER TABLE appointments ADD hidden_look_media_id uuid REFERENCES media ON DELETE SET NULL;
CREATE INDEX appointments_by_hidden_look_media ON appointments (hidden_look_media_id)
  WHERE hidden_look_media_id IS NOT NULL;

UPDATE appointments SET hidden_look_media_id = look_media_id, look_media_id = NULL
WHERE post_id IN (SELECT id FROM posts WHERE hidden);
