import { id } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { pageOfAppointments } from "../booking/readBookings.js";
import { pageOf, readCursor } from "../http/paging.js";
import { loadClient } from "./access.js";
import { presentClient } from "./presentClient.js";
import { findClients, findPastVisits, findUpcomingVisits, searchClients } from "./queries.js";
import { searchPatterns } from "./searchPatterns.js";

const position = z.object({ loose: z.boolean().default(false), foldedName: z.string().regex(/^[^\0]*$/), id });
const START = { loose: false, foldedName: "", id: "00000000-0000-0000-0000-000000000000" };

/** By name. A search for "ana" gives every Ana before any Adriana. */
export const listClients = async ({ db }, businessId, { q = "", cursor, limit }) => {
  const patterns = searchPatterns(q);
  const after = readCursor(cursor, position) ?? START;
  const rows = await (patterns ? searchClients : findClients)(db, { ...patterns, ...after, businessId, limit });
  return pageOf(rows, {
    limit,
    keyOf: (row) => ({ loose: row.loose, foldedName: row.foldedName, id: row.id }),
    present: presentClient,
  });
};

export const readClient = async (context, clientRecordId) => presentClient(await loadClient(context, clientRecordId));

export const listVisits = async (context, clientRecordId, { when, ...page }) => {
  await loadClient(context, clientRecordId);
  const find = when === "past" ? findPastVisits : findUpcomingVisits;
  return pageOfAppointments(context, find, { ...page, clientRecordId, now: context.now }, ({ spent }) => ({ spent }));
};
