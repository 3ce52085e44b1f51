import { LIMITS } from "@citrine/core/limits";

import { awaitPipeline } from "../db/awaitPipeline.js";
import { found, Problem } from "../http/problem.js";
import { claimStart } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { ensureAccountRecord } from "./queries.js";
import { resolveLook } from "./resolveLook.js";
import { createAppointment } from "./saveAppointment.js";

export const bookAsClient = async (
  context,
  { serviceId, extraServiceIds, staffId, start, note, postId, photoIndex },
) => {
  const { db, now, user } = context;
  const [{ businessId, approveBookings, visit, member }, record] = await awaitPipeline([
    claimStart(context, { serviceIds: [serviceId, ...extraServiceIds], staffId, start }),
    ensureAccountRecord(db, { userId: user.id, serviceId, now }),
  ]);
  if (found(record).isBlocked) throw new Problem("blocked");
  const look = await resolveLook(context, { businessId, postId, photoIndex });

  const status = approveBookings ? "pending" : "confirmed";
  const booking = { businessId, staffId: member.id, record, visit, start, status, note, ...look };
  const appointment = await createAppointment(context, booking);
  // The insert counts them while the client record is locked; throwing here rolls it back.
  if (appointment.otherFutureBookingCount >= LIMITS.futureBookingsPerBusiness) throw new Problem("too_many_bookings");
  return presentAppointment(context, appointment);
};
