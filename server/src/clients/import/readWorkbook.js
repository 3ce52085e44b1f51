import { LIMITS } from "@citrine/core/limits";
import readSheets from "read-excel-file/node";
import yauzl from "yauzl";

import { Problem } from "../../http/problem.js";
import { best, rowOf, tableOf } from "./table.js";

export const isWorkbook = (bytes) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

// Also counts the inflated bytes, because the sizes that a ZIP file declares can be false.
const exceedsUnpackedLimit = async (bytes) => {
  const zipFile = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: false });
  let byteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (entry.uncompressedSize > LIMITS.unpackedWorkbookBytes) return true;
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
      byteCount += chunk.length;
      if (byteCount > LIMITS.unpackedWorkbookBytes) return true;
    }
  }
  return false;
};

const refuseDamaged = (cause) => {
  throw new Problem("damaged_workbook", { cause });
};

const textOf = (value) => (value instanceof Date ? (value.toJSON() ?? "").slice(0, 10) : String(value ?? ""));

/** The sheet that looks most like a client list. It is named when there were others to choose from. */
export const readWorkbook = async (bytes) => {
  if (await exceedsUnpackedLimit(bytes).catch(refuseDamaged)) throw new Problem("list_too_heavy");

  const tables = (await readSheets(bytes).catch(refuseDamaged))
    .map(({ sheet, data }) => ({
      sheet,
      ...tableOf(data.flatMap((values, index) => rowOf(values.map(textOf), index + 1) ?? [])),
    }))
    .filter(({ rows }) => rows.length > 0);
  return tables.length > 1 ? best(tables, ({ score }) => score) : { ...(tables[0] ?? tableOf([])), sheet: null };
};
