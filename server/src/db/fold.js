import anyAscii from "any-ascii";

/** Text as it is stored for searching: without case, accents, ligatures or quotes of any style. */
export const fold = (text) =>
  anyAscii(text.replace(/[\p{Extended_Pictographic}«»‹›]/gu, ""))
    .toLowerCase()
    .replace(/['"`]/g, "")
    .replace(/\s+/g, " ")
    .trim();
