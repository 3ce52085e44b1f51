import { many, one } from "../db/statement.js";

/** Appointment `later` is a confirmed visit that comes after appointment `a` in the same series. */
export const FOLLOWS_IN_SERIES = `
  later.series_id = a.series_id AND later.starts_at > a.starts_at AND later.id <> a.id AND later.status = 'confirmed'`;

const SERIES = `
  CASE WHEN a.series_id IS NOT NULL THEN json_build_object(
    'id', a.series_id, 'intervalWeeks', a.interval_weeks,
    'followingCount', (SELECT count(*) FROM appointments later WHERE ${FOLLOWS_IN_SERIES})
  ) END`;

/** What `presentAppointment` needs for the owner and staff. */
export const TEAM_COLUMNS = `
  a.id, a.business_id, a.client_id, a.client_record_id, a.staff_id, a.lines, a.price, a.starts_at AS start,
  a.ends_at AS "end", a.blocked_until, a.status, a.cancelled_by, a.note, a.created_at, a.paid, a.no_charge,
  a.awaits_payment, a.post_id, a.look_media_id, ${SERIES} AS series, m.name AS staff_name, b.timezone, b.currency,
  c.name AS client_name, c.phone AS client_phone, c.deleted AS client_deleted, c.walk_in`;

const ALL_COLUMNS = `
  ${TEAM_COLUMNS}, a.stars, a.revision, CASE WHEN m.removed_at IS NULL THEN m.user_id END AS staff_user_id,
  b.owner_id, b.name AS business_name, b.phone AS business_phone, b.picture_id, b.listed, b.address, b.postcode,
  b.locality, b.exact_point, b.lat, b.lng, b.hide_address,
  EXISTS (SELECT FROM reports WHERE reporter_id = a.client_id AND target_id = b.id) AS is_reported_by_client`;

/** Selects `columns` for the appointments in the table or CTE named `source`. */
export const selectAppointments = (source = "appointments", columns = ALL_COLUMNS) => `
  SELECT ${columns}
  FROM ${source} a
  JOIN businesses b ON b.id = a.business_id
  JOIN staff m ON m.id = a.staff_id
  JOIN client_records c ON c.id = a.client_record_id`;

export const findAppointment = one(`${selectAppointments()} WHERE a.id = $appointmentId`);

export const lockAppointment = many(`SELECT FROM appointments WHERE id = $appointmentId FOR NO KEY UPDATE`);

export const UPCOMING = `a.status IN ('pending', 'confirmed') AND a.ends_at > $now`;

export const findUpcoming = many(`
  ${selectAppointments()}
  WHERE a.client_id = $userId AND ${UPCOMING} AND ($id::uuid IS NULL OR (a.starts_at, a.id) > ($start, $id))
  ORDER BY a.starts_at, a.id LIMIT $limit + 1`);

export const findPast = many(`
  ${selectAppointments()}
  WHERE a.client_id = $userId AND NOT (${UPCOMING}) AND ($id::uuid IS NULL OR (a.starts_at, a.id) < ($start, $id))
  ORDER BY a.starts_at DESC, a.id DESC LIMIT $limit + 1`);

export const lockLapsedRequests = many(`
  WITH lapsed AS (
    SELECT * FROM appointments WHERE status = 'pending' AND starts_at <= $now LIMIT 200 FOR NO KEY UPDATE SKIP LOCKED
  ) ${selectAppointments("lapsed")}`);

export const insertAppointment = one(`
  WITH saved AS (
    INSERT INTO appointments (
      business_id, client_id, client_record_id, staff_id, lines, price, starts_at, ends_at, blocked_until, status, note,
      series_id, interval_weeks, remind_at, post_id, look_media_id, created_at
    ) VALUES (
      $businessId, $clientId, $clientRecordId, $staffId, $lines, $price, $start, $end, $blockedUntil, $status, $note,
      $seriesId, $intervalWeeks, $remindAt, $postId, $lookMediaId, $now
    ) RETURNING *
  )
  SELECT appointment.*, EXISTS (SELECT FROM waitlist_entries WHERE user_id = $clientId) AS has_waitlist_entries,
    (
      SELECT count(*) FROM appointments
      WHERE client_record_id = $clientRecordId AND starts_at >= $now AND status IN ('pending', 'confirmed')
        AND series_id IS NULL
    ) AS other_future_booking_count
  FROM (${selectAppointments("saved")}) appointment`);

export const updateAppointment = one(`
  WITH saved AS (
    UPDATE appointments
    SET staff_id = $staffId, starts_at = $start, ends_at = $end, blocked_until = $blockedUntil, status = $status,
      cancelled_by = $cancelledBy, revision = revision + 1,
      remind_at = CASE WHEN starts_at = $start AND status = $status THEN remind_at ELSE $remindAt END
    WHERE id = $id RETURNING *
  ) ${selectAppointments("saved")}`);

export const saveRating = many(`
  WITH rated AS (UPDATE appointments SET stars = $stars WHERE id = $appointmentId RETURNING business_id)
  UPDATE businesses
  SET rating_count = rating_count + ($earlierStars::smallint IS NULL)::integer,
    rating_stars = rating_stars + $stars - coalesce($earlierStars, 0)
  FROM rated WHERE id = rated.business_id`);

// The two updates below change nothing: they lock the record and give it back.
export const ensureAccountRecord = one(`
  INSERT INTO client_records AS record (business_id, user_id, name, folded_name, phone, email, created_at)
  SELECT business_id, users.id, display_name, folded_name, phone, email, $now
  FROM users, services
  WHERE users.id = $userId AND deleted_at IS NULL AND services.id = $serviceId
  FOR SHARE OF users
  ON CONFLICT (user_id, business_id) WHERE user_id IS NOT NULL DO UPDATE SET notes = record.notes
  RETURNING id, user_id,
    EXISTS (SELECT FROM blocks WHERE user_id = $userId AND business_id = record.business_id) AS is_blocked`);

export const ensureWalkInRecord = one(`
  INSERT INTO client_records (business_id, name, folded_name, walk_in, created_at)
  VALUES ($businessId, '', '', true, $now)
  ON CONFLICT (business_id) WHERE walk_in DO UPDATE SET notes = client_records.notes
  RETURNING id, user_id`);

export const lockClientRecord = one(`
  SELECT id, user_id FROM client_records
  WHERE id = $clientRecordId AND business_id = $businessId AND NOT deleted FOR NO KEY UPDATE`);
