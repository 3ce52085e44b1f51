import { LIMITS } from "@citrine/core/limits";

import { requireAccess } from "../businesses/access.js";
import { lockBusiness } from "../businesses/queries.js";
import { refreshSearchText } from "../businesses/searchText.js";
import { found, invalid, refuseAtLimit } from "../http/problem.js";
import { lockWholeTeam } from "../team/queries.js";
import * as queries from "./queries.js";

const setWhoOffers = async (db, { businessId, serviceId, staffIds }) => {
  const team = await lockWholeTeam(db, { businessId });
  if (!staffIds.every((staffId) => team.some(({ id }) => id === staffId))) throw invalid({ staffIds: "invalid" });
  await queries.updateWhoOffers(db, { businessId, serviceId, staffIds });
};

const finishSaving = async (db, { businessId, serviceId, staffIds }) => {
  if (staffIds) await setWhoOffers(db, { businessId, serviceId, staffIds });
  await refreshSearchText(db, businessId);
  return queries.findService(db, { serviceId });
};

export const addService = async ({ db }, businessId, { staffIds, ...service }) => {
  found(await lockBusiness(db, { businessId }));
  const { count } = await queries.countServices(db, { businessId });
  refuseAtLimit(count, LIMITS.servicesPerBusiness, "services per business");

  const { id } = await queries.insertService(db, {
    active: true,
    ...service,
    bufferMin: service.bufferMin ?? 0,
    businessId,
  });
  return finishSaving(db, { businessId, serviceId: id, staffIds });
};

export const changeService = async (context, serviceId, { staffIds, ...changes }) => {
  const { db } = context;
  const { businessId } = found(await queries.findService(db, { serviceId }));
  await requireAccess(context, businessId, "owner");

  await lockBusiness(db, { businessId });
  await queries.updateService(db, { ...changes, serviceId });
  return finishSaving(db, { businessId, serviceId, staffIds });
};
