import { getCalendars, getLocales } from "expo-localization";

/**
 * languages() → ["es", …], most preferred first
 * country() → "ES" | null
 * timezone() → "Europe/Madrid"
 */
export const device = {
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  // A region can also be a group of countries, such as 419 for Latin America.
  country: () => getLocales().find(({ regionCode }) => /^[A-Z]{2}$/.test(regionCode))?.regionCode ?? null,
  timezone: () => getCalendars()[0].timeZone ?? "UTC",
};
