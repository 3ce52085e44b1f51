-- One row for each name that a town can be found by.
CREATE TABLE towns (
  lat real NOT NULL,
  lng real NOT NULL,
  population integer NOT NULL,
  is_alias boolean NOT NULL,
  is_district boolean NOT NULL,
  key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  country text NOT NULL,
  region text,
  region_code text
);
CREATE INDEX ON towns (key);
CREATE INDEX ON towns (lat, lng) WHERE NOT is_alias AND NOT is_district;

-- A code that several towns share may have a row for each.
CREATE TABLE postcodes (
  lat real NOT NULL,
  lng real NOT NULL,
  population integer NOT NULL,
  key text COLLATE "C" NOT NULL,
  postcode text NOT NULL,
  name text NOT NULL,
  country text NOT NULL,
  region text,
  region_code text
);
CREATE INDEX ON postcodes (key);
