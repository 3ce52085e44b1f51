CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE client_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid REFERENCES users,
  name text NOT NULL,
  folded_name text COLLATE "C" NOT NULL,
  phone text,
  email text,
  notes text NOT NULL DEFAULT '',
  -- The one hidden record that holds a business's nameless visits.
  walk_in boolean NOT NULL DEFAULT false,
  -- The person left or was erased; the record stays, nameless, for its appointments.
  deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX client_records_one_per_account ON client_records (user_id, business_id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX client_records_one_walk_in ON client_records (business_id) WHERE walk_in;
-- Holds all that a search or an import compares, so neither reads the table.
CREATE INDEX client_records_by_name ON client_records (business_id, folded_name, id) INCLUDE (phone, email)
  WHERE NOT walk_in AND NOT deleted;

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  client_id uuid REFERENCES users,
  client_record_id uuid NOT NULL REFERENCES client_records,
  staff_id uuid NOT NULL REFERENCES staff,
  -- [{serviceId, name, durationMin, price}], copied when booked.
  lines json NOT NULL,
  price numeric(12, 2) NOT NULL CHECK (price >= 0),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  -- The end plus clean-up time. Calendar queries rely on the bound to know how far back to look.
  blocked_until timestamptz NOT NULL CHECK (blocked_until BETWEEN ends_at AND starts_at + interval '26 hours'),
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'completed', 'no_show', 'cancelled')),
  cancelled_by text CHECK (cancelled_by IN ('client', 'business')),
  note text NOT NULL DEFAULT '',
  -- The business waived the price, so the visit counts as zero unless income is linked to it.
  no_charge boolean NOT NULL DEFAULT false,
  -- Its linked income, kept by a trigger on cash_entries, so that unpaid visits are found without reading the rest.
  paid numeric(16, 2) NOT NULL DEFAULT 0 CHECK (paid >= 0),
  awaits_payment boolean NOT NULL
    GENERATED ALWAYS AS (status = 'completed' AND price > 0 AND paid = 0 AND NOT no_charge) STORED,
  -- The client's rating. It is also counted in the business's rating_count and rating_stars.
  stars smallint CHECK (stars BETWEEN 1 AND 5),
  -- Shared by the visits of a repeating booking.
  series_id uuid,
  interval_weeks smallint CHECK ((interval_weeks IS NULL) = (series_id IS NULL)),
  -- Counts changes of time and status.
  revision integer NOT NULL DEFAULT 0,
  -- When the next reminder falls due.
  remind_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT appointments_never_overlap
    EXCLUDE USING gist (staff_id WITH =, tstzrange(starts_at, blocked_until) WITH &&) WHERE (status <> 'cancelled')
);
CREATE INDEX appointments_by_staff ON appointments (staff_id, starts_at) INCLUDE (blocked_until, id)
  WHERE status <> 'cancelled';
CREATE INDEX appointments_by_business ON appointments (business_id, starts_at);
CREATE INDEX appointments_by_client ON appointments (client_id, starts_at) WHERE client_id IS NOT NULL;
CREATE INDEX appointments_by_record ON appointments (client_record_id, starts_at);
CREATE INDEX appointments_by_series ON appointments (series_id, starts_at) WHERE series_id IS NOT NULL;
CREATE INDEX appointments_pending ON appointments (business_id, starts_at) WHERE status = 'pending';
CREATE INDEX appointments_awaiting_payment ON appointments (business_id, starts_at, id) WHERE awaits_payment;
CREATE INDEX appointments_to_remind ON appointments (remind_at) WHERE remind_at IS NOT NULL;
