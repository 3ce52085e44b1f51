import { openingHours, openSpans } from "@citrine/core/hours";
import { BOOKING_HORIZON_DAYS } from "@citrine/core/slots";
import { DAY, later, toIso, toMs } from "@citrine/core/time";

import { requireKnownBusiness } from "../businesses/readBusiness.js";
import { findWorkingTeam } from "./queries.js";

/** When a business is open, which is whenever one of its team works, without telling who is away. */
export const readOpening = async (context, businessId) => {
  const { db, now } = context;
  const [earliest, latest] = [later(now, -DAY), later(now, BOOKING_HORIZON_DAYS * DAY)];
  await requireKnownBusiness(context, businessId);
  const team = await findWorkingTeam(db, { businessId, earliest, latest });
  const periods = openSpans(team, team[0]?.timezone, [toMs(earliest), toMs(latest)]);
  const [opensAt, closesAt] = periods.find(([, end]) => end > now)?.map(toIso) ?? [null, null];
  return {
    weeklyHours: openingHours(team),
    opensAt,
    closesAt,
    bookableServiceIds: [...new Set(team.flatMap(({ serviceIds }) => serviceIds))],
  };
};
