import { fold } from "../db/fold.js";

const IN_FULL = new Map(
  Object.entries({ st: "saint", ste: "sainte", sta: "santa", sto: "santo", ft: "fort", mt: "mount" }),
);

export const wordsOf = (text) => fold(text).match(/[a-z\d]+/g) ?? [];

export const hasDigit = (word) => /\d/.test(word);

export const withoutNumbers = (words) => words.filter((word) => !hasDigit(word));

/** What a town is stored and sought under. A last "st" stays, since it may be the start of "Strasbourg". */
export const townKey = (words) =>
  words.map((word, index) => (index < words.length - 1 && IN_FULL.get(word)) || word).join("");

export const keyOfName = (name) => townKey(wordsOf(name));

export const keyOfPostcode = (postcode) => wordsOf(postcode).join("");

/** Whatever among the words could be a postcode: one word, two ("SW1A 1AA"), or the start of a ZIP+4. */
export const postcodeKeysIn = (words) =>
  words
    .flatMap((word, index) => [word, word + (words[index + 1] ?? "")])
    .filter(hasDigit)
    .map((key) => key.replace(/^(\d{5})\d{4}$/, "$1"));

/** Spreadsheets and number fields turn 08001 into 8001. */
export const withLostZero = (keys) => keys.filter((key) => /^\d{4}$/.test(key)).map((key) => `0${key}`);
