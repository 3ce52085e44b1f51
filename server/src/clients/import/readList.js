import { LIMITS } from "@citrine/core/limits";

import { Problem } from "../../http/problem.js";
import { refuseGarbledHeadings, refuseGarbledRow } from "./garbled.js";
import { matchColumns } from "./headings.js";
import { readCsv } from "./readCsv.js";
import { readRow } from "./readRow.js";
import { isWorkbook, readWorkbook } from "./readWorkbook.js";

const SAMPLE_SIZE = 3;

const describeColumns = ({ headings, rows }, chosen) => {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length);
  if (rows.length > LIMITS.importRows || width > LIMITS.importColumns) throw new Problem("list_too_long");

  const fields = chosen ?? matchColumns(headings);
  return Array.from({ length: width }, (_unused, index) => ({
    heading: headings[index] ?? "",
    example: rows.find(({ cells }) => cells[index])?.cells[index].slice(0, LIMITS.nameLength) ?? "",
    field: fields[index] ?? "ignore",
  }));
};

const readRows = ({ headings, rows, mayBeGarbled }, columns, country) => {
  const clients = new Map();
  const skippedRows = [];
  const warnings = [];

  for (const { row, cells } of rows) {
    const valuesOf = (field) => cells.filter((cell, index) => cell && columns[index].field === field);
    if (mayBeGarbled) refuseGarbledRow(row, valuesOf);
    const { client, problems } = readRow(valuesOf, country);
    const identity = JSON.stringify([client.foldedName, client.phone, client.email]);
    const strays =
      headings.length > 0 && cells.length > headings.length && columns[cells.length - 1].field === "ignore";

    if (!client.name) skippedRows.push({ row, code: "no_name", value: cells.find(Boolean) });
    else if (clients.has(identity)) skippedRows.push({ row, code: "repeated", value: client.name });
    else {
      clients.set(identity, { row, ...client });
      if (strays) problems.push({ code: "extra_cells", value: cells.at(-1) });
      warnings.push(...problems.map((problem) => ({ row, ...problem })));
    }
  }
  return { clients: [...clients.values()], skippedRows, warnings };
};

/** The distinct clients in a file, already as JSON, with how it was read and what was wrong in which row. */
export const readList = async ({ bytes, country, columns: chosen, encoding }) => {
  const table = await (isWorkbook(bytes) ? readWorkbook(bytes) : readCsv(bytes, encoding));
  if (table.rows.length === 0) throw new Problem("empty_list");

  const columns = describeColumns(table, chosen);
  const { clients, ...findings } = readRows(table, columns, country);
  if (table.mayBeGarbled) refuseGarbledHeadings(table.headings);
  return {
    ...findings,
    sheet: table.sheet ?? null,
    columns,
    sample: clients
      .slice(0, SAMPLE_SIZE)
      .map(({ row, name, phone, email, notes }) => ({ row, name, phone, email, notes })),
    clientCount: clients.length,
    clientsJson: JSON.stringify(clients),
  };
};
