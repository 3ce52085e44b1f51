import { dateIn } from "@citrine/core/time";

import { listClients } from "../clients/readClients.js";
import { csvFile } from "./csvFile.js";
import { findConventions } from "./queries.js";
import { translatorFor } from "./strings.js";

const BATCH = 500;

const KINDS = {
  name: "text",
  phone: "text",
  email: "text",
  notes: "text",
  visitCount: "number",
  noShowCount: "number",
  lastVisitAt: "date",
  totalSpent: "number",
};

async function* everyClient(context, businessId) {
  let cursor;
  do {
    const page = await listClients(context, businessId, { cursor, limit: BATCH });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

export const exportClients = async (context, businessId) => {
  const conventions = await findConventions(context.db, { businessId });
  const t = translatorFor(conventions.locale);
  return csvFile(conventions, {
    name: `${t("clients.file")}-${dateIn(conventions.timezone, context.now)}`,
    columns: Object.entries(KINDS).map(([field, kind]) => ({
      heading: t(`clients.${field}`, conventions),
      kind,
      valueOf: (client) => client[field],
    })),
    batches: everyClient(context, businessId),
  });
};
