import { EARTH_RADIUS_KM } from "@citrine/core/distance";

import { MEMBER_TIME_OFF, selectMemberCalendar } from "../booking/calendarQueries.js";
import { BUSINESS_COLUMNS } from "../businesses/queries.js";
import { many } from "../db/statement.js";
import { excludeBlockedViewer, notReportedByViewer } from "../showcase/visibility.js";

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
            AND ${notReportedByViewer("id")}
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

const HAS_HOURS = "m.removed_at IS NULL AND m.weekly_hours::text <> '[]'";
const OFFERS_SERVICE = "v.business_id = m.business_id AND v.active AND v.id = ANY(m.service_ids)";

/** A row for each of `businessIds`, in order. */
export const findMenus = many(`
  SELECT (
    SELECT json_agg(json_build_object(
      'id', v.id, 'name', v.name, 'durationMin', v.duration_min, 'price', v.price::text,
      'isOffered', EXISTS (SELECT FROM staff m WHERE ${HAS_HOURS} AND ${OFFERS_SERVICE})
    ) ORDER BY v.seq)
    FROM services v WHERE v.business_id = wanted.id AND v.active
  ) AS services
  FROM unnest($businessIds::uuid[]) WITH ORDINALITY AS wanted (id, position)
  ORDER BY position`);

/**
 * A row for each of `businessIds`, in order. `lengths` are a member's [duration, clean-up] minutes for the business's
 * entry in `serviceIds`. Where that is null they are those of the shortest services, which fit wherever any does.
 * Calendars cover such visits that start between `earliest` and `latest`. `team` is null where nobody could take one,
 * and at a business that has blocked `viewerId`.
 */
export const findTeamCalendars = many(`
  SELECT (
    SELECT json_agg(json_build_object('calendar', ${selectMemberCalendar("visits.latest_end")}, 'lengths', lengths))
    FROM staff m, LATERAL (
      SELECT array_agg(ARRAY[duration_min, buffer_min]) AS lengths,
        $latest::timestamptz + max(duration_min + buffer_min) * interval '1 minute' AS latest_end
      FROM (
        SELECT min(v.duration_min) AS duration_min, v.buffer_min FROM services v
        WHERE ${OFFERS_SERVICE} AND v.id = coalesce(requested.service_id, v.id)
        GROUP BY v.buffer_min
      ) AS shortest
    ) AS visits
    WHERE m.business_id = requested.business AND ${HAS_HOURS} AND ${excludeBlockedViewer("m.business_id")}
      AND lengths IS NOT NULL
  ) AS team
  FROM unnest($businessIds::uuid[], $serviceIds::uuid[]) WITH ORDINALITY AS requested (business, service_id, position)
  ORDER BY position`);

export const findWorkingTeam = many(`
  SELECT b.timezone, m.weekly_hours, ${MEMBER_TIME_OFF} AS time_off,
    ARRAY(SELECT v.id::text FROM services v WHERE ${OFFERS_SERVICE} ORDER BY v.seq) AS service_ids
  FROM staff m JOIN businesses b ON b.id = m.business_id
  WHERE m.business_id = $businessId AND ${HAS_HOURS}
  ORDER BY m.seq`);
