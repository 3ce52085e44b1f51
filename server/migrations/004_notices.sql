-- A notice holds references, not names: it is worded when it is read.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  business_id uuid,
  appointment_id uuid REFERENCES appointments ON DELETE CASCADE,
  -- The revision that the notice describes. A delayed e-mail or SMS copy is dropped once there is a newer one.
  appointment_revision integer,
  staff_id uuid,
  -- The user whom it is about, where no appointment names them.
  person_id uuid,
  -- The id of the reminder that it delivers, which the phone also uses for its local copy.
  reminder_id text,
  -- What was true when it was sent and is not personal, such as the start.
  facts jsonb NOT NULL DEFAULT '{}',
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notices_by_reader ON notices (user_id, seq);
CREATE INDEX notices_unread ON notices (user_id) WHERE NOT read;
CREATE INDEX ON notices (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE UNIQUE INDEX notices_one_per_reminder ON notices (reminder_id) WHERE reminder_id IS NOT NULL;

-- E-mail and SMS copies on their way to the job queue. Adding a job sends a NOTIFY, whose lock would make the commits of
-- all bookings wait for each other, so jobs are added later, in batches.
CREATE TABLE pending_copies (
  notice_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('mail', 'sms'))
);
