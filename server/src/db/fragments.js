/** SQL for a timestamp column in milliseconds, which is how core takes instants. */
export const epochMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;

/** SQL for core's spans as JSON, earliest first: columns `start` and `end` of `source`, a table and its WHERE clause. */
export const selectSpans = (start, end, source) =>
  `to_json(ARRAY(SELECT ARRAY[${epochMs(start)}::bigint, ${epochMs(end)}::bigint] FROM ${source} ORDER BY ${start}))`;
