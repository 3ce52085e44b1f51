import { LIMITS } from "@citrine/core/limits";

import { lockUser } from "../accounts/queries.js";
import { fold } from "../db/fold.js";
import { found, refuseAtLimit } from "../http/problem.js";
import { pictureIdAfter } from "../media/urls.js";
import { currencyOf, timeZoneAt } from "../places/describePoint.js";
import { insertMember } from "../team/queries.js";
import { requireKnownCurrency } from "./currency.js";
import { locateBusiness } from "./locateBusiness.js";
import * as queries from "./queries.js";
import { readBusiness } from "./readBusiness.js";

export const openBusiness = async (context, { pictureUrl, ...details }) => {
  const { db, now, user } = context;
  const owner = found(await lockUser(db, { userId: user.id }));
  const owned = await queries.countOwnedBusinesses(db, { userId: user.id });
  refuseAtLimit(owned.count, LIMITS.businessesPerOwner, "businesses per owner");

  const business = await locateBusiness(db, {
    isPrivate: false,
    approveBookings: false,
    hideAddress: false,
    currency: currencyOf(details.country),
    ...details,
    pictureId: await pictureIdAfter(context, null, { pictureUrl }),
  });
  requireKnownCurrency(business.currency);

  const { id } = await queries.insertBusiness(db, {
    ...business,
    timezone: business.timezone ?? timeZoneAt(business.exactPoint),
    ownerId: user.id,
    searchText: fold(details.name),
    now,
  });
  const member = await insertMember(db, { businessId: id, userId: user.id, name: owner.displayName || details.name });
  const workplaces = [{ businessId: id, staffId: member.id, isOwner: true }];
  return readBusiness({ ...context, user: { ...user, workplaces } }, id);
};
