import { csvFile } from "./csvFile.js";
import { findConventions } from "./queries.js";
import { translatorFor } from "./strings.js";

const BATCH_SIZE = 500;

// Each batch is a query of its own, so a slow download holds neither a connection nor the event loop.
async function* readBatches(db, { findBatch, getCursor }, filter) {
  let rows = await findBatch(db, { ...filter, limit: BATCH_SIZE });
  yield rows;
  while (rows.length === BATCH_SIZE) {
    rows = await findBatch(db, { ...filter, ...getCursor(rows.at(-1)), limit: BATCH_SIZE });
    yield rows;
  }
}

/**
 * Streams the rows of `table` dated within `range` as CSV.
 * `table` is `{name, findBatch, getFilter(range, timezone), getCursor(lastRow), getColumns(t)}`.
 */
export const exportRange = async ({ db }, businessId, table, range) => {
  const conventions = await findConventions(db, { businessId });
  const t = translatorFor(conventions.locale);
  return csvFile(conventions, {
    name: `${t(`${table.name}.file`)}-${range.from}-${range.to}`,
    columns: table.getColumns(t).map(([key, kind, valueOf = (row) => row[key]]) => ({
      heading: t(`headings.${key}`, conventions),
      kind,
      valueOf,
    })),
    batches: readBatches(db, table, { businessId, ...table.getFilter(range, conventions.timezone) }),
  });
};
