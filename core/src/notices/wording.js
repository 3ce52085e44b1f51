import { visitName } from "../appointments.js";
import { formatsFor } from "../format.js";
import { createTranslator } from "../translator.js";
import { noticeStrings } from "./strings.js";

const translatorFor = createTranslator(noticeStrings);

/** "Tuesday 15 June at 10:00". */
export const wordMoment = (locale, instant, timezone) => {
  const format = formatsFor(locale);
  const time = format.time(instant, timezone);
  // The hour is the count because Spanish says "a la 01:00" but "a las 02:00".
  return translatorFor(locale)("when", { day: format.day(instant, timezone), time, count: parseInt(time, 10) });
};

/** A notice's `{title, body}`, in the reader's language and the business's time zone. */
export const wordNotice = (locale, { kind, businessName, timezone, personName, personDeleted, lines, ...facts }) => {
  const t = translatorFor(locale);
  const values = {
    business: businessName || t(kind === "business_closed" ? "theBusiness" : "deletedBusiness"),
    person: personDeleted ? t("deletedUser") : personName || t("walkIn"),
    staff: facts.staffName || t("deletedUser"),
    visitCount: facts.visitCount,
    reason: facts.reason && t(`moderationReasons.${facts.reason}`),
    service: lines && visitName(lines),
    day: facts.date && formatsFor(locale).day(facts.date),
    when: facts.start && wordMoment(locale, facts.start, timezone),
  };
  return { title: t(`${kind}.title`, values), body: t(`${kind}.body`, values) };
};
