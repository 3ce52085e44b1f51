import { cashTotals, checkDrawer } from "@citrine/core/cash";
import { date } from "@citrine/core/schemas/fields";
import { toIso } from "@citrine/core/time";

import { pageOf, readCursor } from "../http/paging.js";
import { todayAt } from "./beginChange.js";
import { presentEntry } from "./presentEntry.js";
import { findDay, findDays } from "./queries.js";

const presentClosing = ({ closedAt, reopenedAt, ...figures }) => ({
  ...figures,
  ...checkDrawer(figures),
  closedAt: toIso(closedAt),
  reopenedAt: reopenedAt && toIso(reopenedAt),
});

export const readDay = async ({ db }, { businessId, dayKey }) => {
  const { entries, closings, awaitingCount, awaitingAmount, ...day } = await findDay(db, { businessId, dayKey });
  return {
    businessId,
    dayKey,
    ...day,
    totals: cashTotals(entries),
    entries: entries.map(presentEntry),
    closings: closings.map(presentClosing),
    awaitingPayment: { count: awaitingCount, amount: awaitingAmount },
  };
};

const presentSummary = ({ dayKey, closed, sums, ...drawer }) => {
  const totals = cashTotals(sums);
  const entryCount = sums.reduce((total, { count }) => total + count, 0);
  return { dayKey, closed, totals, entryCount, difference: checkDrawer({ totals, ...drawer }).difference };
};

export const listPastDays = async (context, businessId, { cursor, limit }) => {
  const before = readCursor(cursor, date) ?? todayAt(context, businessId);
  const rows = await findDays(context.db, { businessId, before, limit });
  return pageOf(rows, { limit, keyOf: ({ dayKey }) => dayKey, present: presentSummary });
};
