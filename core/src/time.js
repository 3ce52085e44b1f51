import moment from "moment-timezone";

import { memoize } from "./memoize.js";

// Instants are milliseconds here. A date is "YYYY-MM-DD"; a day number counts dates from 1970-01-01.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;
export const DAYS_PER_WEEK = 7;

/** Takes a Date, an ISO string or milliseconds. */
export const toMs = (instant) => {
  if (typeof instant === "number") return instant;
  return (instant instanceof Date ? instant : new Date(instant)).getTime();
};

/** Gives the same text as `Date.prototype.toISOString` in a fraction of its time. An agenda holds hundreds. */
export const toIso = (instant) => {
  const dayNumber = Math.floor(toMs(instant) / DAY);
  const msOfDay = Math.floor(toMs(instant) - dayNumber * DAY);
  const seconds = twoDigits(Math.floor(msOfDay / SECOND) % 60);
  const milliseconds = String(msOfDay % SECOND).padStart(3, "0");
  return `${dateOfDay(dayNumber)}T${timeOfMinute(Math.floor(msOfDay / MINUTE))}:${seconds}.${milliseconds}Z`;
};

export const later = (instant, elapsedMs) => new Date(toMs(instant) + elapsedMs);
export const minutesBetween = (start, end) => (toMs(end) - toMs(start)) / MINUTE;

export const dayNumberOf = memoize((date) => Date.parse(date) / DAY);
export const dateOfDay = memoize((dayNumber) => new Date(dayNumber * DAY).toISOString().split("T")[0]);
export const addDays = (date, days) => dateOfDay(dayNumberOf(date) + days);

/** 0 is Sunday. */
export const weekdayOfDay = (dayNumber) => (dayNumber + 4) % 7;

/** The dates from Monday to Sunday of the week that contains `date`. */
export const listWeekDates = (date) => {
  const daysSinceMonday = weekdayOfDay(dayNumberOf(date) - 1);
  return Array.from({ length: DAYS_PER_WEEK }, (_unused, index) => addDays(date, index - daysSinceMonday));
};

/** The zone's name as the IANA database spells it, or null. */
export const timeZoneNamed = (name) =>
  moment.tz.names().find((known) => known.toLowerCase() === name.toLowerCase()) ?? null;

export const timeZonesOf = (country) => moment.tz.zonesForCountry(country) ?? [];

/** "UTC+02:00": the offset of `timezone` at `instant`. */
export const formatUtcOffset = (timezone, instant) => moment.tz(toMs(instant), timezone).format("[UTC]Z");

const getZone = memoize((timezone) => moment.tz.zone(timezone));

const toWallClockMs = (timezone, instant) => toMs(instant) - getZone(timezone).utcOffset(toMs(instant)) * MINUTE;

export const dayNumberIn = (timezone, instant) => Math.floor(toWallClockMs(timezone, instant) / DAY);
export const dateIn = (timezone, instant) => dateOfDay(dayNumberIn(timezone, instant));
export const minuteOfDayIn = (timezone, instant) => Math.floor((toWallClockMs(timezone, instant) % DAY) / MINUTE);

/** When the zone's clocks show that minute of that day. A skipped time moves forward; a repeated one is its first. */
export const instantAt = (timezone, dayNumber, minuteOfDay = 0) => {
  const wallClock = dayNumber * DAY + minuteOfDay * MINUTE;
  const zone = getZone(timezone);
  const offsetBefore = zone.utcOffset(wallClock - DAY);
  // `parse` scans every transition of the zone, so it runs only within a day of one.
  const offset = offsetBefore === zone.utcOffset(wallClock + DAY) ? offsetBefore : zone.parse(wallClock);
  return wallClock + offset * MINUTE;
};

/** From the start of one date to the end of another, as [start, end). */
export const spanOfDates = (timezone, from, to = from) => [
  instantAt(timezone, dayNumberOf(from)),
  instantAt(timezone, dayNumberOf(to) + 1),
];

export const minuteOfTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (number) => String(number).padStart(2, "0");
export const timeOfMinute = (minute) => `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;
