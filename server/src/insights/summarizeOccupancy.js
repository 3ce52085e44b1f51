import { mergeSpans, totalLength, workingSpans } from "@citrine/core/hours";
import { dayNumberIn, instantAt, MINUTE } from "@citrine/core/time";

const measureMember = (member, timezone, [start, end]) => {
  // Weekly hours have no start date, so without this bound a new hire would dilute every earlier period.
  const firstDayStart = instantAt(timezone, dayNumberIn(timezone, member.firstBookingAt));
  const activeSpan = [Math.max(start, firstDayStart), Math.min(end, member.removedAt ?? end)];
  const working = workingSpans(member, timezone, activeSpan);
  const union = mergeSpans([...working, ...member.booked]);
  const intersectionMs = totalLength(working) + totalLength(member.booked) - totalLength(union);
  return {
    id: member.id,
    name: member.name,
    workingMin: Math.round(totalLength(working) / MINUTE),
    bookedMin: Math.round(intersectionMs / MINUTE),
  };
};

/** The working minutes of `team` within `span`, and how many of them were booked. */
export const summarizeOccupancy = (team, timezone, span) => {
  const byMember = team
    .filter(({ firstBookingAt }) => firstBookingAt !== null)
    .map((member) => measureMember(member, timezone, span))
    .filter(({ workingMin }) => workingMin > 0);
  const sumField = (field) => byMember.reduce((total, member) => total + member[field], 0);
  return { workingMin: sumField("workingMin"), bookedMin: sumField("bookedMin"), byMember };
};
