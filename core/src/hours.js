import { dayNumberIn, instantAt, minuteOfTime, MINUTES_PER_DAY, timeOfMinute, toMs, weekdayOfDay } from "./time.js";

// A span is [start, end).

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const byStart = (first, second) => first[0] - second[0];

export const spansOverlap = (first, second) => first[0] < second[1] && second[0] < first[1];

export const totalLength = (spans) => spans.reduce((total, [start, end]) => total + end - start, 0);

/** What is left of the spans once the gaps are taken out. */
export const subtractSpans = (spans, gaps) =>
  gaps.reduce(
    (remaining, [gapStart, gapEnd]) =>
      remaining
        .flatMap(([start, end]) => [
          [start, Math.min(end, gapStart)],
          [Math.max(start, gapEnd), end],
        ])
        .filter(([start, end]) => start < end),
    spans,
  );

/** Joins the spans that touch or overlap, earliest first. */
export const mergeSpans = (spans) => {
  const merged = [];
  for (const [start, end] of [...spans].sort(byStart)) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
};

// An end before its start runs into the next day.
const minutesOfInterval = (interval) => {
  const start = minuteOfTime(interval.start);
  const end = minuteOfTime(interval.end);
  return [start, end < start ? end + MINUTES_PER_DAY : end];
};

export const minutesPerWeek = (weeklyHours) => totalLength(weeklyHours.map(minutesOfInterval));

/** The index of the first weekly interval that overlaps an earlier one, or -1. Saturday night reaches Sunday. */
export const firstOverlappingInterval = (weeklyHours) => {
  const spans = weeklyHours.map((interval) =>
    minutesOfInterval(interval).map((minute) => minute + interval.weekday * MINUTES_PER_DAY),
  );
  const clash = (span, [start, end]) =>
    [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].some((shift) => spansOverlap(span, [start + shift, end + shift]));
  return spans.findIndex((span, index) => spans.slice(0, index).some((earlier) => clash(span, earlier)));
};

/** The weekly hours as real spans, earliest first, from the eve of `firstDay`, whose night shift can reach it. */
export const shiftsOf = (weeklyHours, timezone, firstDay, lastDay) => {
  const shifts = [];
  for (let day = firstDay - 1; day <= lastDay; day += 1) {
    const weekday = weekdayOfDay(day);
    for (const interval of weeklyHours) {
      if (interval.weekday !== weekday) continue;
      const [start, end] = minutesOfInterval(interval);
      shifts.push([instantAt(timezone, day, start), instantAt(timezone, day, end)]);
    }
  }
  return shifts.sort(byStart);
};

/** When a member works within a span: their shifts less their `timeOff` spans. */
export const workingSpans = ({ weeklyHours, timeOff }, timezone, [from, to]) => {
  const shifts = shiftsOf(weeklyHours, timezone, dayNumberIn(timezone, from), dayNumberIn(timezone, to));
  const within = shifts
    .filter((shift) => spansOverlap(shift, [from, to]))
    .map(([start, end]) => [Math.max(start, from), Math.min(end, to)])
    .filter(([start, end]) => start < end);
  return mergeSpans(subtractSpans(within, timeOff));
};

export const worksThroughout = (member, timezone, span) =>
  subtractSpans([span], workingSpans(member, timezone, span)).length === 0;

/** When at least one of the team works within a span. */
export const openSpans = (team, timezone, span) =>
  mergeSpans(team.flatMap((member) => workingSpans(member, timezone, span)));

/** The weekly hours in which at least one of the team works. */
export const openingHours = (team) => {
  const intervals = team.flatMap(({ weeklyHours }) => weeklyHours);
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
    const spans = intervals.filter((interval) => interval.weekday === weekday).map(minutesOfInterval);
    return mergeSpans(spans).map(([start, end]) => ({ weekday, start: timeOfMinute(start), end: timeOfMinute(end) }));
  });
};

export const spanOf = ({ start, end }) => [toMs(start), toMs(end)];
