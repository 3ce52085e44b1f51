import { offersAll, visitOf } from "@citrine/core/appointments";
import { freeStarts } from "@citrine/core/slots";
import { later, spanOfDates } from "@citrine/core/time";

import { LONGEST_VISIT } from "../booking/offer.js";
import { transact } from "../db/transact.js";
import { storeNotices } from "../notices/notify.js";
import { buildWaitlistChangedEvent } from "../realtime/events.js";
import { deleteEntries, deleteInvalidEntries, findSearches, findTeamCalendars } from "./queries.js";

const hasFreeStart = (team, { date, serviceIds, services, staffId, timezone }, now) => {
  const search = { ...visitOf(services), timezone, from: date, to: date, now };
  return team
    .filter((member) => (staffId === null || member.id === staffId) && offersAll(member, serviceIds))
    .some(({ calendar }) => freeStarts(calendar, search).length > 0);
};

const findBookableEntryIds = async ({ db, now }, businessId) => {
  const searches = await findSearches(db, { businessId });
  if (searches.length === 0) return [];

  const [start, end] = spanOfDates(searches[0].timezone, searches[0].date, searches.at(-1).date);
  const team = await findTeamCalendars(db, {
    businessId,
    earliest: new Date(start),
    latest: later(end, LONGEST_VISIT),
  });
  return searches.filter((search) => hasFreeStart(team, search, now)).flatMap(({ entryIds }) => entryIds);
};

const buildNotice = ({ userId, businessId, staffId, serviceIds, services, date }) => ({
  kind: "slot_freed",
  userId,
  businessId,
  facts: { date, serviceIds, staffId, lines: services.map(({ name }) => ({ name })) },
});

/** Replaces each entry at `businessId` whose visit now fits with a notice, and deletes the invalid entries. */
export const checkWaitlist = (outerContext, { businessId }) =>
  transact(outerContext, async (context) => {
    const { db, now, publish } = context;
    const invalidEntries = await deleteInvalidEntries(db, { businessId, now });
    // Of two concurrent checks, only the one that deletes an entry sends its notice.
    const bookableEntries = await deleteEntries(db, { entryIds: await findBookableEntryIds(context, businessId) });
    for (const { userId } of [...invalidEntries, ...bookableEntries]) publish(buildWaitlistChangedEvent(userId));
    await storeNotices(context, bookableEntries.map(buildNotice));
  });
