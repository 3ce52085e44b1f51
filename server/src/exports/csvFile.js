import { dateIn, minuteOfDayIn, timeOfMinute } from "@citrine/core/time";
import Papa from "papaparse";

import { streamAttachment } from "../http/streamAttachment.js";
import { markLiteral } from "./literalText.js";

// Without it, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = "\ufeff";

/**
 * A route's reply: a CSV file as Excel expects it under an owner's `conventions` (see `findConventions`).
 * Each of `columns` is `{heading, kind, valueOf(row)}`, and `batches` is an iterable, async or not, of lists of rows.
 */
export const csvFile = ({ locale, country, timezone }, { name, columns, batches }) => {
  const decimalMark = (0.5).toLocaleString(`${locale}-${country}`)[1];
  const delimiter = decimalMark === "," ? ";" : ",";
  const kinds = {
    text: markLiteral,
    number: (value) => String(value).replace(".", decimalMark),
    date: (instant) => dateIn(timezone, instant),
    time: (instant) => timeOfMinute(minuteOfDayIn(timezone, instant)),
    dateTime: (instant) => `${kinds.date(instant)} ${kinds.time(instant)}`,
    dayKey: String,
  };

  const cellsOf = (row) =>
    columns.map(({ kind, valueOf }) => {
      const value = valueOf(row) ?? "";
      return value === "" ? "" : kinds[kind](value);
    });
  // LibreOffice splits on all three separators unless told otherwise.
  const quotes = (cell, index) => columns[index].kind === "text" && /[,;\t]/.test(cell);
  const formatLines = (rows) => `${Papa.unparse(rows, { delimiter, quotes })}\r\n`;

  async function* generateLines() {
    yield BYTE_ORDER_MARK + formatLines([columns.map(({ heading }) => heading)]);
    for await (const rows of batches) {
      if (rows.length > 0) yield formatLines(rows.map(cellsOf));
    }
  }

  return streamAttachment(`${name}.csv`, generateLines());
};
