import { partiesOf } from "@citrine/core/appointments";
import { later, listWeekDates, spanOfDates, toIso } from "@citrine/core/time";

import { LONGEST_VISIT } from "../booking/offer.js";
import { presentAppointment } from "../booking/presentAppointment.js";
import { workplaceOf } from "../businesses/access.js";
import { found, Problem } from "../http/problem.js";
import { mediaUrl } from "../media/urls.js";
import { findAgenda, findAgendaFrame } from "./queries.js";

const presentColumn = (context, { avatarId, timeOff, ...member }) => ({
  avatarUrl: mediaUrl(context, avatarId),
  timeOff: timeOff.map(([start, end]) => ({ start: toIso(start), end: toIso(end) })),
  ...member,
});

const presentToTeam = (context, row) => {
  const teamParties = partiesOf(context.user, row).filter((party) => party !== "client");
  return presentAppointment(context, row, teamParties);
};

/** A null `staffId` reads the whole team. */
const readPeriod = async (context, businessId, { firstDate, lastDate, staffId }) => {
  const { db, now, user } = context;
  const { isOwner, timezone } = workplaceOf(user, businessId);
  const [from, to] = spanOfDates(timezone, firstDate, lastDate).map(toIso);
  const period = { businessId, from, to, staffId };

  const [rows, { team, requestCount }] = await Promise.all([
    findAgenda(db, period),
    // Time off is read as far as a visit that starts on `lastDate` can reach.
    findAgendaFrame(db, { now, latest: later(to, LONGEST_VISIT), ...period }),
  ]);
  const appointments = rows.map((row) => presentToTeam(context, row));

  return {
    items: appointments.filter(({ start }) => start >= from),
    carriedOver: appointments.filter(({ start }) => start < from),
    team: (team ?? []).map((member) => presentColumn(context, member)),
    ...(isOwner && { requestCount }),
  };
};

/** One date. Staff get only their own column. */
export const readAgenda = (context, businessId, { date }) => {
  const { isOwner, staffId } = workplaceOf(context.user, businessId);
  return readPeriod(context, businessId, { firstDate: date, lastDate: date, staffId: isOwner ? null : staffId });
};

/** The week that contains `date`, for one member. Staff may pass only their own `staffId`. */
export const readAgendaWeek = async (context, businessId, { date, staffId }) => {
  const workplace = workplaceOf(context.user, businessId);
  if (!workplace.isOwner && workplace.staffId !== staffId) throw new Problem("forbidden");

  const dates = listWeekDates(date);
  const week = await readPeriod(context, businessId, { firstDate: dates[0], lastDate: dates.at(-1), staffId });
  found(week.team[0]);
  return week;
};
