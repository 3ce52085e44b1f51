import { LOCALES } from "@citrine/core/locales";

import * as areas from "./locales";

/** `{es, en, fr}`, each holding every area's strings under the area's name. */
export const strings = Object.fromEntries(
  LOCALES.map((locale) => [
    locale,
    Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[locale]])),
  ]),
);
