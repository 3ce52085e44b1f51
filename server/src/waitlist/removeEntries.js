import { dateIn } from "@citrine/core/time";

import { found } from "../http/problem.js";
import { buildWaitlistChangedEvent } from "../realtime/events.js";
import {
  deleteEntriesForVisit,
  deleteExpiredEntries,
  deleteUserEntriesAtBusiness,
  deleteUserEntry,
} from "./queries.js";

export const withdrawEntry = async ({ db, user, publish }, entryId) => {
  found(await deleteUserEntry(db, { entryId, userId: user.id }));
  publish(buildWaitlistChangedEvent(user.id));
};

export const withdrawBusinessEntries = async ({ db, user, publish }, businessId) => {
  const removed = await deleteUserEntriesAtBusiness(db, { userId: user.id, businessId });
  if (removed.length > 0) publish(buildWaitlistChangedEvent(user.id));
};

/** Removes the client's entries for the date of `appointment` whose services it includes. */
export const removeFulfilledEntries = async ({ db, publish }, appointment) => {
  const { clientId, timezone, start, lines } = appointment;
  if (!clientId) return;
  const serviceIds = lines.map(({ serviceId }) => serviceId);
  const removed = await deleteEntriesForVisit(db, { userId: clientId, date: dateIn(timezone, start), serviceIds });
  if (removed.length > 0) publish(buildWaitlistChangedEvent(clientId));
};

export const removeExpiredWaitlistEntries = ({ db, now }) => deleteExpiredEntries(db, { now });
