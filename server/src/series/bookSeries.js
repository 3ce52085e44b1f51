import { randomUUID } from "node:crypto";

import { claimManualBooking, loadRequestedVisit } from "../booking/bookAsOwner.js";
import { createAppointments } from "../booking/saveAppointment.js";
import { claimRepeatStarts, planRepeats } from "./planRepeats.js";
import { presentSeries } from "./presentSeries.js";

export const previewNewSeries = async (context, businessId, request) => {
  const { staffId, start } = request;
  const visit = await loadRequestedVisit(context, businessId, request);
  return { items: await planRepeats(context, { businessId, staffId, start, visit }, request) };
};

/** Books a new appointment and its repeats. */
export const bookSeries = async (context, businessId, request) => {
  const { booking } = await claimManualBooking(context, businessId, request);
  const repeatStarts = await claimRepeatStarts(context, booking, request);
  const series = { seriesId: randomUUID(), intervalWeeks: request.intervalWeeks };
  const appointments = await createAppointments(context, { ...booking, ...series }, [booking.start, ...repeatStarts]);
  return presentSeries(context, appointments);
};
