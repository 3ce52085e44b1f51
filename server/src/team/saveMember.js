import { LIMITS } from "@citrine/core/limits";

import { requireAccess } from "../businesses/access.js";
import { lockBusiness } from "../businesses/queries.js";
import { found, invalid, refuseAtLimit } from "../http/problem.js";
import { presentMember } from "./listTeam.js";
import * as queries from "./queries.js";

const applyChanges = async (context, { businessId, staffId }, { name, serviceIds, weeklyHours, timeOff }) => {
  const { db } = context;
  if (serviceIds && (await queries.countOwnServices(db, { businessId, serviceIds })).count < serviceIds.length) {
    throw invalid({ serviceIds: "invalid" });
  }
  // The update takes the same row lock as a booking.
  await queries.updateMember(db, { staffId, name, serviceIds, weeklyHours: JSON.stringify(weeklyHours) });
  if (timeOff) await queries.replaceTimeOff(db, { businessId, staffId, periods: JSON.stringify(timeOff) });
  return presentMember(context, found(await queries.findMember(db, { staffId })));
};

export const addMember = async (context, businessId, member) => {
  const { db } = context;
  found(await lockBusiness(db, { businessId }));
  const { count } = await queries.countTeam(db, { businessId });
  refuseAtLimit(count, LIMITS.staffPerBusiness, "team members per business");

  const { id } = await queries.insertMember(db, { businessId, name: member.name });
  return applyChanges(context, { businessId, staffId: id }, member);
};

export const changeMember = async (context, staffId, changes) => {
  const { businessId } = found(await queries.findMember(context.db, { staffId }));
  await requireAccess(context, businessId, "owner");
  return applyChanges(context, { businessId, staffId }, changes);
};
