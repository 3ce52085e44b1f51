CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  role text NOT NULL DEFAULT 'client' CHECK (role IN ('client', 'business', 'staff')),
  display_name text NOT NULL DEFAULT '',
  -- The search form of display_name, which new client records copy.
  folded_name text NOT NULL DEFAULT '',
  avatar_id uuid,
  locale text NOT NULL CHECK (locale IN ('es', 'en', 'fr')),
  home_point jsonb,
  home_label text,
  push_token text,
  notif_prefs jsonb NOT NULL DEFAULT '{"reminders": true, "follows": true, "business": true, "messages": true}',
  terms_accepted_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text COLLATE "C" NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_seen_at);

-- Addresses and codes stand here only as keyed hashes.
CREATE TABLE one_time_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL for a code that could not be sent.
  identifier_hash text,
  ip_hash text NOT NULL,
  code_hash text NOT NULL,
  locale text NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (identifier_hash, id);
CREATE INDEX ON one_time_codes (ip_hash, created_at) WHERE NOT used;

-- Text messages sent on each UTC day, for the daily cap.
CREATE TABLE sms_days (
  day date PRIMARY KEY,
  sent integer NOT NULL
);

-- The first answer to each create that came with an Idempotency-Key.
CREATE TABLE saved_replies (
  user_id uuid NOT NULL,
  route text COLLATE "C" NOT NULL,
  key text COLLATE "C" NOT NULL,
  request_hash text NOT NULL,
  reply json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, route, key)
);
CREATE INDEX ON saved_replies (created_at);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL,
  -- When to look whether anything still refers to it.
  check_at timestamptz
);
CREATE INDEX ON media (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES media;
CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

-- For a row that lets go of a picture. Its argument names the column.
CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  released uuid = nullif(to_jsonb(OLD) ->> TG_ARGV[0], to_jsonb(NEW) ->> TG_ARGV[0]);
BEGIN
  UPDATE media SET check_at = '-infinity' WHERE id = released;
  RETURN NULL;
END $$;
CREATE TRIGGER release_avatar AFTER UPDATE OF avatar_id ON users FOR EACH ROW EXECUTE FUNCTION release_media('avatar_id');
