import { ERRORS } from "@citrine/core/errors";
import { fieldErrors, id } from "@citrine/core/schemas/fields";

/** A refusal from the catalogue in core. Any other error is answered as a 500 that says nothing. */
export class Problem extends Error {
  constructor(code, { message, fields, retryAfterSeconds, cause } = {}) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, status, fields, retryAfterSeconds });
  }
}

export const asProblem = (error) => {
  if (error instanceof Problem) return error;
  return new Problem(error instanceof URIError ? "unreadable_request" : "internal");
};

/** A 400 from `{field: code}`. */
export const invalid = (fields) =>
  new Problem("invalid_input", { fields, message: `Check these fields: ${Object.keys(fields).join(", ")}.` });

export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(fieldErrors(error));
  return data;
};

/** Like `parseInput`, but a field that equals `blankValue` counts as absent where `schema` rejects that value. */
export const parseIgnoringBlanks = (schema, input, blankValue) => {
  if (!Object.values(input).includes(blankValue)) return parseInput(schema, input);
  const { error } = schema.safeParse(input);
  const rejectedNames = error ? Object.keys(fieldErrors(error)) : [];
  const fields = Object.entries(input).filter(([name, value]) => value !== blankValue || !rejectedNames.includes(name));
  return parseInput(schema, Object.fromEntries(fields));
};

/** The record, or a 404. */
export const found = (record) => {
  if (!record) throw new Problem("not_found");
  return record;
};

/** Returns the UUID in a path parameter, or throws a 404. */
export const parseId = (value) => found(id.safeParse(value).data);

export const refuseAtLimit = (count, limit, what) => {
  if (count >= limit) throw new Problem("limit_reached", { message: `The limit is ${limit} ${what}.` });
};
