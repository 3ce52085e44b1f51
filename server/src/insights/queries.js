import { MEMBER_TIME_OFF } from "../booking/calendarQueries.js";
import { epochMs, selectSpans } from "../db/fragments.js";
import { one } from "../db/statement.js";

const INCOME_IN_PERIOD = `
  e.business_id = $businessId AND e.day_key BETWEEN $from AND $to AND e.type = 'income' AND e.voided_at IS NULL`;

const VISITS_IN_PERIOD = `a.business_id = $businessId AND a.starts_at >= $earliest AND a.starts_at < $latest`;

const INCOME_BY_DAY = `
  SELECT coalesce(json_object_agg(day_key, amount), '{}')
  FROM (SELECT e.day_key, sum(e.amount)::text AS amount FROM cash_entries e WHERE ${INCOME_IN_PERIOD} GROUP BY 1) days`;

const INCOME_GROUPS = `
  SELECT coalesce(json_agg(json_build_object('staffId', staff_id, 'lines', lines, 'amount', amount)), '[]')
  FROM (
    SELECT a.staff_id, a.lines::jsonb, sum(e.amount)::text AS amount
    FROM cash_entries e LEFT JOIN appointments a ON a.id = e.appointment_id
    WHERE ${INCOME_IN_PERIOD} AND (e.day_key < $latestDate OR (e.day_key = $latestDate AND e.created_at < $latest))
    GROUP BY 1, 2
  ) income_groups`;

const SERVICE_NAMES = `SELECT coalesce(json_object_agg(id, name), '{}') FROM services WHERE business_id = $businessId`;

const TEAM = `
  SELECT coalesce(json_agg(json_build_object(
    'id', m.id, 'name', m.name, 'weeklyHours', m.weekly_hours, 'timeOff', ${MEMBER_TIME_OFF},
    'removedAt', ${epochMs("m.removed_at")},
    'firstBookingAt', (
      SELECT ${epochMs("min(starts_at)")} FROM appointments WHERE staff_id = m.id AND status <> 'cancelled'
    ),
    'booked', ${selectSpans(
      "starts_at",
      "ends_at",
      `appointments
      WHERE staff_id = m.id AND status <> 'cancelled'
        AND starts_at > $earliest::timestamptz - interval '26 hours' AND starts_at < $latest`,
    )}
  ) ORDER BY m.seq), '[]')
  FROM staff m WHERE m.business_id = $businessId`;

const VISIT_COUNTS = `
  SELECT json_build_object(
    'completedCount', count(*) FILTER (WHERE a.status = 'completed'),
    'noShowCount', count(*) FILTER (WHERE a.status = 'no_show'),
    'noShowValue', coalesce(sum(a.price) FILTER (WHERE a.status = 'no_show'), 0.00)::text
  )
  FROM appointments a WHERE ${VISITS_IN_PERIOD}`;

const CLIENT_COUNTS = `
  SELECT json_build_object(
    'newCount', count(*) FILTER (WHERE NOT is_returning), 'returningCount', count(*) FILTER (WHERE is_returning)
  )
  FROM (
    SELECT EXISTS (
      SELECT FROM appointments WHERE client_record_id = c.id AND status = 'completed' AND starts_at < $earliest
    ) AS is_returning
    FROM client_records c
    WHERE NOT c.walk_in
      AND c.id IN (SELECT a.client_record_id FROM appointments a WHERE ${VISITS_IN_PERIOD} AND a.status = 'completed')
  ) visitors`;

const POST_BOOKINGS = `
  SELECT coalesce(json_agg(json_build_object(
    'id', p.id, 'caption', p.caption, 'bookingCount', booked.count, 'bookedValue', booked.value::text,
    'mediaId', (SELECT media_id FROM post_photos WHERE post_id = p.id ORDER BY position LIMIT 1)
  ) ORDER BY booked.count DESC, booked.value DESC, p.seq DESC), '[]')
  FROM (
    SELECT post_id, count(*), sum(price) AS value FROM appointments
    WHERE business_id = $businessId AND post_id IS NOT NULL AND status <> 'cancelled'
      AND created_at >= $earliest AND created_at < $latest
    GROUP BY post_id
  ) booked JOIN posts p ON p.id = booked.post_id`;

/**
 * The raw figures for the dates $from to $to, between the instants $earliest and $latest (exclusive, on $latestDate).
 * One statement reads one snapshot, so the breakdowns add up even while entries are being added.
 */
export const findPeriodFigures = one(`
  SELECT (${INCOME_BY_DAY}) AS income_by_day, (${INCOME_GROUPS}) AS income_groups, (${SERVICE_NAMES}) AS service_names,
    (${TEAM}) AS team, (${VISIT_COUNTS}) AS visits, (${CLIENT_COUNTS}) AS clients, (${POST_BOOKINGS}) AS posts,
    (SELECT currency FROM businesses WHERE id = $businessId)`);
