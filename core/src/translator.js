import { I18n } from "i18n-js";

import { LOCALES } from "./locales.js";

const PLACEHOLDER = /%\{(\w+)\}/g;
// French sets a space there, at which a line must not break.
const SPACE_BY_PUNCTUATION = / (?=[?!»])|(?<=«) /g;

/** From `{es, en, fr}` strings, a function that gives each locale's `t(key, values)`. */
export const createTranslator = (strings) => {
  const i18n = new I18n(strings);
  // French keeps the singular for zero.
  i18n.pluralization.register("fr", (_i18n, count) => [...(count === 0 ? ["zero"] : []), count < 2 ? "one" : "other"]);
  // In one pass, so that a name that looks like a placeholder stays as it was typed.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(SPACE_BY_PUNCTUATION, "\u00a0").replace(PLACEHOLDER, (whole, name) => values[name] ?? whole);

  const translators = Object.fromEntries(
    LOCALES.map((locale) => [locale, (key, values) => i18n.t(key, { ...values, locale })]),
  );
  return (locale) => translators[locale];
};
