import * as schemas from "@citrine/core/schemas/booking";

import { get, post } from "../http/route.js";
import { bookAsClient } from "./bookAsClient.js";
import { bookAsOwner } from "./bookAsOwner.js";
import { calendarFile } from "./calendarFile.js";
import { listAvailability, listSlots } from "./listSlots.js";
import { moveAppointment } from "./moveAppointment.js";
import { rateVisit } from "./rateVisit.js";
import { listBookings, readAppointment } from "./readBookings.js";
import { setStatus } from "./setStatus.js";

const slots = (context, { params, query }) => listSlots(context, Object.assign({}, query, params));

export const bookingRoutes = [
  get("/staff/:staffId/slots", { query: schemas.slotSearch }, slots),
  get("/businesses/:businessId/slots", { query: schemas.slotSearch }, slots),
  get("/businesses/:businessId/availability", { query: schemas.availabilitySearch }, (context, { params, query }) =>
    listAvailability(context, Object.assign({}, query, params)),
  ),

  post("/appointments", { body: schemas.newBooking, creates: true }, (context, { body }) =>
    bookAsClient(context, body),
  ),
  post(
    "/businesses/:businessId/appointments",
    { access: "owner", body: schemas.manualBooking, creates: true },
    (context, { params, body }) => bookAsOwner(context, params.businessId, body),
  ),

  get("/appointments", { query: schemas.bookingList }, (context, { query }) => listBookings(context, query)),
  get("/appointments/:appointmentId", {}, (context, { params }) => readAppointment(context, params.appointmentId)),
  post("/appointments/:appointmentId/status", { body: schemas.statusChange }, (context, { params, body }) =>
    setStatus(context, params.appointmentId, body),
  ),
  post("/appointments/:appointmentId/reschedule", { body: schemas.move }, (context, { params, body }) =>
    moveAppointment(context, params.appointmentId, body),
  ),
  post("/appointments/:appointmentId/rating", { body: schemas.rating }, (context, { params, body }) =>
    rateVisit(context, params.appointmentId, body),
  ),
  get("/appointments/:appointmentId/calendar.ics", {}, async (context, { params }) => {
    const file = await calendarFile(context, params.appointmentId);
    return (response) => response.attachment("citrine.ics").send(file);
  }),
];
