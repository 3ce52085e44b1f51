import { BUSINESS_COLUMNS } from "../businesses/queries.js";
import { many } from "../db/statement.js";
import { EARTH_RADIUS_KM } from "../places/geometry.js";

// The haversine formula, with cosines: PostgreSQL refuses the square of a tiny sine as an underflow.
const DISTANCE_KM = `
  ${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1,
    (1 - cosd(lat - $lat) + cosd(lat) * cosd($lat) * (1 - cosd(lng - $lng))) / 2
  )))`;

/**
 * Tries each of `radii` in turn, within its cells in `covers`, and stops at the first that holds `count` businesses.
 * OFFSET 0 keeps the planner to one index range per cell.
 */
const nearestWhere = (condition) =>
  many(`
  WITH RECURSIVE search (ring, ids) AS (
    SELECT 0, '{}'::uuid[]
    UNION ALL
    SELECT ring + 1, ARRAY(
      SELECT id
      FROM string_to_table(($covers::text[])[ring + 1], ' ') AS cell,
        LATERAL (
          SELECT id, ${DISTANCE_KM} AS km FROM businesses
          WHERE listed AND geohash >= cell AND geohash < cell || '~'
            AND ($category::text IS NULL OR category = $category) AND ${condition}
          OFFSET 0
        ) AS candidate
      WHERE km <= ($radii::float8[])[ring + 1] AND ($afterKm::float8 IS NULL OR (km, id) > ($afterKm, $afterId))
      ORDER BY km, id
      LIMIT $count::integer
    )
    FROM search
    WHERE cardinality(ids) < $count::integer AND ring < cardinality($radii::float8[])
  )
  SELECT ${BUSINESS_COLUMNS}, ${DISTANCE_KM} AS distance_km
  FROM businesses b
  WHERE b.id = ANY ((SELECT ids FROM search ORDER BY ring DESC LIMIT 1)::uuid[])
  ORDER BY distance_km, b.id`);

// Without words to match, the index alone picks the page.
export const findNearest = nearestWhere("true");

export const findNearestMatching = nearestWhere("search_text LIKE ALL ($patterns)");
