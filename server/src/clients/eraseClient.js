import { anonymiseClientRecord } from "../deletion/anonymiseClient.js";
import { Problem } from "../http/problem.js";
import { lockOwnClients } from "./access.js";
import { hasUpcomingVisits } from "./queries.js";

/** Anonymises client record `id`. Its appointments and cash amounts stay. */
export const eraseClient = async (context, id) => {
  const { db, now, user } = context;
  await lockOwnClients(context, [id]);
  if ((await hasUpcomingVisits(db, { id, now })).exists) throw new Problem("client_has_bookings");
  await anonymiseClientRecord(context, { recordId: id, ownerId: user.id });
};
