import * as z from "zod";

import { firstOverlappingInterval } from "../hours.js";
import { LIMITS } from "../limits.js";
import { ids, instant, name, refuse, time } from "./fields.js";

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
  timeOff: z.array(period).max(200).optional(),
});
export const memberChange = newMember.partial();
