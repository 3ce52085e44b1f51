import moment from "moment-timezone";

import { addDays, dayNumberIn, dayNumberOf, instantAt, minuteOfDayIn } from "./time.js";

// A period is `{from, to}`: two dates, both inclusive.

const DATE_FORMAT = "YYYY-MM-DD";
const MOMENT_UNITS = { week: "isoWeek", month: "month", quarter: "quarter", year: "year" };

/** The "week" (Monday to Sunday), "month", "quarter" or "year" that contains `date`. */
export const getPeriod = (unit, date) => ({
  from: moment.utc(date).startOf(MOMENT_UNITS[unit]).format(DATE_FORMAT),
  to: moment.utc(date).endOf(MOMENT_UNITS[unit]).format(DATE_FORMAT),
});

/** The period before the one that contains `date`. */
export const getPreviousPeriod = (unit, date) => getPeriod(unit, addDays(getPeriod(unit, date).from, -1));

export const listDates = ({ from, to }) =>
  Array.from({ length: dayNumberOf(to) - dayNumberOf(from) + 1 }, (_unused, index) => addDays(from, index));

/**
 * The instant in `previous` with the same day index and local time as `now` has in `current`.
 * Returns null when all of `previous` is comparable: `current` is over, or `previous` has no day with that index.
 */
export const getComparisonCutoff = ({ current, previous, timezone, now }) => {
  const today = dayNumberIn(timezone, now);
  const cutoffDay = dayNumberOf(previous.from) + today - dayNumberOf(current.from);
  if (today > dayNumberOf(current.to) || cutoffDay > dayNumberOf(previous.to)) return null;
  return instantAt(timezone, cutoffDay, minuteOfDayIn(timezone, now));
};
