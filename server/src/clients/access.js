import { owns } from "../businesses/access.js";
import { found } from "../http/problem.js";
import { findClient, lockClients } from "./queries.js";

// A client record exists only for the owner of its business.

export const loadClient = async ({ db, user }, clientRecordId) => {
  const record = await findClient(db, { clientRecordId });
  return found(record && owns(user, record.businessId) && record);
};

/** The records, in the order asked. A booking takes the same lock, so it comes wholly before or after. */
export const lockOwnClients = async ({ db, user }, ids) => {
  const businessIds = user.workplaces.filter(({ isOwner }) => isOwner).map(({ businessId }) => businessId);
  const records = await lockClients(db, { ids, businessIds });
  return ids.map((id) => found(records.find((record) => record.id === id)));
};
