CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL once the reporter has deleted their account.
  reporter_id uuid REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('post', 'story', 'business')),
  -- No foreign key: a report outlives a deleted post or an expired story.
  target_id uuid NOT NULL,
  -- The target's author, or the target itself.
  business_id uuid NOT NULL REFERENCES businesses,
  reason text NOT NULL CHECK (reason IN ('spam', 'offensive', 'fake', 'other')),
  text text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'reviewed', 'actioned')),
  -- The target's text when it was reported. Like report_photos, it is kept only while the report is open.
  snapshot jsonb,
  created_at timestamptz NOT NULL,
  CONSTRAINT reports_one_per_reporter UNIQUE (reporter_id, target_id)
);
CREATE INDEX ON reports (status, seq);
CREATE INDEX ON reports (target_id, seq);
CREATE INDEX ON reports (business_id);

CREATE TABLE report_photos (
  report_id uuid NOT NULL REFERENCES reports,
  position integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  PRIMARY KEY (report_id, position)
);
CREATE INDEX ON report_photos (media_id);
CREATE TRIGGER release_photo AFTER DELETE ON report_photos FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

-- Moderators are not app users. A removed one keeps the row, to which the log refers.
CREATE TABLE moderators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE moderator_sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  moderator_id uuid NOT NULL REFERENCES moderators,
  expires_at timestamptz NOT NULL
);

CREATE TABLE moderation_log (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports,
  moderator_id uuid NOT NULL REFERENCES moderators,
  previous_status text NOT NULL,
  status text NOT NULL,
  -- The reason given to the author, for the status 'actioned'.
  reason text,
  -- How many reports on the same target the decision changed.
  report_count integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moderation_log (report_id);
