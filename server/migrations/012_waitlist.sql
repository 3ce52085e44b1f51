-- A client's request to be told when a visit fits on a date. It is deleted when its notice is sent.
CREATE TABLE waitlist_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  -- In the order of the visit.
  service_ids uuid[] NOT NULL,
  -- NULL means any team member.
  staff_id uuid REFERENCES staff ON DELETE CASCADE,
  date date NOT NULL,
  -- The end of `date` in the business's time zone.
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX waitlist_entries_one_per_search
  ON waitlist_entries (user_id, date, service_ids, coalesce(staff_id, business_id));
CREATE INDEX ON waitlist_entries (business_id);
CREATE INDEX ON waitlist_entries (expires_at);

-- Queues `checkWaitlist` for the business in the column named by the trigger's argument, if anyone is waiting there.
-- Triggers catch every write that can free a time or invalidate an entry, whichever use case makes it.
CREATE FUNCTION enqueue_waitlist_check() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_business_id uuid := to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0];
BEGIN
  IF EXISTS (SELECT FROM waitlist_entries WHERE business_id = changed_business_id) THEN
    PERFORM graphile_worker.add_job('checkWaitlist', json_build_object('businessId', changed_business_id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_waitlist AFTER UPDATE OF status, staff_id, starts_at, blocked_until ON appointments
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('business_id');
CREATE TRIGGER check_waitlist AFTER INSERT OR UPDATE OF service_ids, weekly_hours, removed_at ON staff
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('business_id');
CREATE TRIGGER check_waitlist AFTER UPDATE OR DELETE ON time_off
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('business_id');
CREATE TRIGGER check_waitlist AFTER UPDATE OF duration_min, buffer_min, active ON services
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('business_id');
CREATE TRIGGER check_waitlist AFTER INSERT ON blocks
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('business_id');
CREATE TRIGGER check_waitlist AFTER UPDATE OF timezone, suspended_at, erased_at ON businesses
  FOR EACH ROW EXECUTE FUNCTION enqueue_waitlist_check('id');
