import { timeZoneNamed } from "@citrine/core/time";
import countryToCurrency from "country-to-currency";
import { find as findTimeZones } from "geo-tz/all";

import { boxAround } from "./geometry.js";
import { findTownsAround } from "./queries.js";

const SEARCH_RADII_KM = [30, 300];

const zoneAt = ({ lat, lng }) => findTimeZones(lat, lng)[0];

export const timeZoneAt = (point) => timeZoneNamed(zoneAt(point)) ?? "UTC";

export const currencyOf = (country) => countryToCurrency[country] ?? null;

/** The town that a point belongs to, or undefined far from any. */
export const townAt = async (db, { lat, lng }) => {
  const zone = zoneAt({ lat, lng });
  for (const radiusKm of SEARCH_RADII_KM) {
    const towns = await findTownsAround(db, { lat, lng, ...boxAround({ lat, lng }, radiusKm) });
    // Time zones follow borders, so they tell which side of one the point is on.
    if (towns.length) return towns.find((town) => zoneAt(town) === zone) ?? towns[0];
  }
  return undefined;
};

export const describePoint = async ({ db }, point) => {
  const { name = null, country = null } = (await townAt(db, point)) ?? {};
  return { locality: name, country, timezone: timeZoneAt(point), currency: currencyOf(country) };
};
