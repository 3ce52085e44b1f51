import { announce } from "../booking/announce.js";
import { scrubClient } from "../clients/queries.js";
import { cashChanged } from "../realtime/events.js";
import * as queries from "./clientQueries.js";

/** Removes the personal data of the locked client record `recordId`, and its copies in the owner's other rows. */
export const anonymiseClientRecord = async ({ db }, { recordId, ownerId }) => {
  await scrubClient(db, { id: recordId });
  await queries.clearCashTexts(db, { recordId });
  await queries.deleteOwnerReplies(db, { recordId, ownerId });
};

/** Turns `userId` into "Deleted user" at every business. Appointments and cash amounts stay, and the team is notified. */
export const anonymiseClient = async (context, userId) => {
  const { db, now, publish } = context;
  // Locked first, so that `detachAppointments` sees a manual booking that was in flight.
  const records = await queries.lockClientRecords(db, { userId });
  await queries.detachAppointments(db, { userId });

  for (const { id: recordId, businessId, ownerId } of records) {
    await anonymiseClientRecord(context, { recordId, ownerId });
    for (const appointment of await queries.findUpcomingAppointments(db, { recordId, now })) {
      await announce(context, "client_deleted", appointment);
    }
    publish(cashChanged(ownerId, businessId));
  }
};
