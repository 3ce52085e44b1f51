import { dateOfDay, dayNumberIn, DAYS_PER_WEEK, instantAt, minuteOfDayIn } from "./time.js";

/** The `{date, start}` of each visit after the first, at the first's local time. `visitCount` includes the first. */
export const listRepeats = (firstStart, timezone, { intervalWeeks, visitCount }) =>
  Array.from({ length: visitCount - 1 }, (_unused, index) => {
    const dayNumber = dayNumberIn(timezone, firstStart) + (index + 1) * intervalWeeks * DAYS_PER_WEEK;
    return { date: dateOfDay(dayNumber), start: instantAt(timezone, dayNumber, minuteOfDayIn(timezone, firstStart)) };
  });

export const hasRepeatableStatus = ({ status }) => status === "confirmed" || status === "completed";

export const hasFollowingVisits = ({ series }) => series?.followingCount > 0;
