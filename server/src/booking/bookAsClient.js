import { LIMITS } from "@citrine/core/limits";

import { awaitPipeline } from "../db/awaitPipeline.js";
import { fold } from "../db/fold.js";
import { found, Problem } from "../http/problem.js";
import { claimStart } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { ensureAccountRecord, findContact } from "./queries.js";
import { resolveLook } from "./resolveLook.js";
import { createAppointment } from "./saveAppointment.js";

export const bookAsClient = async (
  context,
  { serviceId, extraServiceIds, staffId, start, note, postId, photoIndex },
) => {
  const { db, now, user } = context;
  const [{ businessId, approveBookings, visit, member }, contact] = await awaitPipeline([
    claimStart(context, { serviceIds: [serviceId, ...extraServiceIds], staffId, start }),
    findContact(db, { userId: user.id, serviceId }),
  ]);
  if (found(contact).isBlocked) throw new Problem("blocked");
  const look = await resolveLook(context, { businessId, postId, photoIndex });

  const foldedName = fold(contact.name);
  const record = await ensureAccountRecord(db, { ...contact, foldedName, businessId, userId: user.id, now });

  const status = approveBookings ? "pending" : "confirmed";
  const booking = { businessId, staffId: member.id, record, visit, start, status, note, ...look };
  const appointment = await createAppointment(context, booking);
  // The insert counts them while the client record is locked; throwing here rolls it back.
  if (appointment.otherFutureBookingCount >= LIMITS.futureBookingsPerBusiness) throw new Problem("too_many_bookings");
  return presentAppointment(context, appointment);
};
