import { invalid } from "../http/problem.js";
import { findServices } from "../services/queries.js";
import { claimAsOwner } from "./claimAsOwner.js";
import { visitFrom } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { ensureWalkInRecord, lockClientRecord } from "./queries.js";
import { createAppointment, timesOf } from "./saveAppointment.js";

/** Without a `clientRecordId`, the visit is a walk-in. */
export const bookAsOwner = async (context, businessId, request) => {
  const { db, now } = context;
  const { serviceId, extraServiceIds, staffId, start, durationMin, clientRecordId, note } = request;

  const usual = visitFrom(await findServices(db, { businessId, withArchived: false }), [serviceId, ...extraServiceIds]);
  const visit = { ...usual, durationMin: durationMin ?? usual.durationMin };
  const warnings = await claimAsOwner(context, { businessId, staffId, ...timesOf(start, visit) });

  const record = await (clientRecordId ? lockClientRecord : ensureWalkInRecord)(db, {
    businessId,
    clientRecordId,
    now,
  });
  if (!record) throw invalid({ clientRecordId: "invalid" });

  const booking = { businessId, staffId, record, visit, start, status: "confirmed", note };
  return { ...presentAppointment(context, await createAppointment(context, booking)), warnings };
};
