import { lengthOf, visitOf } from "@citrine/core/appointments";
import { freeStarts } from "@citrine/core/slots";
import { dateIn, HOUR, later, MINUTES_PER_DAY, toMs } from "@citrine/core/time";

import { awaitPipeline } from "../db/awaitPipeline.js";
import { found, invalid, Problem } from "../http/problem.js";
import { findOffer, lockMembersForVisit } from "./calendarQueries.js";

/** No visit and its clean-up last longer than this. */
export const LONGEST_VISIT = 26 * HOUR;

/** The asked services in the asked order, from those that the business has on offer. */
export const visitFrom = (services, serviceIds) => {
  const asked = serviceIds.map((serviceId) => services.find(({ id }) => id === serviceId));
  found(asked[0]);
  if (asked.includes(undefined)) throw invalid({ extraServiceIds: "invalid" });

  const visit = visitOf(asked);
  if (visit.durationMin > MINUTES_PER_DAY) throw invalid({ extraServiceIds: `too_big:${MINUTES_PER_DAY}` });
  return visit;
};

/**
 * A visit, and the calendars between `earliest` and `latest` of those who could take it, in team order.
 * `moving` is an appointment that needs another time; its services then stand in for `serviceIds`.
 */
export const loadOffer = async ({ db }, { serviceIds, staffId, moving, earliest, latest, lock = false }) => {
  const parameters = {
    serviceIds: moving ? moving.lines.map(({ serviceId }) => serviceId) : serviceIds,
    staffId,
    movingId: moving?.id,
    currentStaffId: moving?.staffId,
    earliest,
    latest,
  };
  // The lock is a separate statement, so that the snapshot of `findOffer` includes the previous lock holder's writes.
  const [, offer] = await awaitPipeline([lock && lockMembersForVisit(db, parameters), findOffer(db, parameters)]);
  const { businessId, timezone, approveBookings, services, team } = found(offer);
  const visit = moving ? lengthOf(moving) : visitFrom(services ?? [], serviceIds);
  return { businessId, timezone, approveBookings, team: team ?? [], visit };
};

/** The offer and its first `member` who is free at `start`, locked until the transaction ends. */
export const claimStart = async (context, { start, ...criteria }) => {
  const offer = await loadOffer(context, {
    earliest: start,
    latest: later(start, LONGEST_VISIT),
    lock: true,
    ...criteria,
  });
  const { timezone, visit } = offer;
  if (offer.team.length === 0) throw new Problem("not_offered");

  const date = dateIn(timezone, start);
  const search = { timezone, from: date, to: date, now: context.now, ...visit };
  const isFree = (member) => freeStarts(member, search).includes(toMs(start));
  const free = offer.team.filter(isFree);
  const member = free.find(({ id }) => id === criteria.moving?.staffId) ?? free[0];
  if (member) return { member, ...offer };

  const onlyBookingsAreInTheWay = offer.team.some((busy) => isFree({ ...busy, booked: [] }));
  throw new Problem(onlyBookingsAreInTheWay ? "slot_taken" : "slot_unavailable");
};
