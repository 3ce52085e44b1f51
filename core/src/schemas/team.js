import * as z from "zod";

import { firstOverlappingInterval } from "../hours.js";
import { codeOfInviteLink } from "../invites.js";
import { LIMITS } from "../limits.js";
import { dayNumberOf, instantAt, minuteOfTime, MINUTES_PER_DAY, spanOfDates, toIso } from "../time.js";
import { date, id, ids, instant, name, page, refuse, requiredLine, time } from "./fields.js";

const weeklyInterval = z
  .object({ weekday: z.int().min(0).max(6), start: time.refine((start) => start < "24:00", "invalid_time"), end: time })
  .refine(({ start, end }) => start !== end, { message: "ends_before_start", path: ["end"] });

export const INTERVALS_PER_DAY = 6;

export const weeklyHours = z
  .array(weeklyInterval)
  .max(7 * INTERVALS_PER_DAY)
  .transform((intervals, context) => {
    const overlapping = firstOverlappingInterval(intervals);
    if (overlapping >= 0) return refuse(context, "hours_overlap", [overlapping, "start"]);
    return [...intervals].sort((one, other) => one.weekday - other.weekday || one.start.localeCompare(other.start));
  });

export const period = z
  .object({ start: instant, end: instant })
  .refine(({ start, end }) => start < end, { message: "ends_before_start", path: ["end"] });

export const newMember = z.object({
  name,
  serviceIds: ids(LIMITS.servicesPerBusiness).optional(),
  weeklyHours: weeklyHours.optional(),
  timeOff: z.array(period).max(LIMITS.timeOffPeriods).optional(),
});
export const memberChange = newMember.partial();

export const newTimeOff = period.safeExtend({ staffId: id.nullish() });

const spanOnWallClock = (timezone, { wholeDays, firstDate, lastDate, start, end }) =>
  wholeDays
    ? spanOfDates(timezone, firstDate, lastDate)
    : [minuteOfTime(start), minuteOfTime(end) || MINUTES_PER_DAY].map((minute) =>
        instantAt(timezone, dayNumberOf(firstDate), minute),
      );

/** Time off as the form holds it: whole days, or part of the first, on the business's clocks. */
export const timeOffIn = (timezone) =>
  z
    .object({ staffId: id.nullable(), wholeDays: z.boolean(), firstDate: date, lastDate: date, start: time, end: time })
    .transform(({ staffId, ...when }) => {
      const [start, end] = spanOnWallClock(timezone, when).map(toIso);
      return { staffId, start, end };
    })
    .pipe(newTimeOff);

export const timeOffSearch = z.object({ staffId: id.optional() });

export const inviteAnswer = z.object({
  code: requiredLine(200).transform((typed) =>
    (codeOfInviteLink(typed) ?? typed).replace(/[^a-z\d]/gi, "").toUpperCase(),
  ),
});

export const affectedList = z.object(page);

export const handOver = z.object({
  appointmentIds: ids(LIMITS.largestPage).refine(({ length }) => length > 0, "required"),
  staffId: id.nullish(),
});
