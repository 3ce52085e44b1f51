import { actingParty, loadAppointment } from "../booking/access.js";

/** Like `loadAppointment`, but refuses every party except the owner. */
export const loadAppointmentAsOwner = async (context, appointmentId, options) => {
  const appointment = await loadAppointment(context, appointmentId, options);
  actingParty(context, appointment, (party) => party === "owner");
  return appointment;
};
