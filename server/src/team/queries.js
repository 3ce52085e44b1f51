import { selectSpans } from "../db/fragments.js";
import { many, one } from "../db/statement.js";

const MEMBER = `
  SELECT m.id, m.business_id, m.user_id, m.name, m.service_ids::text[], m.weekly_hours, u.avatar_id,
    (SELECT expires_at FROM invites WHERE staff_id = m.id) AS invite_expires_at,
    ${selectSpans("starts_at", "ends_at", `time_off WHERE business_id = m.business_id AND staff_id = m.id`)} AS time_off
  FROM staff m LEFT JOIN users u ON u.id = m.user_id
  WHERE m.removed_at IS NULL`;

export const findMember = one(`${MEMBER} AND m.id = $staffId`);
export const findTeam = many(`${MEMBER} AND m.business_id = $businessId ORDER BY m.seq`);

// Whatever books a member or changes when they work locks their row first; several rows in id order.
export const lockMembers = many(`
  SELECT id, business_id, user_id, removed_at FROM staff WHERE id = ANY($staffIds) ORDER BY id FOR NO KEY UPDATE`);

export const lockWholeTeam = many(`
  SELECT id FROM staff WHERE business_id = $businessId AND removed_at IS NULL ORDER BY id FOR NO KEY UPDATE`);

export const countTeam = one(`SELECT count(*) FROM staff WHERE business_id = $businessId AND removed_at IS NULL`);

export const countOwnServices = one(`
  SELECT count(*) FROM services WHERE business_id = $businessId AND id = ANY($serviceIds)`);

export const insertMember = one(`
  INSERT INTO staff (business_id, user_id, name) VALUES ($businessId, $userId, $name) RETURNING id`);

export const updateMember = many(`
  UPDATE staff
  SET name = coalesce($name, name), service_ids = coalesce($serviceIds, service_ids),
    weekly_hours = coalesce($weeklyHours, weekly_hours)
  WHERE id = $staffId`);

export const markRemoved = many(`
  WITH uninvited AS (DELETE FROM invites WHERE staff_id = $staffId),
    freed AS (DELETE FROM time_off WHERE business_id = $businessId AND staff_id = $staffId AND ends_at > $now)
  UPDATE staff SET removed_at = $now WHERE id = $staffId`);

export const lockLiveAppointments = many(`
  SELECT FROM appointments WHERE staff_id = $staffId AND status IN ('pending', 'confirmed')
  ORDER BY id FOR NO KEY UPDATE`);

export const deleteWorkCopies = many(`
  WITH replies AS (DELETE FROM saved_replies WHERE user_id = $userId AND reply ->> 'staffId' = $staffId)
  DELETE FROM notices WHERE user_id = $userId AND business_id = $businessId AND kind = ANY($workKinds)`);
