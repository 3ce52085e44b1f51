import { pageOfAppointments } from "../booking/readBookings.js";
import { findRequests } from "./queries.js";

/** The bookings that wait for the owner's answer, soonest first. */
export const listRequests = (context, businessId, page) =>
  pageOfAppointments(context, findRequests, { ...page, businessId, now: context.now });
