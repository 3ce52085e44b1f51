import { MEMBER_CALENDAR } from "../booking/calendarQueries.js";
import { selectAppointments } from "../booking/queries.js";
import { selectSpans } from "../db/fragments.js";
import { many } from "../db/statement.js";

const COMING = `
  a.status IN ('pending', 'confirmed') AND a.ends_at > $now AND a.starts_at > $now::timestamptz - interval '26 hours'`;

export const findSchedules = many(`
  SELECT m.id, m.user_id, m.weekly_hours, b.timezone,
    ${selectSpans(
      "starts_at",
      "ends_at",
      `time_off
      WHERE business_id = m.business_id AND coalesce(staff_id, m.id) = m.id AND ends_at > $now`,
    )} AS time_off
  FROM staff m JOIN businesses b ON b.id = m.business_id
  WHERE m.business_id = $businessId AND m.id = coalesce($staffId, m.id) AND m.removed_at IS NULL`);

export const findComingBookings = many(`
  SELECT a.id, a.staff_id, a.starts_at AS start, a.ends_at AS "end" FROM appointments a
  WHERE a.staff_id = ANY($staffIds) AND ${COMING} ORDER BY a.starts_at, a.id`);

// Keeps the new clashes, and forgets those of these members that no longer hold.
export const saveClashes = many(`
  WITH clash AS (
    SELECT * FROM json_to_recordset($clashes)
      AS given (id uuid, reason text, "staffId" uuid, start timestamptz, "end" timestamptz, "isNew" boolean)
  ), ended AS (
    DELETE FROM booking_clashes
    WHERE business_id = $businessId AND staff_id = ANY($staffIds)
      AND (appointment_id, reason) NOT IN (SELECT id, reason FROM clash)
  )
  INSERT INTO booking_clashes (appointment_id, reason, business_id, staff_id, starts_at, ends_at)
  SELECT id, reason, $businessId, "staffId", start, "end" FROM clash WHERE "isNew"
  ON CONFLICT (appointment_id, reason) DO UPDATE
  SET staff_id = excluded.staff_id, starts_at = excluded.starts_at, ends_at = excluded.ends_at`);

export const deleteClashes = many(`
  DELETE FROM booking_clashes WHERE business_id = $businessId AND appointment_id = $appointmentId`);

export const deletePastClashes = many(`DELETE FROM booking_clashes WHERE ends_at <= $now`);

// A removed member's bookings need no row, so they are listed however that member came to leave.
export const findAffected = many(`
  WITH cause AS (
    SELECT a.id, a.starts_at, k.reason
    FROM booking_clashes k JOIN appointments a
      ON (a.id, a.staff_id, a.starts_at, a.ends_at) = (k.appointment_id, k.staff_id, k.starts_at, k.ends_at)
    WHERE k.business_id = $businessId AND ${COMING}
    UNION ALL
    SELECT a.id, a.starts_at, 'member_removed'
    FROM staff m JOIN appointments a ON a.staff_id = m.id
    WHERE m.business_id = $businessId AND m.removed_at IS NOT NULL AND ${COMING}
  ), affected AS (
    SELECT id, starts_at, count(*) OVER () AS total,
      (array_agg(reason ORDER BY array_position(ARRAY['member_removed', 'time_off'], reason)))[1] AS reason
    FROM cause WHERE $appointmentIds::uuid[] IS NULL OR id = ANY($appointmentIds)
    GROUP BY id, starts_at
  ), page AS (
    SELECT * FROM affected WHERE $id::uuid IS NULL OR (starts_at, id) > ($start, $id)
    ORDER BY starts_at, id LIMIT $limit + 1
  )
  SELECT booking.*, page.reason, page.total FROM page JOIN (${selectAppointments()}) booking USING (id)
  ORDER BY page.starts_at, page.id`);

export const lockAppointments = many(`
  SELECT FROM appointments WHERE id = ANY($appointmentIds) AND business_id = $businessId
  ORDER BY id FOR NO KEY UPDATE`);

export const findTeamCalendars = many(`
  SELECT m.name, m.service_ids::text[], ${MEMBER_CALENDAR} AS calendar FROM staff m
  WHERE m.business_id = $businessId AND m.removed_at IS NULL ORDER BY m.seq`);
