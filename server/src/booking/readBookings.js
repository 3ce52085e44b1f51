import { id, instant } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { pageOf, readCursor } from "../http/paging.js";
import { loadAppointment } from "./access.js";
import { presentAppointment } from "./presentAppointment.js";
import { findPast, findUpcoming } from "./queries.js";

const position = z.object({ start: instant, id });

/** A page from a query that takes the last `start` and `id` seen. `extras` adds fields from each row. */
export const pageOfAppointments = async (context, find, { cursor, limit, ...filter }, extras) => {
  const rows = await find(context.db, { ...filter, ...readCursor(cursor, position), limit });
  return pageOf(rows, {
    limit,
    keyOf: (row) => ({ start: row.start, id: row.id }),
    present: (row) => ({ ...presentAppointment(context, row), ...extras?.(row) }),
  });
};

export const listBookings = (context, { when, ...page }) =>
  pageOfAppointments(context, when === "past" ? findPast : findUpcoming, {
    ...page,
    userId: context.user.id,
    now: context.now,
  });

export const readAppointment = async (context, appointmentId) =>
  presentAppointment(context, await loadAppointment(context, appointmentId));
