import { Problem } from "../../http/problem.js";
import { problemInRow } from "./table.js";

// These validate text that is already decoded. They never choose an encoding.

// The last range is half-width katakana, which accented capitals become in Shift JIS.
const NON_LATIN_LETTER = String.raw`[\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Hebrew}\p{sc=Thai}\uff61-\uff9f]`;

// An undecodable byte ("Lef�vre"), or two alphabets in one word ("Muсoz", with a Cyrillic letter).
const INVALID_TEXT = new RegExp(
  String.raw`[\ufffd\x80-\x9f]|[A-Za-z]{2}${NON_LATIN_LETTER}|${NON_LATIN_LETTER}[A-Za-z]{2}`,
  "u",
);

// A symbol, another script or a capital in place of an accented letter: "Mu–oz", "JosŽ".
const INVALID_NAME = new RegExp(
  String.raw`[A-Za-z](?:${NON_LATIN_LETTER}|[‡ˆ‰˜‚]|[\p{sc=Han}\p{sc=Hangul}ŽŸ–•™‹¤¢¡£][a-z])|[a-z][ŽŸŠ]|[ƒµ][a-z]`,
  "u",
);

// A double-byte character that absorbed an accent and the next letter ("Tel馭ono"), or a Mac accent ("TelŽfono").
const INVALID_HEADING = /[A-Za-z][\p{sc=Han}\p{sc=Hangul}\p{Co}Ž][A-Za-z]/u;

// Unlikely in a name, but possibly as the source system stored it: "InÃ¨s", "In?s", "MuÑoz", "Garc’a", "Raœl".
const SUSPICIOUS_NAME =
  /[ÃÂÅÐ][^\p{ASCII}À-ÿ]|â€|[√˙¸¦]|\?[\p{L}?]|\p{L}\?|[a-z][À-Þ]|[A-Z][À-Þ]+[A-Z]?[a-z]|[^lL ]·|[a-z]{2}’|[a-z]‘[a-z]|\p{L}—\p{L}|œ[^u]|^[àçî][^aou]| [çî][^aou]|M»/u;

/** Refuses the whole file, since one invalid word means that any accent in it may be wrong. */
export const refuseGarbledRow = (row, valuesOf) => {
  const name = [...valuesOf("name"), ...valuesOf("lastName")].join(" ");
  if (INVALID_NAME.test(name) || [name, ...valuesOf("notes")].some((text) => INVALID_TEXT.test(text))) {
    throw problemInRow("garbled_text", row);
  }
};

/** A misread heading such as "Telйfono" matches no field, so its whole column would be dropped. */
export const refuseGarbledHeadings = (headings) => {
  if (headings.some((heading) => INVALID_TEXT.test(heading) || INVALID_HEADING.test(heading))) {
    throw new Problem("garbled_text");
  }
};

export const isSuspiciousName = (name) =>
  [INVALID_TEXT, INVALID_NAME, SUSPICIOUS_NAME].some((pattern) => pattern.test(name));
