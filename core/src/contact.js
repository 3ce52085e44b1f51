import { getCountries, getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";

export const COUNTRIES = getCountries();
export const isCountry = isSupportedCountry;
export const callingCodeOf = (country) => `+${getCountryCallingCode(country)}`;

// Phones paste numbers with invisible direction marks and narrow spaces.
const visibleText = (typed) =>
  typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/\s+/g, " ")
    .trim();

/** The number in E.164, or null. Only its length is checked, since lists of prefixes go out of date. */
export const normalisePhone = (typed, country) => {
  const phone = parsePhoneNumberFromString(visibleText(typed).replace(/^\(?(00|\+)/, "+"), {
    defaultCountry: country ?? undefined,
    extract: false,
  });
  return phone?.isPossible() ? phone.number : null;
};

export const displayPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

const emailAddress = z.email().max(254);

/** The address trimmed and in lower case, or null. */
export const normaliseEmail = (typed) => emailAddress.safeParse(visibleText(typed).toLowerCase()).data ?? null;

export const isEmail = (identifier) => identifier.includes("@");
