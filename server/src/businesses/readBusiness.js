import { found } from "../http/problem.js";
import { workplaceOf } from "./access.js";
import { presentBusiness } from "./presentBusiness.js";
import { findBusiness, findListing } from "./queries.js";

// A suspended business exists only for its own team.
const knownTo = (user, business) => found((business?.listed || workplaceOf(user, business?.id)) && business);

export const requireKnownBusiness = async ({ db, user }, businessId) =>
  knownTo(user, await findListing(db, { businessId }));

export const readBusiness = async (context, businessId) => {
  const { db, user, now } = context;
  const business = knownTo(user, await findBusiness(db, { businessId, viewerId: user?.id, now }));
  // A reporter keeps access only while they have an upcoming booking to manage.
  found(!business.isHiddenByReport || workplaceOf(user, businessId));
  return presentBusiness(context, business);
};
