import * as z from "zod";

import { isEmail, normaliseEmail, normalisePhone } from "../contact.js";
import { country, line, locale, name, point, refuse, requiredLine } from "./fields.js";

const address = { identifier: requiredLine(254), country: country.optional() };

const withNormalIdentifier = (fields, context) => {
  const typed = fields.identifier;
  const identifier = isEmail(typed) ? normaliseEmail(typed) : normalisePhone(typed, fields.country);
  if (identifier) return { ...fields, identifier };
  if (/[a-z@]/i.test(typed)) return refuse(context, "invalid_email", ["identifier"]);
  const countryKnown = fields.country || /^(\+|00)/.test(typed);
  return refuse(context, countryKnown ? "invalid_phone" : "needs_country_code", ["identifier"]);
};

export const codeRequest = z.object({ ...address, locale: locale.optional() }).transform(withNormalIdentifier);

export const codeAnswer = z
  .object({ ...address, code: requiredLine(20).transform((typed) => typed.replace(/[\s-]/g, "")) })
  .transform(withNormalIdentifier);

const toggle = z.boolean().optional();

export const profileChange = z
  .object({
    role: z.enum(["client", "business", "staff"]),
    displayName: name,
    avatarUrl: line(500).nullable(),
    locale,
    homePoint: point.nullable(),
    homeLabel: line(200).nullable(),
    pushToken: line(200).nullable(),
    notifPrefs: z.object({ reminders: toggle, follows: toggle, business: toggle, messages: toggle }),
    acceptTerms: z.literal(true, "terms_not_accepted"),
  })
  .partial();
