import { displayPhone } from "@citrine/core/contact";

import { invalid, Problem } from "../http/problem.js";
import { appointmentChanged } from "../realtime/events.js";
import { lockOwnClients } from "./access.js";
import { presentClient } from "./presentClient.js";
import {
  deleteClient,
  forgetRepliesAbout,
  lockAccountsOf,
  moveVisits,
  shareUpcomingVisits,
  updateClient,
} from "./queries.js";

/** The kept record with its gaps filled. A second phone or e-mail address goes into the notes. */
const combine = (kept, duplicate) => {
  const differs = (field) => kept[field] && duplicate[field] && kept[field] !== duplicate[field];
  const notes = [
    kept.notes,
    duplicate.notes,
    differs("phone") && displayPhone(duplicate.phone),
    differs("email") && duplicate.email,
  ];
  return {
    ...kept,
    userId: kept.userId ?? duplicate.userId,
    phone: kept.phone ?? duplicate.phone,
    email: kept.email ?? duplicate.email,
    notes: [...new Set(notes.filter(Boolean))].join("\n"),
  };
};

export const mergeClients = async (context, keptId, duplicateId) => {
  const { db, now, user, publish } = context;
  const ids = [keptId, duplicateId];
  // Otherwise an account that is being deleted could move to a record which the deletion never sees.
  await lockAccountsOf(db, { ids });
  const [kept, duplicate] = await lockOwnClients(context, ids);
  if (kept === duplicate || kept.businessId !== duplicate.businessId) throw invalid({ duplicateId: "invalid" });
  // The account left over would get a new record with its next booking.
  if (kept.userId && duplicate.userId) throw new Problem("two_accounts");

  await moveVisits(db, { fromId: duplicateId, toId: keptId });
  await deleteClient(db, duplicate);
  await forgetRepliesAbout(db, { id: duplicateId, userId: user.id });
  const merged = await updateClient(db, combine(kept, duplicate));

  // The account gets the bookings to come, for their reminders. Past visits stay the business's own.
  const shared = merged.userId ? await shareUpcomingVisits(db, { ...merged, now }) : [];
  shared.forEach((appointment) => publish(appointmentChanged([merged.userId], appointment)));
  return presentClient(merged);
};
