import { DEFAULT_LOCALE, LOCALES } from "@citrine/core/locales";

import { getCookieOptions, readCookie } from "./cookies.js";

const COOKIE_NAME = "lang";

/** Returns the locale from `?lang`, else the cookie that remembers it, else Accept-Language. */
export const negotiateLocale = (settings, request, response) => {
  const { lang } = request.query;
  if (LOCALES.includes(lang)) {
    response.cookie(COOKIE_NAME, lang, getCookieOptions(settings));
    return lang;
  }
  const savedLocale = readCookie(request, COOKIE_NAME);
  if (LOCALES.includes(savedLocale)) return savedLocale;
  return request.acceptsLanguages(DEFAULT_LOCALE, ...LOCALES) || DEFAULT_LOCALE;
};
