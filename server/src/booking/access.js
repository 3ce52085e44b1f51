import { clientMayChange, partiesOf } from "@citrine/core/appointments";

import { workplaceOf } from "../businesses/access.js";
import { found, Problem } from "../http/problem.js";
import { findAppointment, lockAppointment } from "./queries.js";

/** An appointment exists only for its parties. */
export const loadAppointment = async ({ db, user }, appointmentId, { lock = false } = {}) => {
  if (lock) await lockAppointment(db, { appointmentId });
  const appointment = await findAppointment(db, { appointmentId });
  return found(appointment && partiesOf(user, appointment).length > 0 && appointment);
};

/** The first of the user's parts that `mayAct`. */
export const actingParty = ({ user }, appointment, mayAct) => {
  const party = partiesOf(user, appointment).find(mayAct);
  if (!party) throw new Problem("forbidden");
  return party;
};

export const refuseLateClient = ({ now }, party, appointment) => {
  if (party === "client" && !clientMayChange(appointment, now)) throw new Problem("too_late");
};

/** The error code that keeps the user from rating a visit, if any. A team cannot rate its own business. */
export const ratingRefusal = (user, { businessId, clientId, status, listed }) => {
  if (clientId !== user.id || workplaceOf(user, businessId) || !listed) return "forbidden";
  return status === "completed" ? null : "bad_transition";
};
