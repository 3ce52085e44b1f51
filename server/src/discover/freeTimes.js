import { BOOKING_HORIZON_DAYS, freeStarts } from "@citrine/core/slots";
import { dateIn, DAY, later, spanOfDates, toMs } from "@citrine/core/time";

import { findTeamCalendars } from "./queries.js";

// Most businesses are free within a day, so only the few that are not have more of their calendars read.
const LOOK_AHEADS = [DAY, 7 * DAY, (BOOKING_HORIZON_DAYS + 2) * DAY];

/** The team's first free start, or `latestMs` if there is none before it. */
const findFirstStart = (team, { timezone, now, from, latestMs }) => {
  let firstStart = latestMs;
  for (const { calendar, lengths } of team) {
    for (const [durationMin, bufferMin] of lengths) {
      const search = { timezone, now, from, to: dateIn(timezone, firstStart), durationMin, bufferMin };
      firstStart = freeStarts(calendar, search, firstStart)[0] ?? firstStart;
    }
  }
  return firstStart;
};

/** Adds `nextFreeAt` where a visit can start in [`earliest`, `latest`). Omits businesses where nobody could take one. */
const searchCalendars = async ({ db, now, user }, businesses, { earliest, latest, date }) => {
  const teams = await findTeamCalendars(db, {
    businessIds: businesses.map(({ id }) => id),
    serviceIds: businesses.map(({ matchedService }) => matchedService?.id),
    viewerId: user?.id,
    earliest,
    latest,
  });
  return businesses.flatMap((business, index) => {
    const { timezone } = business;
    const { team } = teams[index];
    if (!team) return [];

    const latestMs = date ? spanOfDates(timezone, date)[1] : toMs(latest);
    const start = findFirstStart(team, { timezone, now, from: date ?? dateIn(timezone, earliest), latestMs });
    return start < latestMs ? { nextFreeAt: start, ...business } : business;
  });
};

const isFree = ({ nextFreeAt }) => nextFreeAt !== undefined;

/** Gives each business its `nextFreeAt`, if it has one: for its `matchedService`, or else for any service. */
export const withFreeTimes = async (context, businesses) => {
  const { now } = context;
  const free = new Map();
  let unknown = businesses;
  for (const lookAhead of LOOK_AHEADS) {
    if (unknown.length === 0) break;
    const searched = await searchCalendars(context, unknown, { earliest: now, latest: later(now, lookAhead) });
    for (const business of searched.filter(isFree)) free.set(business.id, business);
    unknown = searched.filter((business) => !isFree(business));
  }
  return businesses.map((business) => free.get(business.id) ?? business);
};

/** The businesses that are free on a date, with its first free time as their `nextFreeAt`. */
export const thoseFreeOn = async (context, businesses, date) => {
  if (businesses.length === 0) return [];
  const edges = businesses.flatMap(({ timezone }) => spanOfDates(timezone, date));
  const period = { date, earliest: new Date(Math.min(...edges)), latest: new Date(Math.max(...edges)) };
  return (await searchCalendars(context, businesses, period)).filter(isFree);
};
