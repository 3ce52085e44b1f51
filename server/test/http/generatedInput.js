import fc from "fast-check";

const SEED = 1;
const SAMPLE_COUNT = 12;
const NESTING_DEPTH = 2000;

const badValue = fc.oneof(
  fc.constantFrom("\0", 1e308, -(2 ** 53), "1e400", "0000-00-00", "9999-12-31", "2027-06-31T25:61:00Z", "24:60"),
  fc.constant(JSON.parse(`${"[".repeat(NESTING_DEPTH)}${"]".repeat(NESTING_DEPTH)}`)),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.string({ unit: "binary" }),
  fc.jsonValue(),
);

const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

const listLeafPaths = (value, path = []) =>
  isContainer(value) ? Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...path, key])) : [path];

const replaceAtPath = (value, [key, ...remainingPath], replacement) => {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
};

/** Copies of `validRequest`, each with a generated value in one parameter of `routePath` or one field at any depth. */
export const generateBadRequests = (routePath, validRequest) => {
  const { query = {}, body } = validRequest;
  const fieldPaths = listLeafPaths({ query, body: isContainer(body) ? body : {} });
  const parameterNames = routePath.match(/(?<=:)\w+/g) ?? [];
  const requests = [
    ...fieldPaths.map((path) => badValue.map((value) => replaceAtPath(validRequest, path, value))),
    ...parameterNames.map((name) => badValue.map((value) => ({ ...validRequest, [name]: encodeURIComponent(value) }))),
  ];
  return requests.length > 0
    ? fc.sample(fc.oneof(...requests), { seed: SEED + routePath.length, numRuns: SAMPLE_COUNT })
    : [];
};
