import * as z from "zod";

import * as field from "./fields.js";

export const placeSearch = z.object({
  q: field.requiredLine(100),
  country: z.preprocess((typed) => typed || undefined, field.country.optional()),
  ...field.page,
});

export const pointQuery = z.object({ lat: field.numeric(field.latitude), lng: field.numeric(field.longitude) });
