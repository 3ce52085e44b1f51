import { kmBetween } from "@citrine/core/distance";
import ngeohash from "ngeohash";

import { townAt } from "../places/describePoint.js";
import { geocode, placeInAddress } from "../places/geocode.js";
import { keyOfPostcode } from "../places/keys.js";

const EXACT_GEOHASH = 9;
// A cell of about 1.2 km by 0.6 km.
const COARSE_GEOHASH = 6;
const SAME_AREA_KM = 3;

/** A home is shown at the centre of its cell, and approves bookings, or anyone could book just to read its street. */
const publicFace = ({ lat, lng }, isHome) => {
  if (!isHome) return { lat, lng, geohash: ngeohash.encode(lat, lng, EXACT_GEOHASH) };

  const geohash = ngeohash.encode(lat, lng, COARSE_GEOHASH);
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude, geohash, approveBookings: true };
};

/** A pin is better than a town's centre, so an edited address moves it only by naming somewhere else. */
const placeMovedTo = async (db, business, before) => {
  if (business.address === before.address && business.country === before.country) return undefined;
  const place = await placeInAddress(db, business);
  if (!place || kmBetween(place, before.exactPoint) < SAME_AREA_KM) return undefined;

  const former = await placeInAddress(db, before);
  const formerPostcode = before.postcode || former?.postcode;
  const stays =
    place.postcode && formerPostcode
      ? place.postcode === formerPostcode
      : place.name === (former?.name ?? before.locality) && place.region === (former ?? place).region;
  return stays && business.country === before.country ? undefined : place;
};

const atPlace = ({ lat, lng, name, postcode }, typedPostcode) => ({
  exactPoint: { lat, lng },
  locality: name,
  postcode: postcode ?? typedPostcode,
});

/** The same postcode typed another way, or a first one for the pin's own town. */
const isAlreadyAt = (place, { postcode, locality, country }) =>
  place.country === country &&
  (place.postcode && postcode ? place.key === keyOfPostcode(postcode) : place.name === locality);

const position = async (db, { point, ...business }, before) => {
  if (point) return before && kmBetween(point, before.exactPoint) === 0 ? {} : { exactPoint: point, locality: null };
  if (!before || (business.postcode && business.postcode !== before.postcode)) {
    const place = await geocode(db, business);
    const { postcode, ...moved } = atPlace(place, business.postcode);
    return before && isAlreadyAt(place, before) ? { postcode } : { postcode, ...moved };
  }
  const place = await placeMovedTo(db, business, before);
  return place ? atPlace(place) : {};
};

/** The business with all that follows from its `point`, postcode or address. `before` is how it was last saved. */
export const locateBusiness = async (db, business, before) => {
  const placed = { ...business, ...(await position(db, business, before)) };
  const face = publicFace(placed.exactPoint, placed.hideAddress);
  return { ...placed, ...face, locality: placed.locality ?? (await townAt(db, face))?.name };
};
