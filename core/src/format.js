import "moment/locale/es.js";
import "moment/locale/fr.js";

import moment from "moment-timezone";

import { DEFAULT_LOCALE, LOCALES } from "./locales.js";
import { memoize } from "./memoize.js";
import { DAY, dayNumberIn, minuteOfDayIn, timeOfMinute } from "./time.js";

// Importing a locale makes it moment's default.
moment.locale(DEFAULT_LOCALE);

const SHARED_PATTERNS = { weekday: "dddd", shortWeekday: "ddd", dayOfMonth: "D", shortDate: "D MMM" };
const DAY_FIRST = { day: "dddd D MMMM", shortDay: "ddd D MMM", fullDate: "D MMMM YYYY", month: "MMMM YYYY" };
const PATTERNS = {
  en: DAY_FIRST,
  fr: { ...DAY_FIRST, day: "dddd Do MMMM", shortDay: "ddd Do MMM", shortDate: "Do MMM", fullDate: "Do MMMM YYYY" },
  es: { ...DAY_FIRST, day: "dddd D [de] MMMM", fullDate: "D [de] MMMM [de] YYYY", month: "MMMM [de] YYYY" },
};

/** Formats minutes as "1 h 30 min". The unit symbols are the same in every supported locale. */
const formatDuration = (totalMinutes) => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, (minutes || !hours) && `${minutes} min`].filter(Boolean).join(" ");
};

const createFormats = (locale) => {
  // `value` is an instant with the `timezone` to show it in, or a "YYYY-MM-DD" date alone.
  const dates = Object.entries({ ...SHARED_PATTERNS, ...PATTERNS[locale] }).map(([name, pattern]) => {
    const formatDayNumber = memoize((dayNumber) =>
      moment
        .utc(dayNumber * DAY)
        .locale(locale)
        .format(pattern),
    );
    return [name, (value, timezone = "UTC") => formatDayNumber(dayNumberIn(timezone, value))];
  });
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentages = new Intl.NumberFormat(locale, { style: "percent" });
  const currencies = {};

  return {
    ...Object.fromEntries(dates),
    time: (instant, timezone) => timeOfMinute(minuteOfDayIn(timezone, instant)),
    weekdayName: (weekday) => moment.localeData(locale).weekdays()[weekday],
    ago: (instant, now) =>
      moment(instant)
        .locale(locale)
        .from(moment.max(moment(now), moment(instant))),
    duration: formatDuration,
    number: (value) => numbers.format(value),
    percent: (ratio) => percentages.format(ratio),
    money: (amount, currency) =>
      (currencies[currency] ??= new Intl.NumberFormat(locale, { style: "currency", currency })).format(Number(amount)),
    /** An amount as the reader would type it. */
    typedAmount: (amount) => amount.replace(".", numbers.format(0.5)[1]),
  };
};

const FORMATS = Object.fromEntries(LOCALES.map((locale) => [locale, createFormats(locale)]));

export const formatsFor = (locale) => FORMATS[locale];

/** Spanish and French write days and months in lower case, except to open a line. */
export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The first letter or digit of the first and last words of `name`, in upper case. */
export const getInitials = (name) =>
  name
    .split(" ")
    .map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean)
    .filter((_letter, index, letters) => index === 0 || index === letters.length - 1)
    .join("")
    .toUpperCase();
