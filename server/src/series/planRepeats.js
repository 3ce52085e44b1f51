import { heldSpanOf } from "@citrine/core/agenda";
import { spanOf, spansOverlap, worksThroughout } from "@citrine/core/hours";
import { listRepeats } from "@citrine/core/series";
import { toMs } from "@citrine/core/time";

import { findMemberCalendar } from "../booking/calendarQueries.js";
import { timesOf } from "../booking/saveAppointment.js";
import { workplaceOf } from "../businesses/access.js";
import { invalid, Problem } from "../http/problem.js";
import { lockMembers } from "../team/queries.js";

// A `template` is the booking to repeat: `{businessId, staffId, start, visit}`.

const findConflict = ({ calendar, timezone }, repeat, now) => {
  if (calendar.booked.some((span) => spansOverlap(span, heldSpanOf(repeat)))) return "overlap";
  if (toMs(repeat.start) < toMs(now)) return "past";
  if (calendar.timeOff.some((span) => spansOverlap(span, spanOf(repeat)))) return "time_off";
  return worksThroughout(calendar, timezone, spanOf(repeat)) ? null : "outside_hours";
};

/** Returns `{date, start, end, blockedUntil, conflict}` for each repeat of `template`. */
export const planRepeats = async ({ db, now, user }, template, recurrence) => {
  const { businessId, staffId, visit } = template;
  const { timezone } = workplaceOf(user, businessId);
  const repeats = listRepeats(template.start, timezone, recurrence).map(({ date, start }) => ({
    date,
    ...timesOf(new Date(start), visit),
  }));

  const range = { earliest: repeats[0].start, latest: repeats.at(-1).blockedUntil };
  const member = await findMemberCalendar(db, { businessId, staffId, ...range });
  if (!member) throw new Problem("member_left");
  return repeats.map((repeat) => ({ ...repeat, conflict: findConflict(member, repeat, now) }));
};

/** Takes the member's booking lock, and returns the starts of the repeats that are not in `skipDates`. */
export const claimRepeatStarts = async (context, template, { skipDates, ...recurrence }) => {
  await lockMembers(context.db, { staffIds: [template.staffId] });
  const repeats = (await planRepeats(context, template, recurrence)).filter(({ date }) => !skipDates.includes(date));
  if (repeats.length === 0) throw invalid({ skipDates: "invalid" });
  if (repeats.some(({ conflict }) => conflict === "overlap")) throw new Problem("slot_taken");
  return repeats.map(({ start }) => start);
};
