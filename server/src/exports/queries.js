import { selectAppointments } from "../booking/queries.js";
import { many, one } from "../db/statement.js";

export const findConventions = one(`
  SELECT u.locale, b.country, b.timezone, b.currency
  FROM businesses b JOIN users u ON u.id = b.owner_id WHERE b.id = $businessId`);

export const findAppointmentBatch = many(`
  ${selectAppointments(`(
    SELECT * FROM appointments
    WHERE business_id = $businessId AND starts_at >= $earliest AND starts_at < $latest
      AND ($afterId::uuid IS NULL OR (starts_at, id) > ($earliest, $afterId))
    ORDER BY starts_at, id LIMIT $limit
  )`)}
  ORDER BY a.starts_at, a.id`);

export const findCashBatch = many(`
  SELECT e.seq, e.day_key, e.type, e.amount, e.method, e.description, e.created_at, e.voided_at, e.void_reason,
    a.lines, m.name AS staff_name, c.name AS client_name, c.deleted AS client_deleted, c.walk_in
  FROM (
    SELECT * FROM cash_entries
    WHERE business_id = $businessId AND (day_key, seq) > ($from, coalesce($afterSeq::bigint, 0)) AND day_key <= $to
    ORDER BY day_key, seq LIMIT $limit
  ) e
  LEFT JOIN appointments a ON a.id = e.appointment_id
  LEFT JOIN staff m ON m.id = a.staff_id
  LEFT JOIN client_records c ON c.id = a.client_record_id
  ORDER BY e.day_key, e.seq`);
