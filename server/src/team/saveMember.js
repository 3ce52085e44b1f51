import { LIMITS } from "@citrine/core/limits";

import { lockBusiness } from "../businesses/queries.js";
import { found, invalid, refuseAtLimit } from "../http/problem.js";
import { teamChanged } from "../realtime/events.js";
import { loadOwnMember } from "./access.js";
import { changeSchedule } from "./changeSchedule.js";
import { readMember } from "./listTeam.js";
import * as queries from "./queries.js";
import { replaceTimeOff } from "./timeOffQueries.js";

const applyChanges = async (context, { businessId, staffId }, { name, serviceIds, weeklyHours, timeOff }) => {
  const { db } = context;
  if (serviceIds && (await queries.countOwnServices(db, { businessId, serviceIds })).count < serviceIds.length) {
    throw invalid({ serviceIds: "invalid" });
  }
  await queries.updateMember(db, { staffId, name, serviceIds, weeklyHours: JSON.stringify(weeklyHours) });
  if (timeOff) await replaceTimeOff(db, { businessId, staffId, periods: JSON.stringify(timeOff) });
  return readMember(context, staffId);
};

export const addMember = async (context, businessId, member) => {
  const { db, user, publish } = context;
  found(await lockBusiness(db, { businessId }));
  const { count } = await queries.countTeam(db, { businessId });
  refuseAtLimit(count, LIMITS.staffPerBusiness, "team members per business");

  const { id } = await queries.insertMember(db, { businessId, name: member.name });
  publish(teamChanged([user.id], businessId));
  return applyChanges(context, { businessId, staffId: id }, member);
};

export const changeMember = async (context, staffId, changes) => {
  const { businessId } = await loadOwnMember(context, staffId, { lock: true });
  const whose = { businessId, staffId };
  return changeSchedule(context, whose, () => applyChanges(context, whose, changes));
};
