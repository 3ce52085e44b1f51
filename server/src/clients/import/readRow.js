import { normaliseEmail, normalisePhone } from "@citrine/core/contact";
import { LIMITS } from "@citrine/core/limits";

import { fold } from "../../db/fold.js";
import { isSuspiciousName } from "./garbled.js";

const NOTHING = /^(?:[-–—.?]+|#?n\/?[ad]|null|none|0)$/i;
const ONLY_STROKES = /^[-–—._=*`~#]+$/;
const BETWEEN_VALUES = /:::|[;,/|\n]| (?:-|o|or|ou) /;
const ROUNDED = /^\d(?:[.,]\d+)?e\+?\d+$/i;
// "Tel. 612345678" and "612345678 (madre)".
const PHONE_LABEL = /^\p{L}+[.:\s]+|(?<=\d)\s\D+$/gu;
// With fewer digits, a mistyped national number could pass for a foreign one.
const FEWEST_DIGITS_ABROAD = 11;

const parsePhone = (labelledText, country) => {
  const text = labelledText.trim().replace(PHONE_LABEL, "");
  const digits = text.replace(/\D/g, "");
  const mayHaveLostPlus = digits.length >= FEWEST_DIGITS_ABROAD;
  return normalisePhone(text, country) ?? (mayHaveLostPlus ? normalisePhone(`+${text}`) : null);
};

const readPhone = (cell, country) => {
  if (ROUNDED.test(cell)) return null;
  // As spreadsheets write them: ="0612345678", 612345678.0 and 612,345,678.
  const text = cell
    .replace(/^="(.*)"$/, "$1")
    .replace(/^(\d{7,})[.,]0+$/, "$1")
    .replace(/^\d{1,3}(?:,\d{3})+$/, (grouped) => grouped.replaceAll(",", ""));
  return [...new Set([...text.split(BETWEEN_VALUES, 3), text])].map((part) => parsePhone(part, country)).find(Boolean);
};

const readEmail = (cell) =>
  cell
    .split(/[\s:;,<>]+/, 10)
    .map(normaliseEmail)
    .find(Boolean);

const storable = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, "");

/** A client from a row's `valuesOf(field)`, with the `problems` that left something out. */
export const readRow = (valuesOf, country) => {
  const problems = [];
  const filled = (...fields) => fields.flatMap(valuesOf).filter((cell) => !NOTHING.test(cell));

  const firstReadable = (cells, read, codeOf) => {
    for (const cell of cells) {
      const value = read(cell, country);
      if (value) return value;
      problems.push({ code: codeOf(cell), value: cell });
    }
    return null;
  };

  const within = (most, code, text) => {
    const kept = text.length > most ? [...text].slice(0, most).join("").trim() : text;
    if (kept !== text) problems.push({ code, value: text.slice(kept.length).trim() });
    return kept;
  };

  const wholeName = storable(
    [...valuesOf("name"), ...valuesOf("lastName")].filter((cell) => !ONLY_STROKES.test(cell)).join(" "),
  );
  const name = within(LIMITS.nameLength, "name_shortened", wholeName.replace(/\s+/g, " ").trim());
  if (isSuspiciousName(name)) problems.push({ code: "odd_name", value: name });

  const client = {
    name,
    foldedName: fold(name),
    phone: firstReadable(filled("mobile", "phone"), readPhone, (cell) =>
      ROUNDED.test(cell) ? "rounded_phone" : "invalid_phone",
    ),
    email: firstReadable(filled("email"), readEmail, () => "invalid_email"),
    notes: within(LIMITS.clientNotesLength, "notes_shortened", storable(valuesOf("notes").join("\n"))),
  };
  return { client, problems };
};
