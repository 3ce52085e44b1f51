import { LOCALES } from "@citrine/core/locales";

import { wordsOf } from "./keys.js";

const COUNTRY_NAMES = new Map(LOCALES.map((locale) => [locale, new Intl.DisplayNames(locale, { type: "region" })]));
const COUNTRY_INITIALS = { US: "USA EEUU EE UU", GB: "UK" };

export const countryName = (country, locale) => COUNTRY_NAMES.get(locale).of(country);

/** Whether each word starts a word of the place's name, region or country, as "or" and "usa" do for Portland. */
export const describes = (words, { name, region, regionCode, country }) => {
  const countryNames = [...COUNTRY_NAMES.values()].map((names) => names.of(country));
  const known = wordsOf([name, region, regionCode, country, COUNTRY_INITIALS[country], ...countryNames].join(" "));
  // Two letters are a whole code: "MI" is Michigan, and not the start of Missouri.
  return words.every((word) => known.some((whole) => (word.length === 2 ? whole === word : whole.startsWith(word))));
};

export const presentPlace = ({ postcode, name, region, country, lat, lng }, locale) => ({
  label: [postcode ? `${postcode} ${name}` : name, region !== name && region, countryName(country, locale)]
    .filter(Boolean)
    .join(", "),
  name,
  postcode: postcode ?? null,
  country,
  point: { lat, lng },
});
