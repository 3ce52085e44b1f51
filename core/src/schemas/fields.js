import * as z from "zod";

import { isCountry, normaliseEmail } from "../contact.js";
import { LIMITS } from "../limits.js";
import { LOCALES } from "../locales.js";
import { parseAmount } from "../money.js";

// A field's error is a code that the app words, with its limit after a colon: "required", "too_long:60".
const codeOf = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  if (issue.code === "too_big") return `${issue.origin === "array" ? "too_many" : "too_big"}:${issue.maximum}`;
  if (issue.code === "too_small") return issue.origin === "array" ? "required" : `too_small:${issue.minimum}`;
  if (issue.code === "not_multiple_of") return `not_multiple:${issue.divisor}`;
  return "invalid";
};
z.config({ customError: codeOf });

/** Fails a transform with a field error code. */
export const refuse = (context, code, path = []) => {
  context.issues.push({ code: "custom", message: code, input: context.value, path });
  return z.NEVER;
};

/** `{field: code}` for a failed parse, with the first error of each field. */
export const fieldErrors = ({ issues }) =>
  Object.fromEntries(issues.map(({ path, message }) => [path.join(".") || "body", message]).reverse());

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = (value) => !value.includes("\0") && !/[\ud800-\udfff]/u.test(value);

const boundedText = (most, tidy) =>
  z
    .string()
    .overwrite((value) => tidy(value.normalize("NFC")).trim())
    .refine(isStorable, "invalid")
    .refine((value) => value.length <= most || [...value].length <= most, `too_long:${most}`);

/** Text that keeps its line breaks. It may be empty. */
export const paragraph = (most) => boundedText(most, (value) => value.replace(/\r\n?/g, "\n"));
/** Text on one line. It may be empty. */
export const line = (most) => boundedText(most, (value) => value.replace(/\s+/g, " "));
export const requiredLine = (most) => line(most).refine(Boolean, "required");
export const name = requiredLine(LIMITS.nameLength);

/** Parses null as "" for a text `schema`, since many JSON encoders send null for an unset optional field. */
export const acceptNullAsEmpty = (schema) => z.preprocess((value) => (value === null ? "" : value), schema);

/** A number, or a string of one, as query strings and text fields give it. Null and "" parse as undefined. */
export const numeric = (schema) =>
  z.preprocess((value) => {
    if (typeof value !== "string") return value ?? undefined;
    return value.trim() === "" ? undefined : Number(value.replace(",", "."));
  }, schema);

/** A query string's comma-separated list. */
export const commaList = (schema) =>
  z.preprocess((value) => (typeof value === "string" ? value.split(/[\s,]+/).filter(Boolean) : value), schema);

export const id = z.guid().toLowerCase();
export const ids = (most) =>
  z
    .array(id)
    .max(most)
    .transform((list) => [...new Set(list)]);

const inThisCentury = (iso) => iso.startsWith("20");
export const date = z.iso.date().refine(inThisCentury);
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inThisCentury)
  .transform((iso) => new Date(iso));

const TYPED_TIME = /^(\d{1,2}?)\s*(?:[:.,h]?\s*([0-5]\d)|h)?$/i;

/** "9:30", "09.30", "9h30", "0930" or "9", as "HH:mm". */
export const time = z.string().transform((typed, context) => {
  const [, hours, minutes = "00"] = TYPED_TIME.exec(typed.trim()) ?? [];
  const tidy = hours && `${hours.padStart(2, "0")}:${minutes}`;
  return tidy && tidy <= "24:00" ? tidy : refuse(context, "invalid_time");
});

const LARGEST_AMOUNT = 99_999_999;

/** Zero or more, as "25.00". */
export const amount = z.union([z.string(), z.number()]).transform((typed, context) => {
  const parsed = parseAmount(typed);
  if (parsed.problem) return refuse(context, parsed.problem);
  return Number(parsed.amount) <= LARGEST_AMOUNT ? parsed.amount : refuse(context, `too_big:${LARGEST_AMOUNT}`);
});

/** An e-mail address, or null when left empty. */
export const optionalEmail = line(254)
  .nullable()
  .transform((typed, context) => (typed ? (normaliseEmail(typed) ?? refuse(context, "invalid_email")) : null));

export const locale = z.enum(LOCALES);
export const country = z.string().trim().toUpperCase().length(2, "invalid").refine(isCountry);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

/** The query fields of a paged list. */
export const page = {
  cursor: line(600).optional(),
  limit: numeric(z.int().min(1).max(LIMITS.largestPage).default(LIMITS.pageSize)),
};
