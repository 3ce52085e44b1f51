import { capitalise, formatsFor } from "@citrine/core/format";
import { LOCALES } from "@citrine/core/locales";
import { dayNumberOf } from "@citrine/core/time";
import { createTranslator } from "@citrine/core/translator";

import { preventLineBreaks } from "../utils/preventLineBreaks";
import { strings } from "./strings";

const translatorFor = createTranslator(strings);

const NEARBY_DAYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

const createI18n = (locale) => {
  const t = translatorFor(locale);
  const basic = formatsFor(locale);

  const format = {
    ...basic,
    distance: (km) => t("common.kilometres", { km: basic.number(Math.max(km, 0.1)) }),
    /** "Thu 17 Jun, 16:30". */
    moment: (instant, timezone) => `${capitalise(basic.shortDay(instant, timezone))}, ${basic.time(instant, timezone)}`,
    /** "Thu 17 Jun", or "6 January 2028" in another year than today's. */
    dateFrom: (today, date) =>
      date.startsWith(today.slice(0, 4)) ? preventLineBreaks(capitalise(basic.shortDay(date))) : basic.fullDate(date),
    /** "16:30 to 17:15". */
    timeRange: ({ start, end }, timezone) =>
      t("common.timeRange", { start: basic.time(start, timezone), end: basic.time(end, timezone) }),
    /** "Buenos Aires". `timeZones` overrides the English city in the IANA identifier. */
    zoneName: (timezone) => {
      const cityKey = timezone.split("/").pop();
      return t(`timeZones.${cityKey}`, { defaultValue: cityKey.replaceAll("_", " ") });
    },
    /** "yesterday", "today" or "tomorrow"; undefined for any other date. */
    nearbyDay: (date, today) => {
      const key = NEARBY_DAYS[dayNumberOf(date) - dayNumberOf(today)];
      return key && t(key);
    },
  };

  return {
    locale,
    t,
    format,
    wordError: (error) => t(`errors.${error?.code}`, { defaultValue: t("errors.internal") }),
    wordFieldError: (code) => {
      const [name, limit] = code.split(":");
      const values = { limit: limit && basic.number(Number(limit)), defaultValue: t("fieldErrors.invalid") };
      return t(`fieldErrors.${name}`, values);
    },
    /** The name on an appointment, as the team sees it. */
    wordClient: ({ clientName, clientDeleted }) =>
      clientDeleted ? t("common.deletedUser") : clientName || t("common.walkIn"),
  };
};

const BY_LOCALE = Object.fromEntries(LOCALES.map((locale) => [locale, createI18n(locale)]));

export const i18nFor = (locale) => BY_LOCALE[locale];
