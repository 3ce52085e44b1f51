import { LIMITS } from "@citrine/core/limits";
import { businessChange } from "@citrine/core/schemas/businesses";

import { lockUser } from "../accounts/queries.js";
import { fold } from "../db/fold.js";
import { found, invalid, parseInput, Problem, refuseAtLimit } from "../http/problem.js";
import { pictureIdAfter } from "../media/urls.js";
import { currencyOf, timeZoneAt } from "../places/describePoint.js";
import { insertMember, lockWholeTeam } from "../team/queries.js";
import { locateBusiness } from "./locateBusiness.js";
import * as queries from "./queries.js";
import { readBusiness } from "./readBusiness.js";
import { refreshSearchText } from "./searchText.js";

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
  if (!business.currency) throw invalid({ currency: "required" });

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

const refuseNewCurrencyOnceUsed = async (db, businessId) => {
  await lockWholeTeam(db, { businessId });
  if ((await queries.hasTakings(db, { businessId })).exists) throw new Problem("currency_fixed");
};

export const changeBusiness = async (context, businessId, input) => {
  const { db } = context;
  const current = found(await queries.lockBusiness(db, { businessId }));
  // Checked here because a phone number is read as one of the business's own country.
  const { pictureUrl, ...changes } = parseInput(businessChange(current.country), input);
  if (changes.currency && changes.currency !== current.currency) await refuseNewCurrencyOnceUsed(db, businessId);

  const pictureId = await pictureIdAfter(context, current.pictureId, { pictureUrl });
  const business = await locateBusiness(db, { ...current, ...changes, pictureId }, current);
  await queries.updateBusiness(db, business);
  if (changes.name) await refreshSearchText(db, businessId);
  return readBusiness(context, businessId);
};
