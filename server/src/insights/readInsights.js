import { getComparisonCutoff, getPeriod, getPreviousPeriod } from "@citrine/core/periods";
import { dateIn, spanOfDates, toIso, toMs } from "@citrine/core/time";

import { workplaceOf } from "../businesses/access.js";
import { invalid } from "../http/problem.js";
import { mediaUrl } from "../media/urls.js";
import { findPeriodFigures } from "./queries.js";
import { summarizeIncome } from "./summarizeIncome.js";
import { summarizeOccupancy } from "./summarizeOccupancy.js";

const readPeriod = async (context, { businessId, timezone }, period, cutoff) => {
  const [start, periodEnd] = spanOfDates(timezone, period.from, period.to);
  const end = cutoff ?? periodEnd;
  const figures = await findPeriodFigures(context.db, {
    businessId,
    ...period,
    earliest: toIso(start),
    latest: toIso(end),
    latestDate: dateIn(timezone, end),
  });

  return {
    ...period,
    cutoff: cutoff && toIso(cutoff),
    income: summarizeIncome(figures, period),
    occupancy: summarizeOccupancy(figures.team, timezone, [start, Math.min(end, toMs(context.now))]),
    visits: figures.visits,
    clients: figures.clients,
    posts: figures.posts.map(({ mediaId, ...post }) => ({ ...post, mediaUrl: mediaUrl(context, mediaId) })),
  };
};

/** The week or month that contains `date`, beside the comparable part of the one before. */
export const readInsights = async (context, businessId, { unit, date }) => {
  const workplace = workplaceOf(context.user, businessId);
  const { timezone } = workplace;
  const today = dateIn(timezone, context.now);
  const periods = { current: getPeriod(unit, date ?? today), previous: getPreviousPeriod(unit, date ?? today) };
  if (periods.current.from > today) throw invalid({ date: "invalid" });

  const cutoff = getComparisonCutoff({ ...periods, timezone, now: context.now });
  const [current, previous] = await Promise.all([
    readPeriod(context, workplace, periods.current, null),
    readPeriod(context, workplace, periods.previous, cutoff),
  ]);
  return { unit, current, previous };
};
