import { LIMITS } from "@citrine/core/limits";
import { BOOKING_HORIZON_DAYS, teamStarts } from "@citrine/core/slots";
import { addDays, dateIn, spanOfDates } from "@citrine/core/time";

import { prepareSearch } from "../booking/listSlots.js";
import { refuseBlocked } from "../following/follow.js";
import { found, Problem } from "../http/problem.js";
import { enqueue } from "../jobs/enqueue.js";
import { buildWaitlistChangedEvent } from "../realtime/events.js";
import { listEntries } from "./listEntries.js";
import { lockUser, upsertEntry } from "./queries.js";

const RECHECK_DELAY_SECONDS = 20;

const requireFullDay = (team, search) => {
  const { timezone, now, from: date } = search;
  const today = dateIn(timezone, now);
  if (team.length === 0) throw new Problem("not_offered");
  if (date < today || date > addDays(today, BOOKING_HORIZON_DAYS)) throw new Problem("date_not_bookable");
  if (teamStarts(team, search).length > 0) throw new Problem("day_not_full");
};

/** Joining again with the same services, `staffId` and `date` returns the existing entry. */
export const joinWaitlist = async (context, businessId, request) => {
  const { db, now, user, publish } = context;
  const { serviceId, extraServiceIds, staffId, date } = request;
  // Serialises this user's joins for the limit, and waits for a deletion of the account.
  found(await lockUser(db, { userId: user.id }));
  const { team, search } = await prepareSearch(context, { ...request, businessId, from: date, to: date });
  await refuseBlocked(context, businessId);
  requireFullDay(team, search);

  const [, endOfDay] = spanOfDates(search.timezone, date);
  const { id } = await upsertEntry(db, {
    userId: user.id,
    businessId,
    serviceIds: [serviceId, ...extraServiceIds],
    staffId,
    date,
    expiresAt: new Date(endOfDay),
    now,
  });
  const { items: entries } = await listEntries(context);
  if (entries.length > LIMITS.waitlistEntriesPerClient) throw new Problem("too_many_waitlist_entries");

  // The trigger of a concurrent cancellation cannot see this entry yet, and so queues no check.
  await enqueue(context, "checkWaitlist", { businessId }, { delaySeconds: RECHECK_DELAY_SECONDS });
  publish(buildWaitlistChangedEvent(user.id));
  return found(entries.find((entry) => entry.id === id));
};
