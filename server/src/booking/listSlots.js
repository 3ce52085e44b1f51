import { availability, teamStarts } from "@citrine/core/slots";
import { DAY, HOUR, later, MINUTE, toIso } from "@citrine/core/time";

import { found } from "../http/problem.js";
import { findMember } from "../team/queries.js";
import { loadAppointment } from "./access.js";
import { loadOffer, LONGEST_VISIT } from "./offer.js";

// The zone is not known until the query answers, so it asks for those dates in every zone.
const FURTHEST_EAST = 14 * HOUR;
const FURTHEST_WEST = 12 * HOUR;

/** The `{team, search}` that the slot engine takes, for the dates `from` to `to`. */
export const prepareSearch = async (context, { businessId, staffId, serviceId, extraServiceIds, moving, from, to }) => {
  const { team, visit, timezone, ...offer } = await loadOffer(context, {
    serviceIds: [serviceId, ...extraServiceIds],
    staffId,
    moving: moving && (await loadAppointment(context, moving)),
    earliest: later(from, -FURTHEST_EAST),
    latest: later(to, DAY + FURTHEST_WEST + LONGEST_VISIT),
  });
  if (businessId) found(offer.businessId === businessId);
  if (staffId && team.length === 0) found((await findMember(context.db, { staffId }))?.businessId === offer.businessId);
  return { team, search: { timezone, from, to, now: context.now, ...visit } };
};

const computeSlots = (team, search) => {
  const duration = search.durationMin * MINUTE;
  return teamStarts(team, search).map((start) => ({ start: toIso(start), end: toIso(start + duration) }));
};

export const listSlots = async (context, { date, ...criteria }) => {
  const { team, search } = await prepareSearch(context, { from: date, to: date, ...criteria });
  return { items: computeSlots(team, search) };
};

export const listAvailability = async (context, { withFirstSlots, ...criteria }) => {
  const { team, search } = await prepareSearch(context, criteria);
  const items = availability(team, search);
  if (!withFirstSlots) return { items };

  const { date } = items.find(({ slotCount }) => slotCount > 0) ?? items[0];
  return { items, firstSlots: { date, items: computeSlots(team, { ...search, from: date, to: date }) } };
};
