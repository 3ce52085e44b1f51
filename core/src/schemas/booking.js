import * as z from "zod";

import { MOST_STARS, STATUSES } from "../appointments.js";
import { LIMITS } from "../limits.js";
import { dayNumberOf, MINUTES_PER_DAY } from "../time.js";
import { acceptNullAsEmpty, commaList, date, id, instant, numeric, page, paragraph } from "./fields.js";
import { PHOTOS_PER_KIND } from "./showcase.js";

const LONGEST_RANGE_DAYS = 92;

const extraServiceIds = z
  .array(id)
  .max(LIMITS.servicesPerVisit - 1)
  .default([]);
const note = acceptNullAsEmpty(paragraph(LIMITS.noteLength)).default("");
const durationMin = numeric(z.int().min(5).max(MINUTES_PER_DAY).multipleOf(5).optional());

const visitSearch = { serviceId: id, extraServiceIds: commaList(extraServiceIds), moving: id.optional() };

export const slotSearch = z.object({ ...visitSearch, date });

export const availabilitySearch = z
  .object({ ...visitSearch, staffId: id.optional(), from: date, to: date, withFirstSlots: z.stringbool().optional() })
  .refine(({ from, to }) => from <= to, { message: "ends_before_start", path: ["to"] })
  .refine(({ from, to }) => !(dayNumberOf(to) - dayNumberOf(from) >= LONGEST_RANGE_DAYS), {
    message: `range_too_long:${LONGEST_RANGE_DAYS}`,
    path: ["to"],
  });

const bookingDetails = z.object({ serviceId: id, extraServiceIds, start: instant, staffId: id.nullish(), note });

export const newBooking = bookingDetails.extend({
  postId: id.nullish(),
  photoIndex: numeric(
    z
      .int()
      .min(0)
      .max(PHOTOS_PER_KIND.post - 1)
      .default(0),
  ),
});

export const bookingNote = newBooking.pick({ note: true });

export const manualBooking = bookingDetails.extend({ staffId: id, clientRecordId: id.nullish(), durationMin });

export const move = z.object({ start: instant, staffId: id.nullish(), durationMin });

export const statusChange = z.object({ status: z.enum(STATUSES), freeRemaining: z.boolean().optional() });

export const rating = z.object({ stars: numeric(z.int().min(1).max(MOST_STARS)) });

export const bookingList = z.object({ when: z.enum(["upcoming", "past"]).default("upcoming"), ...page });

export const agendaSearch = z.object({ date });

export const agendaWeekSearch = agendaSearch.extend({ staffId: id });
