import { partiesOf } from "@citrine/core/appointments";
import { toIso } from "@citrine/core/time";

import { whereabouts } from "../businesses/presentBusiness.js";
import { mediaUrl } from "../media/urls.js";
import { ratingRefusal } from "./access.js";

/** Where an appointment is. A home's street shows only while it is confirmed. */
export const placeOf = (row) => whereabouts(row, row.status === "confirmed");

const presentBusinessSummary = (context, row) => ({
  id: row.businessId,
  name: row.businessName,
  phone: row.businessPhone,
  pictureUrl: mediaUrl(context, row.pictureId),
  bookable: row.listed && !row.isReportedByClient,
  ...placeOf(row),
});

/** An appointment with the fields that `parties` may see. By default they are all that the user is to it. */
export const presentAppointment = (context, row, parties = partiesOf(context.user, row)) => {
  const appointment = {
    id: row.id,
    businessId: row.businessId,
    clientId: row.clientId,
    clientRecordId: row.clientRecordId,
    staffId: row.staffId,
    staffName: row.staffName,
    serviceId: row.lines[0].serviceId,
    lines: row.lines,
    price: row.price,
    currency: row.currency,
    start: toIso(row.start),
    end: toIso(row.end),
    timezone: row.timezone,
    status: row.status,
    cancelledBy: row.cancelledBy,
    note: row.note,
    postId: row.postId,
    lookPhotoUrl: mediaUrl(context, row.lookMediaId),
    series: row.series,
    createdAt: toIso(row.createdAt),
  };
  if (parties.includes("client")) {
    appointment.business = presentBusinessSummary(context, row);
    appointment.stars = row.stars;
    appointment.mayRate = !ratingRefusal(context.user, row);
  }
  if (parties.includes("owner")) {
    appointment.clientPhone = row.clientPhone;
    appointment.paid = row.paid;
    appointment.noCharge = row.noCharge;
    appointment.awaitsPayment = row.awaitsPayment;
  }
  if (parties.includes("owner") || parties.includes("staff")) {
    appointment.clientName = row.clientName;
    appointment.clientDeleted = row.clientDeleted;
    appointment.walkIn = row.walkIn;
    appointment.blockedUntil = toIso(row.blockedUntil);
  }
  return appointment;
};
