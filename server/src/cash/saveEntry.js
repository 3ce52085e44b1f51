import { found, Problem } from "../http/problem.js";
import { lockVisit } from "./awaitingPayment.js";
import { beginOnOpenDay, todayAt } from "./beginChange.js";
import { presentEntry } from "./presentEntry.js";
import { findDayOfEntry, insertEntry, markVoided } from "./queries.js";

export const addEntry = async (context, businessId, { forDay, paidBefore, ...details }) => {
  const { amount, appointmentId } = details;
  const day = { businessId, dayKey: forDay ?? todayAt(context, businessId) };
  await beginOnOpenDay(context, day, { amount });

  if (appointmentId) {
    const { paid } = await lockVisit(context, { businessId, appointmentId });
    if (paidBefore && paidBefore !== paid) throw new Problem("payment_changed");
  }
  const { entry } = await insertEntry(context.db, { ...details, ...day, now: context.now });
  return presentEntry(entry);
};

export const voidEntry = async (context, { businessId, entryId }, { reason }) => {
  const { db, now } = context;
  await beginOnOpenDay(context, found(await findDayOfEntry(db, { businessId, entryId })));

  const voided = await markVoided(db, { entryId, reason, now });
  if (!voided) throw new Problem("already_voided");
  return presentEntry(voided.entry);
};
