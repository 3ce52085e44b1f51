import { I18n } from "i18n-js";

import { LOCALES } from "./locales.js";
import { memoize } from "./memoize.js";

const PLACEHOLDER = /%\{(\w+)\}/g;
// French sets a space there, at which a line must not break.
const SPACE_BY_PUNCTUATION = / (?=[?!»])|(?<=«) /g;

// One pass, so that a value that looks like a placeholder is not replaced again.
const fillPlaceholders = (template, values) => template.replace(PLACEHOLDER, (match, name) => values[name] ?? match);

/** From `{es, en, fr}` strings, a function that gives each locale's `t(key, values)`. */
export const createTranslator = (strings) => {
  const i18n = new I18n(strings);
  // French keeps the singular for zero.
  i18n.pluralization.register("fr", (_i18n, count) => [...(count === 0 ? ["zero"] : []), count < 2 ? "one" : "other"]);
  i18n.interpolate = (_i18n, message) => message.replace(SPACE_BY_PUNCTUATION, "\u00a0");

  const createTranslate = (locale) => {
    // A look-up in i18n-js takes far longer than filling in the values.
    const getTemplate = memoize((key) => i18n.t(key, { locale }));
    return (key, values = {}) => {
      const { count, defaultValue } = values;
      const dependsOnValues = count !== undefined || defaultValue !== undefined;
      return fillPlaceholders(
        dependsOnValues ? i18n.t(key, { count, defaultValue, locale }) : getTemplate(key),
        values,
      );
    };
  };

  const translators = Object.fromEntries(LOCALES.map((locale) => [locale, createTranslate(locale)]));
  return (locale) => translators[locale];
};
