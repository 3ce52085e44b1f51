import * as z from "zod";

import { DEFAULT_LOCALE } from "../locales.js";
import * as field from "./fields.js";

export const placeSearch = z.object({
  q: field.requiredLine(100),
  country: z.preprocess((typed) => typed || undefined, field.country.optional()),
  ...field.page,
});

export const pointQuery = z.object({ lat: field.numeric(field.latitude), lng: field.numeric(field.longitude) });

export const countriesQuery = z.object({ locale: field.locale.default(DEFAULT_LOCALE) });
