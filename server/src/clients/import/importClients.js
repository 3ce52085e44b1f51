import { holdsNames } from "@citrine/core/schemas/clients";

import { transact } from "../../db/transact.js";
import { Problem } from "../../http/problem.js";
import { findCountry } from "../queries.js";
import { addNewClients, lockImporting } from "./queries.js";
import { readApart } from "./readApart.js";

/** Adds everyone who is new in a CSV or .xlsx file, in one statement. A preview gives the same answer but saves nothing. */
export const importClients = async (context, businessId, bytes, { preview = false, ...choices }) => {
  const { country } = await findCountry(context.db, { businessId });
  const { clientsJson, clientCount, ...list } = await readApart({ bytes, country, ...choices });
  if (!preview && !holdsNames(list.columns)) throw new Problem("no_name_column");

  const known = await transact(context, async ({ db, now }) => {
    if (!preview) await lockImporting(db, { businessId });
    return addNewClients(db, { businessId, clients: clientsJson, preview, now });
  });
  const skippedRows = [...list.skippedRows, ...known].sort((one, other) => one.row - other.row);
  return { added: clientCount - known.length, skipped: skippedRows.length, ...list, skippedRows };
};
