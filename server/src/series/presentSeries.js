import { presentAppointment } from "../booking/presentAppointment.js";
import { findAppointmentsByIds } from "./queries.js";

/** Reads the rows again, because each one's `series.followingCount` depends on the writes that came after it. */
export const presentSeries = async (context, appointments) => {
  const rows = await findAppointmentsByIds(context.db, { appointmentIds: appointments.map(({ id }) => id) });
  return { items: rows.map((row) => presentAppointment(context, row)) };
};
