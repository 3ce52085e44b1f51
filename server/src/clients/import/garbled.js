import { problemInRow } from "./table.js";

// What text looks like when it was read in the wrong encoding: "Lef�vre", "Muсoz" with a Cyrillic letter, "JosŽ".
const ALIEN = String.raw`[\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Hebrew}\p{sc=Thai}]`;
const IN_ANY_TEXT = new RegExp(String.raw`[\ufffd\x80-\x9f]|[A-Za-z]{2}${ALIEN}|${ALIEN}[a-z]{2}`, "u");
const IN_A_NAME = new RegExp(
  String.raw`[A-Za-z](?:${ALIEN}|[\p{sc=Han}\p{sc=Hangul}–•™‚¤¢¡£][a-z])|[a-z][ŽŸŠ‡ˆ‰˜]|ƒ[a-z]`,
  "u",
);

/** One such word casts doubt on every accent in the file, so none of it is taken. */
export const refuseGarbled = (row, valuesOf) => {
  const name = [...valuesOf("name"), ...valuesOf("lastName")].join(" ");
  if (IN_A_NAME.test(name) || [name, ...valuesOf("notes")].some((text) => IN_ANY_TEXT.test(text))) {
    throw problemInRow("garbled_text", row);
  }
};

// Odd, but perhaps just as the old system held it: "InÃ¨s", "In?s", "MuÑoz", "Fern·ndez".
const ODD = /[ÃÂÅÐ][^\p{ASCII}À-ÿ]|â€|[√˙¸]|\?\p{L}|\p{L}\?|\?\?|[a-z][À-Þ]|[A-Z][À-Þ][a-z]|[^lL ]·/u;

export const looksDamaged = (name) => [IN_ANY_TEXT, IN_A_NAME, ODD].some((pattern) => pattern.test(name));
