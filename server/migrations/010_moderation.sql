CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('post', 'story', 'business')),
  target_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('spam', 'offensive', 'fake', 'other')),
  text text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'reviewed', 'actioned')),
  created_at timestamptz NOT NULL,
  CONSTRAINT reports_one_per_reporter UNIQUE (reporter_id, target_id)
);
