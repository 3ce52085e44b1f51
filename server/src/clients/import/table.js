import { LIMITS } from "@citrine/core/limits";

import { unmarkLiteral } from "../../exports/literalText.js";
import { Problem } from "../../http/problem.js";
import { kindOf } from "./headings.js";

/** The headings are looked for in this many rows, since a title may stand above them. */
export const TOP_ROWS = 30;

const CONTACT = /\S@\S|(?:\d[ .-]?){7}/;
const TOTAL = /^(?:sub|grand )?total(?:es|s)?[\s:]*(?:\d|(?:de |des )?clien)/i;
const TOTAL_LABEL_ONLY = /^(?:sub|grand )?total(?:es|s)?[\s:]*$/i;

export const problemInRow = (code, row) => new Problem(code, { fields: { file: `see_row:${row}` } });

/** A numbered row up to its last filled cell, or nothing if it is empty. */
export const rowOf = (texts, row) => {
  const cells = texts.map((text) => unmarkLiteral(text.trim()));
  cells.length = cells.findLastIndex(Boolean) + 1;
  return cells.length > 0 ? { row, cells } : undefined;
};

const holdsContact = ({ cells }) => cells.some((cell) => CONTACT.test(cell));
const filledCount = ({ cells }) => cells.filter(Boolean).length;
const knownCount = ({ cells }) => new Set(cells.slice(0, LIMITS.importColumns).map(kindOf).filter(Boolean)).size;

/** The first of `items` with the highest score. */
export const best = (items, scoreOf) => {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
};

const findHeader = (top) => {
  // A title may give the salon's own phone and address, but by a third such row the clients have begun.
  const begun = top.filter(holdsContact)[2]?.row ?? Infinity;
  const candidates = top.filter((row) => row.row < begun && !holdsContact(row));
  const known = best(candidates, knownCount);
  if (known && knownCount(known) > 0) return known;
  // Headings that we don't know: a full row with no phone or address, over rows that have them.
  const fullest = best(top, filledCount);
  return top.some(holdsContact) && !holdsContact(fullest) ? fullest : undefined;
};

// A summed phone column looks like a phone number, so a bare "Total" label decides regardless of the other cells.
const isTotalRow = (row) => {
  const label = row.cells.find(Boolean);
  return TOTAL_LABEL_ONLY.test(label) || (TOTAL.test(label) && !holdsContact(row));
};

/** Parts the headings from the rows about people. `score` counts the headings that we know. */
export const tableOf = (allRows) => {
  const header = findHeader(allRows.slice(0, TOP_ROWS)) ?? { row: 0, cells: [] };
  const headingLine = header.cells.join();
  const rows = allRows.filter(({ row, cells }) => row > header.row && cells.join() !== headingLine);
  const last = rows.at(-1);
  if (last && isTotalRow(last)) rows.pop();
  return { headings: header.cells, rows, score: knownCount(header) };
};
