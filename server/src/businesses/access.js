import { Problem } from "../http/problem.js";
import { businessExists } from "./queries.js";

// Rights come from owning or belonging to a business, never from a user's `role`.

/** The user's place in a business's team, `{businessId, staffId, isOwner, timezone}`, if they have one. */
export const workplaceOf = (user, businessId) => user?.workplaces.find((place) => place.businessId === businessId);

export const owns = (user, businessId) => workplaceOf(user, businessId)?.isOwner === true;

/** Refuses anyone but the business's "team" or "owner". */
export const requireAccess = async ({ db, user }, businessId, level) => {
  if (level === "owner" ? owns(user, businessId) : workplaceOf(user, businessId)) return;
  throw new Problem((await businessExists(db, { businessId })) ? "forbidden" : "not_found");
};
