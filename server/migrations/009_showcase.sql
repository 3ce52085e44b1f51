CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses,
  kind text NOT NULL CHECK (kind IN ('post', 'story')),
  caption text NOT NULL,
  -- Width over height of the first photo, so that screens can leave room for it.
  aspect_ratio real NOT NULL,
  -- The work on show, and who did it.
  service_id uuid REFERENCES services,
  staff_id uuid REFERENCES staff,
  created_at timestamptz NOT NULL,
  expires_at timestamptz CHECK ((kind = 'story') = (expires_at IS NOT NULL)),
  -- By a moderator.
  hidden boolean NOT NULL DEFAULT false
);
CREATE INDEX posts_by_author ON posts (business_id, kind, seq) INCLUDE (id, expires_at, hidden);
CREATE INDEX ON posts (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX ON posts (service_id) WHERE service_id IS NOT NULL;

CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  PRIMARY KEY (post_id, position) INCLUDE (media_id)
);
CREATE INDEX ON post_photos (media_id);
CREATE TRIGGER release_photo AFTER DELETE ON post_photos FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

-- The latest story of each business that a user has seen.
CREATE TABLE story_views (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  seq bigint NOT NULL,
  PRIMARY KEY (user_id, business_id)
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL CHECK (status IN ('pending', 'active')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, business_id) INCLUDE (status)
);
CREATE INDEX follows_by_business ON follows (business_id, status, seq) INCLUDE (follower_id);

CREATE TABLE mutes (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, business_id)
);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, business_id)
);
CREATE INDEX ON blocks (business_id, seq);

ALTER TABLE notices ADD post_id uuid REFERENCES posts ON DELETE CASCADE;
CREATE UNIQUE INDEX notices_one_per_post ON notices (post_id, user_id) WHERE post_id IS NOT NULL;
