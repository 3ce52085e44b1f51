import { visitOf } from "@citrine/core/appointments";

import { mediaUrl } from "../media/urls.js";
import { findUserEntries } from "./queries.js";

const presentEntry = (context, row) => ({
  id: row.id,
  businessId: row.businessId,
  business: { id: row.businessId, name: row.businessName, pictureUrl: mediaUrl(context, row.pictureId) },
  serviceId: row.serviceIds[0],
  extraServiceIds: row.serviceIds.slice(1),
  lines: visitOf(row.services).lines,
  staffId: row.staffId,
  staffName: row.staffName,
  date: row.date,
  createdAt: row.createdAt,
});

export const listEntries = async (context) => {
  const rows = await findUserEntries(context.db, { userId: context.user.id, now: context.now });
  return { items: rows.map((row) => presentEntry(context, row)) };
};
