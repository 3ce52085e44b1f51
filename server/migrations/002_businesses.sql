CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  category text NOT NULL,
  address text NOT NULL,
  postcode text,
  locality text,
  country text NOT NULL,
  phone text NOT NULL,
  exact_point jsonb NOT NULL,
  -- What everyone sees and searches by: the exact point, or a coarse one for a home.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  geohash text COLLATE "C" NOT NULL,
  timezone text NOT NULL,
  currency text NOT NULL,
  picture_id uuid REFERENCES media,
  is_private boolean NOT NULL DEFAULT false,
  approve_bookings boolean NOT NULL DEFAULT false,
  hide_address boolean NOT NULL DEFAULT false,
  -- The folded names of the business and its active services.
  search_text text NOT NULL,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  rating_count integer NOT NULL DEFAULT 0,
  rating_stars integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  erased_at timestamptz,
  listed boolean NOT NULL GENERATED ALWAYS AS (suspended_at IS NULL AND erased_at IS NULL) STORED,
  CHECK (approve_bookings OR NOT hide_address)
);
CREATE INDEX ON businesses (owner_id);
CREATE INDEX ON businesses (picture_id) WHERE picture_id IS NOT NULL;
CREATE TRIGGER release_picture AFTER UPDATE OF picture_id ON businesses
  FOR EACH ROW EXECUTE FUNCTION release_media('picture_id');
CREATE INDEX businesses_nearby ON businesses (geohash) INCLUDE (id, lat, lng, category) WHERE listed;

CREATE TABLE services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 480 AND duration_min % 5 = 0),
  buffer_min integer NOT NULL DEFAULT 0 CHECK (buffer_min BETWEEN 0 AND 120),
  price numeric(12, 2) NOT NULL CHECK (price >= 0),
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON services (business_id, seq);

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid REFERENCES users,
  name text NOT NULL,
  service_ids uuid[] NOT NULL DEFAULT '{}',
  weekly_hours json NOT NULL DEFAULT '[]',
  removed_at timestamptz
);
CREATE INDEX ON staff (business_id, seq);
CREATE UNIQUE INDEX staff_one_place_per_team ON staff (user_id, business_id) WHERE removed_at IS NULL;

-- Without a staff_id, the whole business is closed.
CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  staff_id uuid REFERENCES staff,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at)
);
CREATE INDEX ON time_off (business_id, ends_at);
