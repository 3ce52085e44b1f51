import * as z from "zod";

import { invalid } from "./problem.js";

/** The sort key that a cursor holds, checked against `schema`; undefined on the first page. */
export const readCursor = (cursor, schema) => {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalid({ cursor: "invalid" });
  }
};

export const cursorAt = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");

/** `{items, nextCursor}` from rows that were fetched with `limit + 1`. */
export const pageOf = (rows, { limit, keyOf, present }) => ({
  items: rows.slice(0, limit).map((row) => present(row)),
  nextCursor: rows.length > limit ? cursorAt(keyOf(rows[limit - 1])) : null,
});

const seq = z.int();

/** A page, latest first, from a query that takes `$before` and `$limit + 1` and orders by `seq`. */
export const pageBySeq = async (db, find, { cursor, ...values }, present) => {
  const rows = await find(db, { before: readCursor(cursor, seq) ?? Number.MAX_SAFE_INTEGER, ...values });
  return pageOf(rows, { limit: values.limit, keyOf: (row) => row.seq, present });
};
