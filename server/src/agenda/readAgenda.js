import { later, spanOfDates, toIso, toMs } from "@citrine/core/time";

import { LONGEST_VISIT } from "../booking/offer.js";
import { presentAppointment } from "../booking/presentAppointment.js";
import { workplaceOf } from "../businesses/access.js";
import { mediaUrl } from "../media/urls.js";
import { findAgenda, findAgendaFrame } from "./queries.js";

const presentColumn = (context, { avatarId, timeOff, ...member }) => ({
  ...member,
  avatarUrl: mediaUrl(context, avatarId),
  timeOff: timeOff.map(([start, end]) => ({ start: toIso(start), end: toIso(end) })),
});

/** All that it takes to draw one date. Staff get only their own column. */
export const readAgenda = async (context, businessId, { date }) => {
  const { db, now, user } = context;
  const { isOwner, staffId, timezone } = workplaceOf(user, businessId);
  const [from, to] = spanOfDates(timezone, date).map(toIso);
  const period = { businessId, from, to, staffId: isOwner ? null : staffId };

  const [rows, { team, requestCount }] = await Promise.all([
    findAgenda(db, period),
    // Time off is read as far as a visit that starts on this date can reach.
    findAgendaFrame(db, { ...period, now, latest: later(to, LONGEST_VISIT) }),
  ]);
  const appointments = rows.map((row) => presentAppointment(context, row));

  return {
    items: appointments.filter(({ start }) => toMs(start) >= toMs(from)),
    carriedOver: appointments.filter(({ start }) => toMs(start) < toMs(from)),
    team: (team ?? []).map((member) => presentColumn(context, member)),
    ...(isOwner && { requestCount }),
  };
};
