/** SQL for a timestamp column in milliseconds, which is how core takes instants. */
export const epochMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;

/** SQL that gathers two timestamp columns into core's spans, earliest first. */
export const spans = (start, end) =>
  `coalesce(json_agg(json_build_array(${epochMs(start)}, ${epochMs(end)}) ORDER BY ${start}), '[]')`;
