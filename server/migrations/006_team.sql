-- A member has at most one invite, whose code stands here only as a keyed hash. Using it deletes it.
CREATE TABLE invites (
  staff_id uuid PRIMARY KEY REFERENCES staff ON DELETE CASCADE,
  code_hash text COLLATE "C" NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE wrong_invite_tries (
  user_hash text COLLATE "C" NOT NULL,
  ip_hash text COLLATE "C" NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON wrong_invite_tries (user_hash, created_at);
CREATE INDEX ON wrong_invite_tries (ip_hash, created_at);

-- Bookings that new hours or time off have left uncovered, until the owner deals with them.
CREATE TABLE booking_clashes (
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('outside_hours', 'time_off')),
  business_id uuid NOT NULL,
  -- Where the booking stood. Once it has moved, the row no longer applies.
  staff_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  PRIMARY KEY (appointment_id, reason)
);
CREATE INDEX ON booking_clashes (business_id);
CREATE INDEX ON booking_clashes (ends_at);
