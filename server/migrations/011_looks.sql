ALTER TABLE appointments
  -- The post or story that the appointment was booked from.
  ADD post_id uuid REFERENCES posts ON DELETE SET NULL,
  -- The photo that the client chose. It outlives the post.
  ADD look_media_id uuid REFERENCES media;
CREATE INDEX appointments_by_post ON appointments (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX appointments_by_look_media ON appointments (look_media_id) WHERE look_media_id IS NOT NULL;
CREATE TRIGGER release_look_media AFTER DELETE OR UPDATE OF look_media_id ON appointments
  FOR EACH ROW WHEN (OLD.look_media_id IS NOT NULL) EXECUTE FUNCTION release_media('look_media_id');
