-- A day's row is also its lock: entries, voids, closing and reopening take turns on it.
CREATE TABLE cash_days (
  business_id uuid NOT NULL REFERENCES businesses,
  day_key date NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (business_id, day_key)
);

-- Never edited or deleted: a wrong entry is voided.
CREATE TABLE cash_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  day_key date NOT NULL,
  appointment_id uuid REFERENCES appointments,
  type text NOT NULL CHECK (type IN ('income', 'expense')),
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'transfer', 'other')),
  description text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text CHECK ((void_reason IS NULL) = (voided_at IS NULL)),
  FOREIGN KEY (business_id, day_key) REFERENCES cash_days ON DELETE CASCADE
);
CREATE INDEX cash_entries_by_day ON cash_entries (business_id, day_key, seq);
CREATE INDEX cash_entries_by_appointment ON cash_entries (appointment_id) INCLUDE (type, amount, voided_at)
  WHERE appointment_id IS NOT NULL;

-- Each closing of a day, with the figures of that moment and when it was undone.
CREATE TABLE cash_closings (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  day_key date NOT NULL,
  totals json NOT NULL,
  opening_float numeric(12, 2) NOT NULL CHECK (opening_float >= 0),
  counted_cash numeric(12, 2) CHECK (counted_cash >= 0),
  closed_at timestamptz NOT NULL,
  reopened_at timestamptz,
  PRIMARY KEY (business_id, day_key, seq),
  FOREIGN KEY (business_id, day_key) REFERENCES cash_days ON DELETE CASCADE
);

-- Keeps appointments.paid true, whoever writes an entry. Taking money for a visit also ends its "no charge".
CREATE FUNCTION count_payment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  counts_now integer := (NEW.voided_at IS NULL)::integer;
  counted_before integer := (TG_OP = 'UPDATE' AND OLD.voided_at IS NULL)::integer;
BEGIN
  UPDATE appointments SET paid = paid + NEW.amount * (counts_now - counted_before), no_charge = false
  WHERE id = NEW.appointment_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_payment AFTER INSERT OR UPDATE OF voided_at ON cash_entries
  FOR EACH ROW WHEN (NEW.type = 'income' AND NEW.appointment_id IS NOT NULL) EXECUTE FUNCTION count_payment();
