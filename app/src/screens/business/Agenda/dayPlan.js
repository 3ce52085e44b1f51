import { calendarsOf, heldSpanOf, openStarts, startOfStep } from "@citrine/core/agenda";
import { mergeSpans, openSpans, subtractSpans, workingSpans } from "@citrine/core/hours";
import { SLOT_STEP_MIN } from "@citrine/core/slots";
import { HOUR, toIso } from "@citrine/core/time";

// A day here is `{agenda, timezone, span}`.

export const USUAL_OPENING = 9 * HOUR;
const RECENT_PAST = 2 * HOUR;
const SHORT_VISIT = { durationMin: SLOT_STEP_MIN, bufferMin: 0 };

const isWithin = ([from, to], instant) => from <= instant && instant < to;

/** A member's calendar over a span, as the times of a column of the grid. */
export const columnOf = (calendar, timezone, span) => {
  const shifts = workingSpans({ ...calendar, timeOff: [] }, timezone, span);
  return {
    span,
    origin: span[0],
    closed: subtractSpans([span], shifts),
    timeOff: subtractSpans(shifts, workingSpans(calendar, timezone, span)),
    appointments: calendar.appointments,
  };
};

/** The first instant of `span` with a shift or a visit in `calendars`, or undefined. */
export const findFirstActivity = (calendars, timezone, span) => {
  const visitSpans = calendars.flatMap(({ appointments }) => appointments.map(heldSpanOf));
  const [firstSpan] = mergeSpans([...openSpans(calendars, timezone, span), ...visitSpans]);
  return firstSpan && Math.max(firstSpan[0], span[0]);
};

/** Where the grid opens: at the day's first shift or visit, and today with the present in sight. */
export const openingInstant = ({ agenda, timezone, span }, now) => {
  const opening = findFirstActivity(calendarsOf(agenda), timezone, span) ?? span[0] + USUAL_OPENING;
  return isWithin(span, now) ? Math.max(opening, now - RECENT_PAST) : opening;
};

/** The `{staffId, start}` that "+" proposes: whoever is free soonest on that day, or from now if it is today. */
export const proposedPlace = (day, now) => {
  const { agenda, timezone, span } = day;
  const from = isWithin(span, now) ? startOfStep(now) : openingInstant(day, now);
  const [soonest = { start: from }] = calendarsOf(agenda)
    .map((member) => ({ staffId: member.id, start: openStarts(member, timezone, [from, span[1]], SHORT_VISIT)[0] }))
    .filter(({ start }) => start)
    .sort((one, other) => one.start - other.start);
  return { ...soonest, start: toIso(soonest.start) };
};
