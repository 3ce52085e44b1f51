import * as z from "zod";

import { LIMITS } from "../limits.js";
import { manualBooking } from "./booking.js";
import { commaList, date, numeric } from "./fields.js";

export const MIN_SERIES_VISITS = 2;

export const recurrence = z.object({
  intervalWeeks: numeric(z.int().min(1).max(LIMITS.seriesIntervalWeeks)),
  visitCount: numeric(z.int().min(MIN_SERIES_VISITS).max(LIMITS.seriesVisits)),
});

export const appointmentRepeat = recurrence.extend({ skipDates: z.array(date).max(LIMITS.seriesVisits).default([]) });

export const newSeries = manualBooking.extend(appointmentRepeat.shape);

export const newSeriesPreview = manualBooking
  .pick({ serviceId: true, staffId: true, start: true, durationMin: true })
  .extend({ ...recurrence.shape, extraServiceIds: commaList(manualBooking.shape.extraServiceIds) });
