import { AGENDA_STEP_MIN } from "./appointments.js";
import { spanOf, spansOverlap, subtractSpans, workingSpans, worksThroughout } from "./hours.js";
import { SLOT_STEP_MIN } from "./slots.js";
import { MINUTE, toMs } from "./time.js";

// What a business reads from one day's agenda, `{items, carriedOver, team}`, as the API gives it.

const STEP = AGENDA_STEP_MIN * MINUTE;

/** The latest start on the agenda's grid that is not after the instant. */
export const startOfStep = (instant) => Math.floor(toMs(instant) / STEP) * STEP;

/** The time that an appointment keeps from others, clean-up included. */
export const heldSpanOf = ({ start, blockedUntil }) => [toMs(start), toMs(blockedUntil)];

/** Each member with `timeOff` as spans and the `appointments` that hold their time, but for the one being moved. */
export const calendarsOf = ({ team, carriedOver, items }, movingId) => {
  const holding = [...carriedOver, ...items].filter(({ id, status }) => status !== "cancelled" && id !== movingId);
  return team.map((member) => ({
    ...member,
    timeOff: member.timeOff.map(spanOf),
    appointments: holding.filter(({ staffId }) => staffId === member.id),
  }));
};

export const clashWith = (calendar, { start, durationMin, bufferMin }) =>
  calendar.appointments.find((other) =>
    spansOverlap(heldSpanOf(other), [start, start + (durationMin + bufferMin) * MINUTE]),
  );

/** Whether a member is "free", "off" or "busy" for a visit. Only "busy" stops the business from booking it. */
export const standingFor = (calendar, timezone, visit) => {
  if (clashWith(calendar, visit)) return "busy";
  return worksThroughout(calendar, timezone, [visit.start, visit.start + visit.durationMin * MINUTE]) ? "free" : "off";
};

/** The starts within a span at which a member is free for a visit: where each gap opens, then on the quarter hours. */
export const openStarts = (calendar, timezone, span, length) => {
  const step = SLOT_STEP_MIN * MINUTE;
  const gaps = subtractSpans(workingSpans(calendar, timezone, span), calendar.appointments.map(heldSpanOf));
  const starts = [];
  for (const [opens, closes] of gaps) {
    for (let start = opens; start < closes; start = (Math.floor(start / step) + 1) * step) starts.push(start);
  }
  return starts.filter(
    (start) => start % STEP === 0 && standingFor(calendar, timezone, { ...length, start }) === "free",
  );
};
