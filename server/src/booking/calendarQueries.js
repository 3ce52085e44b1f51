import { selectSpans } from "../db/fragments.js";
import { many, one } from "../db/statement.js";

const selectTimeOff = (latest) =>
  selectSpans(
    "starts_at",
    "ends_at",
    `time_off
    WHERE business_id = m.business_id AND coalesce(staff_id, m.id) = m.id
      AND ends_at > $earliest AND starts_at < ${latest}`,
  );

/** When `staff m` is away or their business is closed, between $earliest and $latest. */
export const MEMBER_TIME_OFF = selectTimeOff("$latest");

/** `staff m` as the slot engine takes it, from $earliest to the SQL expression `latest`, without appointment $movingId. */
export const selectMemberCalendar = (latest) => `
  json_build_object(
    'id', m.id,
    'weeklyHours', m.weekly_hours,
    'timeOff', ${selectTimeOff(latest)},
    'booked', ${selectSpans(
      "starts_at",
      "blocked_until",
      `appointments
      WHERE staff_id = m.id AND status <> 'cancelled' AND id IS DISTINCT FROM $movingId
        AND starts_at > $earliest::timestamptz - interval '26 hours' AND starts_at < ${latest}
        AND blocked_until > $earliest`,
    )}
  )`;

export const MEMBER_CALENDAR = selectMemberCalendar("$latest");

// Whoever has an appointment may keep it when it moves, even if they no longer offer its services.
const CAN_TAKE_VISIT = `
  m.removed_at IS NULL AND m.id = coalesce($staffId, m.id)
  AND (m.service_ids @> $serviceIds::uuid[] OR m.id = $currentStaffId)`;

export const findOffer = one(`
  SELECT b.id AS business_id, b.timezone, b.approve_bookings,
    (
      SELECT json_agg(json_build_object(
        'id', id, 'name', name, 'durationMin', duration_min, 'bufferMin', buffer_min, 'price', price::text
      ))
      FROM services WHERE id = ANY($serviceIds::uuid[]) AND business_id = b.id AND active
    ) AS services,
    (SELECT json_agg(${MEMBER_CALENDAR} ORDER BY m.seq) FROM staff m WHERE m.business_id = b.id AND ${CAN_TAKE_VISIT}) AS team
  FROM services v JOIN businesses b ON b.id = v.business_id
  WHERE v.id = ($serviceIds::uuid[])[1] AND b.listed`);

export const lockMembersForVisit = many(`
  SELECT FROM staff m
  WHERE m.business_id = (SELECT business_id FROM services WHERE id = ($serviceIds::uuid[])[1]) AND ${CAN_TAKE_VISIT}
  ORDER BY m.id FOR NO KEY UPDATE`);

export const findMemberCalendar = one(`
  SELECT ${MEMBER_CALENDAR} AS calendar, b.timezone
  FROM staff m JOIN businesses b ON b.id = m.business_id
  WHERE m.id = $staffId AND m.business_id = $businessId AND m.removed_at IS NULL`);
