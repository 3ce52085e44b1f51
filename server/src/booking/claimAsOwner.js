import { AGENDA_STEP_MIN } from "@citrine/core/appointments";
import { worksThroughout } from "@citrine/core/hours";
import { MINUTE, toMs } from "@citrine/core/time";

import { invalid, Problem } from "../http/problem.js";
import { lockMembers } from "../team/queries.js";
import { findMemberCalendar } from "./calendarQueries.js";

/**
 * Locks a member for a time that the business chose: any 5-minute start that overlaps nothing.
 * Gives the `warnings` for the reply.
 */
export const claimAsOwner = async ({ db }, { businessId, staffId, movingId, start, end, blockedUntil }) => {
  if (toMs(start) % (AGENDA_STEP_MIN * MINUTE) !== 0) throw invalid({ start: `not_multiple:${AGENDA_STEP_MIN}` });

  await lockMembers(db, { staffIds: [staffId] });
  const member = await findMemberCalendar(db, { businessId, staffId, movingId, earliest: start, latest: blockedUntil });
  if (!member) throw invalid({ staffId: "invalid" });
  if (member.calendar.booked.length > 0) throw new Problem("slot_taken");
  return worksThroughout(member.calendar, member.timezone, [toMs(start), toMs(end)]) ? [] : ["outside_hours"];
};
