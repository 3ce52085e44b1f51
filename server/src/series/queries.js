import { FOLLOWS_IN_SERIES, selectAppointments } from "../booking/queries.js";
import { many } from "../db/statement.js";

export const attachToSeries = many(`
  UPDATE appointments SET series_id = $seriesId, interval_weeks = $intervalWeeks WHERE id = $appointmentId`);

export const lockFollowingVisits = many(`
  WITH locked AS (
    SELECT later.* FROM appointments a JOIN appointments later ON ${FOLLOWS_IN_SERIES}
    WHERE a.id = $appointmentId ORDER BY later.starts_at FOR NO KEY UPDATE OF later
  ) ${selectAppointments("locked")} ORDER BY a.starts_at`);

export const findAppointmentsByIds = many(`
  ${selectAppointments()} WHERE a.id = ANY($appointmentIds) ORDER BY a.starts_at`);
