import * as z from "zod";

import { normalisePhone } from "../contact.js";
import { LIMITS } from "../limits.js";
import { id, line, name, optionalEmail, page, paragraph, refuse } from "./fields.js";

const typedPhone = line(40).nullable();

export const newClient = z.object({
  name,
  phone: typedPhone.optional(),
  email: optionalEmail.optional(),
  notes: paragraph(LIMITS.clientNotesLength).optional(),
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
