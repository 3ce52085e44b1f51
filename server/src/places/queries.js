import { many, one } from "../db/statement.js";

const PLACE_COLUMNS = "key, name, country, region, region_code, lat, lng";
const MOST_MATCHES = 100;

// From the US, Toledo is in Ohio but Madrid is still in Spain. A town's own name counts for more than its others.
const WEIGHT = `
  (population + 1)::float8 * CASE WHEN country = $country THEN 100 ELSE 1 END * CASE WHEN is_alias THEN 1 ELSE 5 END`;

export const findTownsStartingWith = many(`
  SELECT ${PLACE_COLUMNS} FROM towns
  WHERE key >= $prefix AND key < $prefix || '~'
  ORDER BY key = $prefix DESC, ${WEIGHT} DESC, key, lat
  LIMIT ${MOST_MATCHES}`);

export const findTowns = many(`
  SELECT ${PLACE_COLUMNS} FROM towns
  WHERE key = ANY($keys)
  ORDER BY length(key) DESC, ${WEIGHT} DESC, lat`);

// A town reaches further the more people it has, so the edge of a city is not named after the village beside it.
export const findTownsAround = many(`
  SELECT name, country, lat, lng FROM towns
  WHERE lat BETWEEN $south::float8 AND $north::float8 AND lng BETWEEN $west::float8 AND $east::float8
    AND NOT is_alias AND NOT is_district
  ORDER BY (point(lat, lng * cosd($lat)) <-> point($lat, $lng * cosd($lat))) / greatest(population, 500)::float8 ^ 0.4
  LIMIT 20`);

export const findPostcodesLike = many(`
  SELECT ${PLACE_COLUMNS}, postcode FROM postcodes
  WHERE key = ANY($keys) OR key = ANY($guesses) OR (key >= $prefix AND key < $prefix || '~')
  ORDER BY key = ANY($keys) DESC, country = $country DESC, key = ANY($guesses) DESC, population DESC, key, name
  LIMIT ${MOST_MATCHES}`);

export const findPostcodes = many(`
  SELECT ${PLACE_COLUMNS}, postcode FROM postcodes
  WHERE key = ANY($keys) AND country = $country
  ORDER BY length(key) DESC, array_position($keys, key), population DESC, name`);

export const findLocale = one(`SELECT locale FROM users WHERE id = $userId`);

export const hasPostcodes = one(`SELECT EXISTS (SELECT FROM postcodes WHERE country = $country)`);

export const hasTowns = one(`SELECT EXISTS (SELECT FROM towns)`);

const insertInto = (table) => many(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $json)`);
export const insertTowns = insertInto("towns");
export const insertPostcodes = insertInto("postcodes");

/** Loaders take turns; look-ups carry on. */
export const lockPlaces = many(`LOCK TABLE towns, postcodes IN EXCLUSIVE MODE`);

export const deletePostcodes = many(`DELETE FROM postcodes WHERE country = ANY($countries)`);

export const analysePlaces = many(`ANALYZE towns (key, lat, lng, is_alias, is_district), postcodes (key, country)`);
