import { fold } from "../../../utils/fold";

const MOST_SHOWN = 20;

// On show until something is typed: where each language has most of its speakers.
const SUGGESTED = {
  es: ["ES", "MX", "CO", "AR", "US"],
  en: ["GB", "US", "CA", "IE", "AU"],
  fr: ["FR", "BE", "CH", "CA", "MA"],
};

const wordsOf = (text) => fold(text).match(/[a-z\d]+/g) ?? [];

export const suggestCountries = (countries, locale, ...first) =>
  [...new Set([...first, ...SUGGESTED[locale]])].flatMap((wanted) => countries.filter(({ code }) => code === wanted));

/** The countries in whose name, code or calling code every typed word starts a word. */
export const matchCountries = (countries, typed) => {
  const starts = wordsOf(typed);
  const matches = ({ name, code, callingCode }) => {
    const words = wordsOf(`${name} ${code} ${callingCode}`);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  };
  return countries.filter(matches).slice(0, MOST_SHOWN);
};
