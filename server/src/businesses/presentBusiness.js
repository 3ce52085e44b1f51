import { mediaUrl } from "../media/urls.js";
import { workplaceOf } from "./access.js";

/** A home's street and exact point are for its team and for clients who are expected there. */
export const whereabouts = (row, mayKnowHome) =>
  !row.hideAddress || mayKnowHome
    ? { address: row.address, postcode: row.postcode, locality: row.locality, point: row.exactPoint }
    : { address: null, postcode: null, locality: row.locality, point: { lat: row.lat, lng: row.lng } };

export const presentBusiness = (context, row) => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  category: row.category,
  ...whereabouts(row, row.viewerIsExpected || workplaceOf(context.user, row.id)),
  geohash: row.geohash,
  country: row.country,
  phone: row.phone,
  timezone: row.timezone,
  currency: row.currency,
  currencyFixed: row.currencyFixed ?? undefined,
  pictureUrl: mediaUrl(context, row.pictureId),
  isPrivate: row.isPrivate,
  approveBookings: row.approveBookings,
  hideAddress: row.hideAddress,
  suspended: !row.listed,
  followerCount: row.followerCount,
  followRequestCount: row.followRequestCount ?? undefined,
  followStatus: row.followStatus,
  muted: row.muted,
  blocked: row.blocked,
  ratingCount: row.ratingCount,
  ratingAverage: row.ratingCount ? Math.round((row.ratingStars / row.ratingCount) * 100) / 100 : null,
});
