import { Problem } from "../http/problem.js";
import { beginChange, beginOnOpenDay } from "./beginChange.js";
import { markClosed, markReopened } from "./queries.js";
import { readDay } from "./readDays.js";

export const closeDay = async (context, day, drawer) => {
  await beginOnOpenDay(context, day, drawer);
  const { totals } = await readDay(context, day);
  await markClosed(context.db, { ...day, ...drawer, totals, now: context.now });
  return readDay(context, day);
};

export const reopenDay = async (context, day) => {
  const { closed } = await beginChange(context, day);
  if (!closed) throw new Problem("day_open");
  await markReopened(context.db, { ...day, now: context.now });
  return readDay(context, day);
};
