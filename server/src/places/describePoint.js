import { timeZoneNamed } from "@citrine/core/time";
import countryToCurrency from "country-to-currency";
import { find as findTimeZones } from "geo-tz/all";

/** What follows from where a business is. */
export const describePoint = async (_context, { point, country }) => ({
  timezone: timeZoneNamed(findTimeZones(point.lat, point.lng)[0]) ?? "UTC",
  currency: countryToCurrency[country],
});
