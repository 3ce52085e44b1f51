import { offersAll } from "./appointments.js";
import { spanOf, spansOverlap, subtractSpans, totalLength, workingSpans, worksThroughout } from "./hours.js";

// Whether the team still covers a booking, and who else could. Members are as the slot engine takes them.

// For each reason, how much of a span the member misses.
const MISSED_TIME = {
  outside_hours: ({ weeklyHours, timezone }, span) =>
    totalLength([span]) - totalLength(workingSpans({ weeklyHours, timeOff: [] }, timezone, span)),
  time_off: ({ timeOff }, span) => totalLength([span]) - totalLength(subtractSpans([span], timeOff)),
};

/**
 * Each `{reason, isNew}` for which a member misses a booking `after` a change. A clash is new only if the change made
 * it or made it worse: the owner may have booked outside hours on purpose.
 */
export const clashesOf = (booking, { before, after }) =>
  Object.entries(MISSED_TIME).flatMap(([reason, missedTime]) => {
    const [missed, missedBefore] = [after, before].map((member) => missedTime(member, spanOf(booking)));
    return missed > 0 ? [{ reason, isNew: missed > missedBefore }] : [];
  });

/** The colleagues who offer a booking's services, and are at work and free for the whole of it. */
export const whoCanCover = ({ staffId, lines, start, end, blockedUntil, timezone }, team) => {
  const serviceIds = lines.map(({ serviceId }) => serviceId);
  const withCleanUp = spanOf({ start, end: blockedUntil });
  return team.filter(
    (member) =>
      member.id !== staffId &&
      offersAll(member, serviceIds) &&
      !member.booked.some((span) => spansOverlap(span, withCleanUp)) &&
      worksThroughout(member, timezone, spanOf({ start, end })),
  );
};
