import { minutesPerWeek } from "@citrine/core/hours";
import { minuteOfTime, timeOfMinute } from "@citrine/core/time";

import { joinDetails } from "./joinDetails";

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const USUAL_DAY = [{ start: "09:00", end: "18:00" }];
const BREAK_MIN = 60;
const EXTRA_SHIFT_MIN = 180;

export const intervalsOn = (week, day) => week.filter(({ weekday }) => weekday === day);

/** The week with these intervals, and no others, on each of the days. */
export const withDays = (week, days, intervals) => [
  ...week.filter(({ weekday }) => !days.includes(weekday)),
  ...days.flatMap((weekday) => intervals.map(({ start, end }) => ({ weekday, start, end }))),
];

/** A day that opens starts with the hours of the nearest working day before it. */
export const hoursToOpenWith = (week, day) =>
  MONDAY_FIRST.map((back) => intervalsOn(week, (day + 7 - back) % 7)).find(({ length }) => length > 0) ?? USUAL_DAY;

export const intervalAfter = ({ end }) => {
  const start = minuteOfTime(end) + BREAK_MIN;
  return { start: timeOfMinute(start), end: timeOfMinute(start + EXTRA_SHIFT_MIN) };
};

/** "10:00–14:00, 16:30–20:00". */
export const wordIntervals = (intervals) => intervals.map(({ start, end }) => `${start}–${end}`).join(", ");

/** "5 days · 37 h 30 min a week". */
export const wordWeek = ({ t, format }, week) =>
  week.length === 0
    ? t("hours.none")
    : joinDetails(
        t("hours.dayCount", { count: new Set(week.map(({ weekday }) => weekday)).size }),
        t("hours.perWeek", { duration: format.duration(minutesPerWeek(week)) }),
      );
