import { text as collect } from "node:stream/consumers";

import { LIMITS } from "@citrine/core/limits";
import Decoder from "autodetect-decoder-stream";
import Papa from "papaparse";

import { Problem } from "../../http/problem.js";
import { best, problemInRow, rowOf, tableOf, TOP_ROWS } from "./table.js";

const SEPARATORS = [";", ",", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=(.).*\n/i;
const OTHER_FORMAT = /^\s*(?:%PDF|BEGIN:VCARD|\{\\rtf|<[!?a-z]|[[{]\s*["{])|\0/i;

// The library rates UTF-8 at 0.99 and a byte-order mark at 1. Its weaker guesses turn Western names into Cyrillic.
const decodeText = (bytes, encoding) =>
  collect(new Decoder({ defaultEncoding: encoding ?? "windows-1252", minConfidence: encoding ? 1 : 0.99 }).end(bytes));

const refuseUndecodable = (cause) => {
  throw new Problem("garbled_text", { cause });
};

// Papa treats a quote as literal after a space: `"Ana", "Tint, 6.1"`. Each match spans a whole cell, which stays intact.
const trimBeforeQuotedCells = (text, delimiter) =>
  SEPARATORS.includes(delimiter)
    ? text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "g"), "$1$2")
    : text;

const parseTable = (text, delimiter, maxRows) => {
  const rows = [];
  let rowNumber = 0;
  let brokenRow;
  Papa.parse(trimBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }, parser) => {
      const row = rowOf(data, (rowNumber += 1));
      if (errors.some(({ type }) => type === "Quotes")) brokenRow ??= rowNumber;
      if (row && rows.push(row) > maxRows) parser.abort();
    },
  });
  return { ...tableOf(rows), brokenRow, isCutShort: rows.length > maxRows };
};

const leavesSeparators = ({ headings }) => SEPARATORS.some((separator) => headings.join("").includes(separator));

// The headings tell the separator best. Papa's own guess, which "" asks for, is thrown by a title.
const separatorOf = (text) => {
  const tries = SEPARATORS.map((separator) => ({ separator, ...parseTable(text, separator, TOP_ROWS) }));
  const { separator, score } = best(tries, (table) => table.score - (leavesSeparators(table) ? 0.5 : 0));
  return score > 0 ? separator : "";
};

/** Rows are numbered as a spreadsheet would show them. `encoding` is the owner's own choice, if they made one. */
export const readCsv = async (bytes, encoding) => {
  const whole = (await decodeText(bytes, encoding).catch(refuseUndecodable)).replace(/\r\r?\n|\r/g, "\n");
  if (OTHER_FORMAT.test(whole)) throw new Problem("not_a_list");

  const text = whole.replace(SEPARATOR_LINE, "");
  const separator = SEPARATOR_LINE.exec(whole)?.[1] ?? separatorOf(text);
  const table = parseTable(text, separator, TOP_ROWS + LIMITS.importRows);
  if (table.isCutShort) throw new Problem("list_too_long");
  if (table.brokenRow) throw problemInRow("broken_quotes", table.brokenRow);
  // Unlike a workbook, a CSV file needn't say how it is encoded.
  return { ...table, mayBeGarbled: true };
};
