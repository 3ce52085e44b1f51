import { whoCanCover } from "@citrine/core/cover";
import { id, instant } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { presentAppointment } from "../booking/presentAppointment.js";
import { pageOf, readCursor } from "../http/paging.js";
import * as queries from "./coverQueries.js";

const position = z.object({ start: instant, id });

/** The team, with their calendars around some bookings of one business, which come earliest first. */
export const teamAround = async ({ db }, bookings) => {
  if (bookings.length === 0) return [];
  const [{ businessId, start: earliest }] = bookings;
  const latest = new Date(Math.max(...bookings.map(({ blockedUntil }) => blockedUntil)));
  const rows = await queries.findTeamCalendars(db, { businessId, earliest, latest });
  return rows.map(({ calendar, ...member }) => ({ ...member, ...calendar }));
};

export const listAffected = async (context, businessId, { cursor, limit }) => {
  const { db, now } = context;
  const rows = await queries.findAffected(db, { businessId, now, limit, ...readCursor(cursor, position) });
  const team = await teamAround(context, rows);
  const present = (row) => ({
    ...presentAppointment(context, row),
    reason: row.reason,
    freeColleagues: whoCanCover(row, team).map((member) => ({ id: member.id, name: member.name })),
  });
  const keyOf = (row) => ({ start: row.start, id: row.id });
  return { ...pageOf(rows, { limit, keyOf, present }), total: rows[0]?.total ?? 0 };
};

export const keepAsBooked = async ({ db }, { businessId, appointmentId }) => {
  await queries.deleteClashes(db, { businessId, appointmentId });
};

export const forgetPastClashes = ({ db, now }) => queries.deletePastClashes(db, { now });
