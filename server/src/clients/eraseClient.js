import { Problem } from "../http/problem.js";
import { lockOwnClients } from "./access.js";
import { forgetRepliesAbout, hasUpcomingVisits, scrubClient } from "./queries.js";

/** Forgets who someone was. Their visits and payments stay in the books, without a name. */
export const eraseClient = async (context, id) => {
  const { db, now, user } = context;
  await lockOwnClients(context, [id]);
  if ((await hasUpcomingVisits(db, { id, now })).exists) throw new Problem("client_has_bookings");
  await scrubClient(db, { id });
  await forgetRepliesAbout(db, { id, userId: user.id });
};
