import { toIso } from "@citrine/core/time";

import { rethrowFromDatabase } from "./pool.js";

let statementCount = 0;

const camelCase = (column) => column.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

const serialiseValue = (value) => (value instanceof Date ? toIso(value) : value);

// V8 turns an object that is given many computed keys into a slow dictionary, unless one with the same keys is alive.
// `emptyRow` is kept only for that.
const createRowShape = (fields) => {
  const keys = fields.map((field) => camelCase(field.name));
  return { keys, emptyRow: Object.fromEntries(keys.map((key) => [key, null])) };
};

/**
 * Turns SQL with `$named` parameters into a prepared statement, `(db, values) => rows`.
 * Columns come back in camelCase, and a value that is not given is NULL.
 */
export const many = (sql) => {
  const parameters = [...new Set(sql.match(/(?<=\$)[a-z]\w*/gi))];
  const text = sql.replace(/\$([a-z]\w*)/gi, (_match, parameter) => `$${parameters.indexOf(parameter) + 1}`);
  const name = `citrine_${(statementCount += 1)}`;
  // pg copies the descriptor of each own property of `config` for every query, so these properties are inherited.
  const config = Object.create({ name, text, rowMode: "array" });
  let rowShape;

  return async (db, given = {}) => {
    const values = parameters.map((parameter) => serialiseValue(given[parameter]));
    const { rows, fields } = await db.query(config, values).catch(rethrowFromDatabase);
    rowShape ??= createRowShape(fields);
    const { keys } = rowShape;
    return rows.map((cells) => {
      const row = {};
      for (let index = 0; index < keys.length; index += 1) row[keys[index]] = cells[index];
      return row;
    });
  };
};

/** Like `many`, for the first row or undefined. */
export const one = (sql) => {
  const run = many(sql);
  return async (db, given) => (await run(db, given))[0];
};
