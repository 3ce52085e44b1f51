import { Problem } from "../http/problem.js";
import { loadAppointment, ratingRefusal } from "./access.js";
import { presentAppointment } from "./presentAppointment.js";
import { saveRating } from "./queries.js";

export const rateVisit = async (context, appointmentId, { stars }) => {
  // The lock keeps the earlier stars true until the business's totals have been corrected by them.
  const appointment = await loadAppointment(context, appointmentId, { lock: true });
  const refusal = ratingRefusal(context.user, appointment);
  if (refusal) throw new Problem(refusal);

  await saveRating(context.db, { appointmentId, stars, earlierStars: appointment.stars });
  return presentAppointment(context, { ...appointment, stars });
};
