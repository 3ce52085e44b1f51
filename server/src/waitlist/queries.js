import { MEMBER_CALENDAR } from "../booking/calendarQueries.js";
import { many, one } from "../db/statement.js";

/** Whether the client of `waitlist_entries w` could still book its visit, given a free time. */
const IS_VALID = `(
  w.expires_at > $now
  AND EXISTS (SELECT FROM businesses WHERE id = w.business_id AND listed)
  AND NOT EXISTS (SELECT FROM blocks WHERE user_id = w.user_id AND business_id = w.business_id)
  AND NOT EXISTS (SELECT FROM services WHERE id = ANY(w.service_ids) AND NOT active)
  AND (w.staff_id IS NULL OR EXISTS (
    SELECT FROM staff WHERE id = w.staff_id AND removed_at IS NULL AND service_ids @> w.service_ids
  ))
)`;

const SERVICES = `(
  SELECT json_agg(json_build_object(
    'id', v.id, 'name', v.name, 'durationMin', v.duration_min, 'bufferMin', v.buffer_min, 'price', v.price::text
  ) ORDER BY position)
  FROM unnest(w.service_ids) WITH ORDINALITY AS requested (id, position) JOIN services v USING (id)
)`;

export const findUserEntries = many(`
  SELECT w.id, w.business_id, w.service_ids, w.staff_id, w.date, w.created_at, ${SERVICES} AS services,
    b.name AS business_name, b.picture_id, m.name AS staff_name
  FROM waitlist_entries w
  JOIN businesses b ON b.id = w.business_id
  LEFT JOIN staff m ON m.id = w.staff_id
  WHERE w.user_id = $userId AND ${IS_VALID}
  ORDER BY w.date, w.created_at, w.id`);

export const lockUser = one(`SELECT id FROM users WHERE id = $userId AND deleted_at IS NULL FOR NO KEY UPDATE`);

export const upsertEntry = one(`
  INSERT INTO waitlist_entries (user_id, business_id, service_ids, staff_id, date, expires_at, created_at)
  VALUES ($userId, $businessId, $serviceIds, $staffId, $date, $expiresAt, $now)
  ON CONFLICT (user_id, date, service_ids, coalesce(staff_id, business_id)) DO UPDATE SET expires_at = $expiresAt
  RETURNING id`);

/** A row for each distinct search at the business, however many clients are waiting for it. */
export const findSearches = many(`
  SELECT w.date, w.service_ids, w.staff_id, b.timezone, ${SERVICES} AS services, array_agg(w.id) AS entry_ids
  FROM waitlist_entries w JOIN businesses b ON b.id = w.business_id
  WHERE w.business_id = $businessId
  GROUP BY w.date, w.service_ids, w.staff_id, b.timezone
  ORDER BY w.date`);

export const findTeamCalendars = many(`
  SELECT m.id, m.service_ids, ${MEMBER_CALENDAR} AS calendar
  FROM staff m WHERE m.business_id = $businessId AND m.removed_at IS NULL`);

export const deleteEntries = many(`
  DELETE FROM waitlist_entries w WHERE w.id = ANY($entryIds)
  RETURNING w.user_id, w.business_id, w.service_ids, w.staff_id, w.date, ${SERVICES} AS services`);

export const deleteInvalidEntries = many(`
  DELETE FROM waitlist_entries w WHERE w.business_id = $businessId AND NOT ${IS_VALID} RETURNING w.user_id`);

export const deleteUserEntry = one(`
  DELETE FROM waitlist_entries WHERE id = $entryId AND user_id = $userId RETURNING id`);

export const deleteUserEntriesAtBusiness = many(`
  DELETE FROM waitlist_entries WHERE user_id = $userId AND business_id = $businessId RETURNING id`);

export const deleteEntriesForVisit = many(`
  DELETE FROM waitlist_entries WHERE user_id = $userId AND date = $date AND service_ids <@ $serviceIds::uuid[]
  RETURNING id`);

export const deleteExpiredEntries = many(`DELETE FROM waitlist_entries WHERE expires_at <= $now`);
