/** What the completed appointment `a` brought in: its linked income, or else its price, unless it was given free. */
export const SPENT_ON_VISIT = "CASE WHEN a.awaits_payment THEN a.price ELSE a.paid END";

/** Adds `totals` to the client records `c`. They are summed when read, so no void or merge can leave them stale. */
export const JOIN_TOTALS = `
  CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE a.status = 'completed') AS visit_count,
      count(*) FILTER (WHERE a.status = 'no_show') AS no_show_count,
      max(a.starts_at) FILTER (WHERE a.status = 'completed') AS last_visit_at,
      round(coalesce(sum(${SPENT_ON_VISIT}) FILTER (WHERE a.status = 'completed'), 0), 2) AS total_spent
    FROM appointments a
    WHERE a.client_record_id = c.id
  ) totals`;
