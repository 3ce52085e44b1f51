import { spanOfDates, toIso } from "@citrine/core/time";

import { presentAppointment } from "../booking/presentAppointment.js";
import { workplaceOf } from "../businesses/access.js";
import { findAgenda } from "./queries.js";

/** The appointments that start on a date. Staff get only their own. */
export const readAgenda = async (context, businessId, { date }) => {
  const { isOwner, staffId, timezone } = workplaceOf(context.user, businessId);
  const [from, to] = spanOfDates(timezone, date).map(toIso);
  const rows = await findAgenda(context.db, { businessId, from, to, staffId: isOwner ? null : staffId });
  return { items: rows.map((row) => presentAppointment(context, row)) };
};
