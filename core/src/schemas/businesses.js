import * as z from "zod";

import { CATEGORIES } from "../categories.js";
import { normalisePhone } from "../contact.js";
import { LIMITS, RADIUS_KM } from "../limits.js";
import { timeZoneNamed } from "../time.js";
import * as field from "./fields.js";
import { weeklyHours } from "./team.js";

const category = z.enum(CATEGORIES);

const businessFields = z.object({
  name: field.name,
  category,
  address: field.requiredLine(200),
  country: field.country,
  phone: field.requiredLine(40),
  postcode: field
    .line(20)
    .transform((typed) => typed || null)
    .nullish(),
  point: field.point.optional(),
  timezone: field
    .line(60)
    .transform((typed, context) => timeZoneNamed(typed) ?? field.refuse(context, "invalid"))
    .optional(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  pictureUrl: field.line(500).nullish(),
  isPrivate: z.boolean().optional(),
  approveBookings: z.boolean().optional(),
  hideAddress: z.boolean().optional(),
});

/** A transform that puts `phone` in E.164, reading a national number as one of `country`. */
export const withNormalPhone = (country) => (fields, context) => {
  if (!fields.phone) return fields;
  const phone = normalisePhone(fields.phone, fields.country ?? country);
  return phone ? { ...fields, phone } : field.refuse(context, "invalid_phone", ["phone"]);
};

export const newBusiness = businessFields.transform(withNormalPhone());
export const businessChange = (country) => businessFields.partial().transform(withNormalPhone(country));

/** The app always sends the pin that the owner saw. */
export const pinnedBusiness = businessFields.extend({ point: field.point }).transform(withNormalPhone());

export const firstHours = z.object({ weeklyHours: weeklyHours.refine(({ length }) => length > 0, "required") });

export const nearbySearch = z.object({
  lat: field.numeric(field.latitude),
  lng: field.numeric(field.longitude),
  radiusKm: field.numeric(z.number().min(RADIUS_KM.least).max(RADIUS_KM.most).default(RADIUS_KM.usual)),
  category: category.optional(),
  q: field.line(100).optional(),
  freeOn: field.date.optional(),
  ...field.page,
});

export const newService = z.object({
  name: field.name,
  durationMin: field.numeric(z.int().min(5).max(480).multipleOf(5)),
  price: field.amount,
  active: z.boolean().optional(),
  bufferMin: field.numeric(z.int().min(0).max(120).multipleOf(5).optional()),
  staffIds: field.ids(LIMITS.staffPerBusiness).optional(),
});
export const serviceChange = newService.partial();
