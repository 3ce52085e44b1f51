import { selectAppointments } from "../booking/queries.js";
import { epochMs } from "../db/fragments.js";
import { many, one } from "../db/statement.js";

const THE_DAY = `business_id = $businessId AND day_key = $dayKey`;

// Entries

/** The arguments of a JSON object for `presentEntry`, from `cash_entries e`. */
const ENTRY_FIELDS = `
  'id', e.id, 'businessId', e.business_id, 'dayKey', e.day_key, 'type', e.type, 'amount', e.amount::text,
  'method', e.method, 'description', e.description, 'appointmentId', e.appointment_id,
  'createdAt', ${epochMs("e.created_at")}, 'voidedAt', ${epochMs("e.voided_at")}, 'voidReason', e.void_reason`;

export const insertEntry = one(`
  INSERT INTO cash_entries AS e (business_id, day_key, appointment_id, type, amount, method, description, created_at)
  VALUES ($businessId, $dayKey, $appointmentId, $type, $amount, $method, $description, $now)
  RETURNING json_build_object(${ENTRY_FIELDS}) AS entry`);

export const findDayOfEntry = one(`
  SELECT business_id, day_key FROM cash_entries WHERE id = $entryId AND business_id = $businessId`);

export const markVoided = one(`
  UPDATE cash_entries e SET voided_at = $now, void_reason = $reason WHERE id = $entryId AND voided_at IS NULL
  RETURNING json_build_object(${ENTRY_FIELDS}) AS entry`);

// Days

// The update changes nothing: it locks the day and gives it back. The other lock holds the currency still.
export const lockDay = one(`
  WITH business AS (SELECT id, currency FROM businesses WHERE id = $businessId AND erased_at IS NULL FOR SHARE)
  INSERT INTO cash_days (business_id, day_key) SELECT id, $dayKey FROM business
  ON CONFLICT (business_id, day_key) DO UPDATE SET closed = cash_days.closed
  RETURNING closed, (SELECT currency FROM business)`);

export const findDay = one(`
  SELECT b.currency, awaiting.count AS awaiting_count, awaiting.amount AS awaiting_amount,
    EXISTS (SELECT FROM cash_days WHERE ${THE_DAY} AND closed) AS closed,
    (
      SELECT coalesce(json_agg(json_build_object(${ENTRY_FIELDS}, 'visit', (
        SELECT json_build_object('lines', a.lines, 'clientName', c.name, 'clientDeleted', c.deleted)
        FROM appointments a JOIN client_records c ON c.id = a.client_record_id
        WHERE a.id = e.appointment_id
      )) ORDER BY e.seq DESC), '[]')
      FROM cash_entries e WHERE ${THE_DAY}
    ) AS entries,
    (
      SELECT coalesce(json_agg(json_build_object(
        'totals', totals, 'openingFloat', opening_float::text, 'countedCash', counted_cash::text,
        'closedAt', ${epochMs("closed_at")}, 'reopenedAt', ${epochMs("reopened_at")}
      ) ORDER BY seq), '[]')
      FROM cash_closings WHERE ${THE_DAY}
    ) AS closings,
    (
      SELECT opening_float FROM cash_closings WHERE business_id = $businessId AND day_key <= $dayKey
      ORDER BY day_key DESC, seq DESC LIMIT 1
    ) AS last_float
  FROM businesses b, (
    SELECT count(*), coalesce(sum(price), 0.00) AS amount FROM appointments
    WHERE business_id = $businessId AND awaits_payment
  ) awaiting
  WHERE b.id = $businessId`);

export const findDays = many(`
  SELECT d.day_key, d.closed, latest.opening_float, latest.counted_cash,
    (
      SELECT coalesce(json_agg(sums), '[]') FROM (
        SELECT type, method, sum(amount)::text AS amount, count(*) FROM cash_entries
        WHERE business_id = d.business_id AND day_key = d.day_key AND voided_at IS NULL
        GROUP BY type, method
      ) sums
    ) AS sums
  FROM cash_days d
  LEFT JOIN cash_closings latest
    ON latest.business_id = d.business_id AND latest.day_key = d.day_key AND latest.reopened_at IS NULL
  WHERE d.business_id = $businessId AND d.day_key < $before
  ORDER BY d.day_key DESC LIMIT $limit + 1`);

export const markClosed = many(`
  WITH day AS (UPDATE cash_days SET closed = true WHERE ${THE_DAY})
  INSERT INTO cash_closings (business_id, day_key, totals, opening_float, counted_cash, closed_at)
  VALUES ($businessId, $dayKey, $totals, coalesce($openingFloat, 0.00), $countedCash, $now)`);

export const markReopened = many(`
  WITH day AS (UPDATE cash_days SET closed = false WHERE ${THE_DAY})
  UPDATE cash_closings SET reopened_at = $now WHERE ${THE_DAY} AND reopened_at IS NULL`);

// Visits

export const findAwaitingPayment = many(`
  ${selectAppointments()}
  WHERE a.business_id = $businessId AND a.awaits_payment AND ($id::uuid IS NULL OR (a.starts_at, a.id) < ($start, $id))
  ORDER BY a.starts_at DESC, a.id DESC LIMIT $limit + 1`);

export const markNoCharge = many(`UPDATE appointments SET no_charge = true WHERE id = $appointmentId`);
