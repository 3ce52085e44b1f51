import * as z from "zod";

import { normalisePhone } from "../contact.js";
import { LIMITS } from "../limits.js";
import { acceptNullAsEmpty, commaList, id, line, name, optionalEmail, page, paragraph, refuse } from "./fields.js";

const typedPhone = line(40).nullable();

export const newClient = z.object({
  name,
  phone: typedPhone.optional(),
  email: optionalEmail.optional(),
  notes: acceptNullAsEmpty(paragraph(LIMITS.clientNotesLength)).optional(),
});

export const clientChange = newClient.partial();

/** Either of those, with the phone read as it would be dialled in the business's country. */
export const withPhoneOf = (country, schema) =>
  schema.extend({
    phone: typedPhone
      .transform((typed, context) =>
        typed ? (normalisePhone(typed, country) ?? refuse(context, "invalid_phone")) : null,
      )
      .optional(),
  });

export const clientSearch = z.object({ q: line(100).default(""), ...page });

export const clientMerge = z.object({ duplicateId: id });

/** What a column of an imported list can hold. A "name" is a first name or a whole one. */
export const IMPORT_FIELDS = ["name", "lastName", "mobile", "phone", "email", "notes", "ignore"];

/** How Excel saves a plain CSV on Windows and on a Mac. */
export const IMPORT_ENCODINGS = ["windows-1252", "macintosh"];

export const holdsNames = (columns) => columns.some(({ field }) => field === "name" || field === "lastName");

export const importChoices = z
  .object({
    preview: z.stringbool({ truthy: ["true", "1", "yes", "on", ""] }),
    columns: commaList(z.array(z.enum(IMPORT_FIELDS)).max(LIMITS.importColumns)),
    encoding: z.enum(IMPORT_ENCODINGS),
  })
  .partial();
