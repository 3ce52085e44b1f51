import { selectAppointments, TEAM_COLUMNS } from "../booking/queries.js";
import { epochMs } from "../db/fragments.js";
import { many, one } from "../db/statement.js";

// Appointments `a` that start between $from and $to, or that began earlier and still hold some of that time.
const IN_PERIOD = `
  a.business_id = $businessId AND a.starts_at > $from::timestamptz - interval '26 hours' AND a.starts_at < $to
  AND (a.starts_at >= $from OR (a.blocked_until > $from AND a.status <> 'cancelled'))`;

const UNANSWERED = `a.business_id = $businessId AND a.status = 'pending' AND a.starts_at > $now`;

export const findAgenda = many(`
  ${selectAppointments("appointments", TEAM_COLUMNS)}
  WHERE ${IN_PERIOD} AND a.staff_id = coalesce($staffId, a.staff_id)
  ORDER BY a.starts_at, m.seq`);

export const findAgendaFrame = one(`
  SELECT (SELECT count(*) FROM appointments a WHERE ${UNANSWERED}) AS request_count,
    json_agg(json_build_object(
      'id', m.id, 'name', m.name, 'avatarId', u.avatar_id, 'removed', m.removed_at IS NOT NULL,
      'weeklyHours', CASE WHEN m.removed_at IS NULL THEN m.weekly_hours ELSE '[]' END,
      'timeOff', (
        SELECT coalesce(json_agg(json_build_array(${epochMs("starts_at")}, ${epochMs("ends_at")}) ORDER BY starts_at), '[]')
        FROM time_off
        WHERE business_id = m.business_id AND coalesce(staff_id, m.id) = m.id AND ends_at > $from AND starts_at < $latest
      )
    ) ORDER BY m.removed_at IS NOT NULL, m.seq) AS team
  FROM staff m LEFT JOIN users u ON u.id = m.user_id AND m.removed_at IS NULL
  WHERE m.business_id = $businessId AND m.id = coalesce($staffId, m.id)
    AND (m.removed_at IS NULL OR EXISTS (
      SELECT FROM appointments a WHERE a.staff_id = m.id AND a.status <> 'cancelled' AND ${IN_PERIOD}
    ))`);

export const findRequests = many(`
  ${selectAppointments()}
  WHERE ${UNANSWERED} AND ($id::uuid IS NULL OR (a.starts_at, a.id) > ($start, $id))
  ORDER BY a.starts_at, a.id LIMIT $limit + 1`);
