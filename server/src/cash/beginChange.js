import { fitsCurrency } from "@citrine/core/money";
import { dateIn } from "@citrine/core/time";

import { workplaceOf } from "../businesses/access.js";
import { found, invalid, Problem } from "../http/problem.js";
import { cashChanged } from "../realtime/events.js";
import { lockDay } from "./queries.js";

export const todayAt = ({ user, now }, businessId) => dateIn(workplaceOf(user, businessId).timezone, now);

/**
 * Every change to a day starts here. Changes take turns, so none can slip past a closing, and the owner's other phones
 * hear of each one that commits.
 */
export const beginChange = async (context, { businessId, dayKey }) => {
  if (dayKey > todayAt(context, businessId)) throw new Problem("day_not_started");
  context.publish(cashChanged(context.user.id, businessId));
  return found(await lockDay(context.db, { businessId, dayKey }));
};

/** For a change that needs the day open. `amounts` are those that it will store, by field. */
export const beginOnOpenDay = async (context, day, amounts = {}) => {
  const { closed, currency } = await beginChange(context, day);
  if (closed) throw new Problem("day_closed");
  for (const [field, amount] of Object.entries(amounts)) {
    if (amount && !fitsCurrency(amount, currency)) throw invalid({ [field]: "whole_amount" });
  }
};
