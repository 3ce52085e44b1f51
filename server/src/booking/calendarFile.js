import { addressLine } from "@citrine/core/address";
import { visitName } from "@citrine/core/appointments";
import ical, { ICalEventStatus } from "ical-generator";

import { loadAppointment } from "./access.js";
import { placeOf } from "./presentAppointment.js";

const EVENT_STATUSES = { pending: ICalEventStatus.TENTATIVE, cancelled: ICalEventStatus.CANCELLED };

/** One UID and a rising SEQUENCE let a calendar replace its earlier copy of the appointment. */
export const calendarFile = async (context, appointmentId) => {
  const appointment = await loadAppointment(context, appointmentId);
  const { id, revision, start, end, status, lines, businessName, businessPhone, staffName, note } = appointment;

  const calendar = ical({ prodId: { company: "Citrine", product: "Bookings" } });
  calendar.createEvent({
    id,
    sequence: revision,
    stamp: context.now,
    start,
    end,
    status: EVENT_STATUSES[status] ?? ICalEventStatus.CONFIRMED,
    summary: [visitName(lines), businessName].filter(Boolean).join(" · "),
    description: [staffName, businessPhone, note].filter(Boolean).join("\n"),
    location: addressLine(placeOf(appointment)) || null,
  });
  return calendar.toString();
};
