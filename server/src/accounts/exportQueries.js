import { many } from "../db/statement.js";

// Each section of the account export is a query that takes $userId. A `media_id` column becomes `pictureUrl`.

export const PERSONAL_SECTIONS = {
  sessions: many(`SELECT last_seen_at FROM sessions WHERE user_id = $userId ORDER BY last_seen_at`),
  pictures: many(`
    SELECT id AS media_id, width, height, created_at FROM media WHERE owner_id = $userId ORDER BY created_at`),
  bookings: many(`
    SELECT a.id, b.name AS business_name, m.name AS staff_name, a.lines, a.price, b.currency, a.starts_at AS start,
      a.ends_at AS "end", b.timezone, a.status, a.cancelled_by, a.note, a.stars, a.created_at
    FROM appointments a JOIN businesses b ON b.id = a.business_id JOIN staff m ON m.id = a.staff_id
    WHERE a.client_id = $userId ORDER BY a.starts_at`),
  waitlist: many(`
    SELECT b.name AS business_name, w.date, ARRAY(SELECT name FROM services WHERE id = ANY(w.service_ids)) AS services
    FROM waitlist_entries w JOIN businesses b ON b.id = w.business_id WHERE w.user_id = $userId ORDER BY w.date`),
  follows: many(`
    SELECT b.name AS business_name, f.status, f.created_at
    FROM follows f JOIN businesses b ON b.id = f.business_id WHERE f.follower_id = $userId ORDER BY f.seq`),
  mutes: many(`
    SELECT b.name AS business_name
    FROM mutes m JOIN businesses b ON b.id = m.business_id WHERE m.user_id = $userId ORDER BY m.seq`),
  reports: many(`
    SELECT target_type, target_id, reason, text, status, created_at
    FROM reports WHERE reporter_id = $userId ORDER BY created_at`),
  notifications: many(`
    SELECT n.kind, b.name AS business_name, n.appointment_id, n.read, n.created_at
    FROM notices n LEFT JOIN businesses b ON b.id = n.business_id WHERE n.user_id = $userId ORDER BY n.seq`),
  memberships: many(`
    SELECT b.name AS business_name, m.name, m.weekly_hours, m.removed_at
    FROM staff m JOIN businesses b ON b.id = m.business_id WHERE m.user_id = $userId ORDER BY m.seq`),
};

const IS_OWNED = "business_id IN (SELECT id FROM businesses WHERE owner_id = $userId)";

export const BUSINESS_SECTIONS = {
  businesses: many(`
    SELECT id, name, category, address, postcode, locality, country, phone, exact_point AS point, timezone, currency,
      picture_id AS media_id, is_private, approve_bookings, hide_address, follower_count, rating_count, created_at
    FROM businesses WHERE owner_id = $userId ORDER BY created_at`),
  services: many(`
    SELECT id, business_id, name, duration_min, buffer_min, price, active FROM services WHERE ${IS_OWNED} ORDER BY seq`),
  staff: many(`
    SELECT id, business_id, name, service_ids::text[], weekly_hours, removed_at
    FROM staff WHERE ${IS_OWNED} ORDER BY seq`),
  timeOff: many(`
    SELECT business_id, staff_id, starts_at AS start, ends_at AS "end"
    FROM time_off WHERE ${IS_OWNED} ORDER BY starts_at`),
  clients: many(`
    SELECT id, business_id, name, phone, email, notes, walk_in, deleted, created_at
    FROM client_records WHERE ${IS_OWNED} ORDER BY folded_name`),
  appointments: many(`
    SELECT id, business_id, client_record_id, staff_id, lines, price, starts_at AS start, ends_at AS "end", status,
      cancelled_by, note, paid, no_charge, series_id, post_id, created_at
    FROM appointments WHERE ${IS_OWNED} ORDER BY starts_at`),
  cashEntries: many(`
    SELECT id, business_id, day_key, appointment_id, type, amount, method, description, created_at, voided_at, void_reason
    FROM cash_entries WHERE ${IS_OWNED} ORDER BY seq`),
  cashClosings: many(`
    SELECT business_id, day_key, totals, opening_float, counted_cash, closed_at, reopened_at
    FROM cash_closings WHERE ${IS_OWNED} ORDER BY seq`),
  posts: many(`
    SELECT id, business_id, kind, caption, service_id, staff_id, created_at FROM posts WHERE ${IS_OWNED} ORDER BY seq`),
  postPhotos: many(`
    SELECT post_id, position, media_id FROM post_photos JOIN posts p ON p.id = post_id
    WHERE ${IS_OWNED} ORDER BY p.seq, position`),
  followers: many(`
    SELECT f.business_id, u.display_name AS name, f.status, f.created_at
    FROM follows f JOIN users u ON u.id = f.follower_id WHERE ${IS_OWNED} ORDER BY f.seq`),
};
