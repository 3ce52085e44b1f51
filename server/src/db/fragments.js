/** SQL for a timestamp column in milliseconds, which is how core takes instants. */
export const epochMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;
