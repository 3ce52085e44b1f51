import { LIMITS } from "@citrine/core/limits";
import { businessChange } from "@citrine/core/schemas/businesses";
import ngeohash from "ngeohash";

import { lockUser } from "../accounts/queries.js";
import { fold } from "../db/fold.js";
import { found, invalid, parseInput, Problem, refuseAtLimit } from "../http/problem.js";
import { pictureIdAfter } from "../media/urls.js";
import { describePoint } from "../places/describePoint.js";
import { insertMember, lockWholeTeam } from "../team/queries.js";
import * as queries from "./queries.js";
import { readBusiness } from "./readBusiness.js";
import { refreshSearchText } from "./searchText.js";

const EXACT_GEOHASH = 9;
// A cell of about 1.2 km by 0.6 km.
const COARSE_GEOHASH = 6;

/** A home is shown at the centre of its cell, and approves bookings, or anyone could book just to read its street. */
const withPublicFace = (business) => {
  const { lat, lng } = business.exactPoint;
  if (!business.hideAddress) return { ...business, lat, lng, geohash: ngeohash.encode(lat, lng, EXACT_GEOHASH) };

  const geohash = ngeohash.encode(lat, lng, COARSE_GEOHASH);
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { ...business, lat: latitude, lng: longitude, geohash, approveBookings: true };
};

export const openBusiness = async (context, { point, pictureUrl, ...details }) => {
  const { db, now, user } = context;
  const owner = found(await lockUser(db, { userId: user.id }));
  const owned = await queries.countOwnedBusinesses(db, { userId: user.id });
  refuseAtLimit(owned.count, LIMITS.businessesPerOwner, "businesses per owner");

  if (!point) throw invalid({ point: "required" });
  const business = withPublicFace({
    isPrivate: false,
    approveBookings: false,
    hideAddress: false,
    ...(await describePoint(context, { point, country: details.country })),
    ...details,
    exactPoint: point,
    pictureId: await pictureIdAfter(context, null, { pictureUrl }),
  });
  if (!business.currency) throw invalid({ currency: "required" });

  const { id } = await queries.insertBusiness(db, {
    ...business,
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
  const { point, pictureUrl, ...changes } = parseInput(businessChange(current.country), input);
  if (changes.currency && changes.currency !== current.currency) await refuseNewCurrencyOnceUsed(db, businessId);

  const business = withPublicFace({
    ...current,
    ...changes,
    exactPoint: point ?? current.exactPoint,
    pictureId: await pictureIdAfter(context, current.pictureId, { pictureUrl }),
  });
  await queries.updateBusiness(db, business);
  if (changes.name) await refreshSearchText(db, businessId);
  return readBusiness(context, businessId);
};
