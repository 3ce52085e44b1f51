import { LIMITS } from "@citrine/core/limits";

import { owns } from "../businesses/access.js";
import { lockBusiness } from "../businesses/queries.js";
import { found, invalid, Problem } from "../http/problem.js";
import { changeSchedule } from "./changeSchedule.js";
import { lockMembers, lockWholeTeam } from "./queries.js";
import * as queries from "./timeOffQueries.js";

/** Locks a member, or without a `staffId` the whole team, and says whether they are there to lock. */
const lockWhoever = async (db, { businessId, staffId }) => {
  if (staffId) {
    const [member] = await lockMembers(db, { staffIds: [staffId] });
    return member?.businessId === businessId && !member.removedAt;
  }
  // The business's own lock keeps anyone from being added, and booked, meanwhile.
  const business = await lockBusiness(db, { businessId });
  await lockWholeTeam(db, { businessId });
  return Boolean(business);
};

/** What has not ended yet. A member's list includes the times when the whole business is closed. */
export const listTimeOff = async ({ db, now }, businessId, { staffId }) => ({
  items: await queries.findComingTimeOff(db, { businessId, staffId, now }),
});

export const addTimeOff = async (context, businessId, { staffId, start, end }) => {
  const { db, now } = context;
  const whose = { businessId, staffId };
  if (end <= now) throw invalid({ end: "already_over" });
  if (!(await lockWhoever(db, whose))) throw invalid({ staffId: "invalid" });

  const { count } = await queries.countComingTimeOff(db, { ...whose, now });
  if (count >= LIMITS.timeOffPeriods) throw new Problem("too_much_time_off");
  return changeSchedule(context, whose, () => queries.insertTimeOff(db, { ...whose, start, end }));
};

export const removeTimeOff = async (context, timeOffId) => {
  const { db, user } = context;
  const timeOff = await queries.findTimeOff(db, { timeOffId });
  found(timeOff && owns(user, timeOff.businessId) && (await lockWhoever(db, timeOff)));
  await changeSchedule(context, timeOff, () => queries.deleteTimeOff(db, { timeOffId }));
};
