import { openSpans, shiftsOf, spansOverlap } from "./hours.js";
import { dateOfDay, dayNumberIn, dayNumberOf, instantAt, MINUTE, spanOfDates, toMs } from "./time.js";

// The slot engine: every time that Citrine offers or accepts from a client comes from `freeStarts`.
//
// member: { weeklyHours, timeOff, booked }, the last two being spans sorted by start; `booked` includes clean-up time.
// search: { timezone, from, to, durationMin, bufferMin, now }, with `from` and `to` as dates, both included.

export const SLOT_STEP_MIN = 15;
export const BOOKING_HORIZON_DAYS = 60;

/** Answers "is this span clear?" in one pass over the spans, for starts that never go backwards. */
const clearOf = (spans) => {
  let next = 0;
  return (start, end) => {
    while (next < spans.length && spans[next][1] <= start) next += 1;
    return next === spans.length || spans[next][0] >= end;
  };
};

const ascending = (first, second) => first - second;

/** Every start that fits in a shift, between two instants. */
const shiftStarts = (shifts, duration, earliest, tooLate) => {
  const starts = [];
  let inOrder = true;
  for (const [opens, closes] of shifts) {
    if (opens <= starts.at(-1)) inOrder = false;
    for (let start = opens; start + duration <= closes && start < tooLate; start += SLOT_STEP_MIN * MINUTE) {
      if (start >= earliest) starts.push(start);
    }
  }
  // Two shifts can overlap on the night when the clocks go forward.
  return inOrder ? starts : [...new Set(starts)].sort(ascending);
};

/** The instants at which a client can book this member, earliest first. `before` is an optional exclusive bound. */
export const freeStarts = (member, { timezone, from, to, durationMin, bufferMin, now }, before = Infinity) => {
  const today = dayNumberIn(timezone, now);
  const firstDay = Math.max(dayNumberOf(from), today);
  const lastDay = Math.min(dayNumberOf(to), today + BOOKING_HORIZON_DAYS);
  const duration = durationMin * MINUTE;
  const withCleanUp = duration + bufferMin * MINUTE;
  const atWork = clearOf(member.timeOff);
  const unbooked = clearOf(member.booked);

  return shiftStarts(
    shiftsOf(member.weeklyHours, timezone, firstDay, lastDay),
    duration,
    Math.max(instantAt(timezone, firstDay), toMs(now)),
    Math.min(instantAt(timezone, lastDay + 1), before),
    // Clean-up may run past closing or into time off, but not into another booking.
  ).filter((start) => atWork(start, start + duration) && unbooked(start, start + withCleanUp));
};

/** The instants at which anyone in the team can be booked, earliest first. */
export const teamStarts = (team, search) =>
  team.length === 1
    ? freeStarts(team[0], search)
    : [...new Set(team.flatMap((member) => freeStarts(member, search)))].sort(ascending);

/** A row for each date of the search. A day is open while working time is left in it, and full if it has no slots. */
export const availability = (team, search) => {
  const { timezone, from, to, now } = search;
  const starts = teamStarts(team, search);
  const [earliest, latest] = spanOfDates(timezone, from, to);
  const open = openSpans(team, timezone, [Math.max(earliest, toMs(now)), latest]);
  const days = [];
  let counted = 0;
  for (let day = dayNumberOf(from), lastDay = dayNumberOf(to); day <= lastDay; day += 1) {
    const wholeDay = [instantAt(timezone, day), instantAt(timezone, day + 1)];
    const countedBefore = counted;
    while (starts[counted] < wholeDay[1]) counted += 1;
    days.push({
      date: dateOfDay(day),
      open: open.some((span) => spansOverlap(span, wholeDay)),
      slotCount: counted - countedBefore,
    });
  }
  return days;
};
