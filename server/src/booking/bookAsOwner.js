import { invalid } from "../http/problem.js";
import { findServices } from "../services/queries.js";
import { claimAsOwner } from "./claimAsOwner.js";
import { visitFrom } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { ensureWalkInRecord, lockClientRecord } from "./queries.js";
import { createAppointment, timesOf } from "./saveAppointment.js";

export const loadRequestedVisit = async ({ db }, businessId, { serviceId, extraServiceIds, durationMin }) => {
  const visit = visitFrom(await findServices(db, { businessId, withArchived: false }), [serviceId, ...extraServiceIds]);
  return { ...visit, durationMin: durationMin ?? visit.durationMin };
};

/** Locks the member and the client record for `request`. Without a `clientRecordId`, the visit is a walk-in. */
export const claimManualBooking = async (context, businessId, request) => {
  const { db, now } = context;
  const { staffId, start, clientRecordId, note } = request;

  const visit = await loadRequestedVisit(context, businessId, request);
  const warnings = await claimAsOwner(context, { businessId, staffId, ...timesOf(start, visit) });

  const lockRecord = clientRecordId ? lockClientRecord : ensureWalkInRecord;
  const record = await lockRecord(db, { businessId, clientRecordId, now });
  if (!record) throw invalid({ clientRecordId: "invalid" });

  return { booking: { businessId, staffId, record, visit, start, status: "confirmed", note }, warnings };
};

export const bookAsOwner = async (context, businessId, request) => {
  const { booking, warnings } = await claimManualBooking(context, businessId, request);
  return { ...presentAppointment(context, await createAppointment(context, booking)), warnings };
};
