import { isEmail } from "@citrine/core/contact";

import { fold } from "../db/fold.js";

// A backslash makes a symbol literal, for LIKE and for regular expressions alike.
const literal = (text) => text.replace(/[^a-z\d]/g, "\\$&");
const containing = (text) => `%${literal(text)}%`;
const isNumber = (word) => /^\d+$/.test(word);

/** What `searchClients` looks for, or nothing if no word was typed. */
export const searchPatterns = (typed) => {
  const words = fold(typed)
    .replace("(0)", "")
    .split(/[\s,./()+-]+/)
    .filter(Boolean);
  if (words.length === 0) return undefined;

  // Without the 0 or 00 that is dialled first, any form of a number is part of its E.164 form.
  const digits = words.filter(isNumber).join("").replace(/^00?/, "");
  return {
    words: words.map(containing),
    wordStarts: words.map((word) => `\\m${literal(word)}`),
    digits: digits ? containing(digits) : null,
    otherWords: words.filter((word) => !isNumber(word)).map(containing),
    email: isEmail(typed) ? containing(typed.toLowerCase()) : null,
  };
};
