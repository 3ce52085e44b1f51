import { LIMITS } from "@citrine/core/limits";

import { fold } from "../db/fold.js";
import { refuseBlocked } from "../following/follow.js";
import { found, Problem } from "../http/problem.js";
import { claimStart } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { countFutureBookings, ensureAccountRecord, findContact } from "./queries.js";
import { resolveLook } from "./resolveLook.js";
import { createAppointment } from "./saveAppointment.js";

export const bookAsClient = async (
  context,
  { serviceId, extraServiceIds, staffId, start, note, postId, photoIndex },
) => {
  const { db, now, user } = context;
  const contact = found(await findContact(db, { userId: user.id }));
  const { businessId, approveBookings, visit, member } = await claimStart(context, {
    serviceIds: [serviceId, ...extraServiceIds],
    staffId,
    start,
  });
  await refuseBlocked(context, businessId);
  const look = await resolveLook(context, { businessId, postId, photoIndex });

  const foldedName = fold(contact.name);
  const record = await ensureAccountRecord(db, { ...contact, foldedName, businessId, userId: user.id, now });
  const held = await countFutureBookings(db, { clientRecordId: record.id, now });
  if (held.count >= LIMITS.futureBookingsPerBusiness) throw new Problem("too_many_bookings");

  const status = approveBookings ? "pending" : "confirmed";
  const booking = { businessId, staffId: member.id, record, visit, start, status, note, ...look };
  return presentAppointment(context, await createAppointment(context, booking));
};
