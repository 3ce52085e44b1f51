import { callingCodeOf, COUNTRIES } from "@citrine/core/contact";
import { LOCALES } from "@citrine/core/locales";

import { countryName } from "./wording.js";

const countriesIn = (locale) =>
  COUNTRIES.map((code) => ({ code, name: countryName(code, locale), callingCode: callingCodeOf(code) })).sort(
    (first, second) => first.name.localeCompare(second.name, locale),
  );

const BY_LOCALE = Object.fromEntries(LOCALES.map((locale) => [locale, countriesIn(locale)]));

/** The server names them because Hermes has no Intl.DisplayNames. */
export const listCountries = ({ locale }) => ({ items: BY_LOCALE[locale] });
