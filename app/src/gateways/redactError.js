// What an error message can quote that identifies a person. Property names, in single quotes, are kept.
const PERSONAL_DATA_PATTERNS = {
  // The file name can contain spaces, so the match runs to a quote or the end of the line.
  filePath: /(?:(?:file|content|ph):\/\/|\/(?:data|storage|private|var)\/)[^'"\n]*/g,
  serialisedRecord: /\{.*\}/gs,
  quotedText: /"[^"]*"|“[^”]*”/g,
  email: /\S+@\S+/g,
  queryString: /\?\S+/g,
  bearerToken: /Bearer \S+/g,
  uuid: /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi,
  phoneCodeOrCoordinate: /\+?\d[\d .-]{4,}\d/g,
};

const redactText = (text) =>
  Object.values(PERSONAL_DATA_PATTERNS).reduce((result, pattern) => result.replace(pattern, "[removed]"), text);

/** A new Error with only the redacted message and stack of `thrown`. An axios error thus loses its request and response. */
export const redactError = (thrown) => {
  // RTK Query serialises an Error into a plain object with a stack. Any other value could be a whole record.
  const isError = typeof thrown?.message === "string" && typeof thrown.stack === "string";
  if (!isError) return new Error(`A value of type ${typeof thrown} was thrown.`);

  const message = redactText(thrown.message);
  return Object.assign(new Error(message), { stack: thrown.stack.replace(thrown.message, () => message) });
};
