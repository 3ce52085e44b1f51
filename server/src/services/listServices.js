import { owns, workplaceOf } from "../businesses/access.js";
import { requireKnownBusiness } from "../businesses/readBusiness.js";
import { findServices } from "./queries.js";

/** Archived services are for the owner, and clean-up time for the team. */
export const listServices = async (context, businessId) => {
  const { db, user } = context;
  await requireKnownBusiness(context, businessId);
  const services = await findServices(db, { businessId, withArchived: owns(user, businessId) });
  return { items: workplaceOf(user, businessId) ? services : services.map(({ bufferMin, ...service }) => service) };
};
