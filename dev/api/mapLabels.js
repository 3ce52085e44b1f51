import * as z from "zod";

const degrees = z.coerce.number().catch(0);
const box = z.tuple([degrees, degrees, degrees, degrees]);

const LARGEST_PLACES_IN = `
  SELECT name, lat, lng FROM towns
  WHERE lat BETWEEN $1::float8 AND $2::float8 AND lng BETWEEN $3::float8 AND $4::float8 AND NOT is_alias
  ORDER BY population DESC LIMIT 60`;

/** The names that the browser's map shows in place of tiles. */
export const mapLabels =
  (db) =>
  async ({ query: { south, north, west, east } }, response) =>
    response.json({ items: (await db.query(LARGEST_PLACES_IN, box.parse([south, north, west, east]))).rows });
