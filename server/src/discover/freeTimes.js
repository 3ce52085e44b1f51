import { BOOKING_HORIZON_DAYS, freeStarts } from "@citrine/core/slots";
import { dateIn, DAY, later, MINUTE, spanOfDates } from "@citrine/core/time";

import { LONGEST_VISIT } from "../booking/offer.js";
import { findTeamCalendars } from "./queries.js";

// Most businesses are free within a day, so only the few that are not have more of their calendars read.
const LOOK_AHEADS = [DAY, 7 * DAY, (BOOKING_HORIZON_DAYS + 1) * DAY + LONGEST_VISIT];

const findFirstVisit = (team, days) => {
  let first = { start: Infinity, blockedUntil: Infinity };
  const { timezone, now, from } = days;
  let to = days.to;
  for (const { calendar, lengths } of team) {
    for (const [durationMin, bufferMin] of lengths) {
      const [start] = freeStarts(calendar, { timezone, now, from, to, durationMin, bufferMin });
      if (start < first.start) {
        first = { start, blockedUntil: start + (durationMin + bufferMin) * MINUTE };
        to = dateIn(timezone, start);
      }
    }
  }
  return first;
};

/** Adds `nextFreeAt` where a visit fits between two instants. Businesses where nobody could take one are left out. */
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
    const team = teams[index].team?.filter(({ lengths }) => lengths) ?? [];
    if (team.length === 0) return [];

    const days = { timezone, now, from: date ?? dateIn(timezone, earliest), to: date ?? dateIn(timezone, latest) };
    const { start, blockedUntil } = findFirstVisit(team, days);
    // Beyond `latest` a calendar only looks empty because it was not read.
    return blockedUntil <= latest ? { nextFreeAt: start, ...business } : business;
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
  const period = { date, earliest: new Date(Math.min(...edges)), latest: later(Math.max(...edges), LONGEST_VISIT) };
  return (await searchCalendars(context, businesses, period)).filter(isFree);
};
