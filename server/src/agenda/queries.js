import { selectAppointments } from "../booking/queries.js";
import { many } from "../db/statement.js";

export const findAgenda = many(`
  ${selectAppointments()}
  WHERE a.business_id = $businessId AND a.starts_at >= $from AND a.starts_at < $to
    AND a.staff_id = coalesce($staffId, a.staff_id)
  ORDER BY a.starts_at, m.seq`);
