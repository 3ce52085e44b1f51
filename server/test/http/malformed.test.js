import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { businessChange } from "@citrine/core/schemas/businesses";
import { fileForm } from "@citrine/dev/kit/caller.js";
import * as z from "zod";

import { routes } from "../../src/features.js";
import { call, rows } from "../access/requests.js";
import { setScene } from "../access/scene.js";
import { serverForTests } from "../support/server.js";
import { generateBadRequests } from "./generatedInput.js";

const server = await serverForTests({ settings: { RATE_LIMIT_PER_MINUTE: 100_000 } });
const readOnlyScene = await setScene(server);

const NOBODYS_ID = "00000000-0000-4000-8000-000000000000";
const NEVER_VALID = { body: [[["nested"]]], query: "\0" };
const AWKWARD = [
  null,
  "",
  -1,
  1e21,
  2 ** 31,
  true,
  {},
  [null],
  "\0\ud83d",
  "%_\\'",
  "9".repeat(3000),
  "2027-02-30",
  NOBODYS_ID,
  [NOBODYS_ID],
];

// Routes whose schema depends on the record, and so is applied by their use case.
const CHECKED_LATER = { "PATCH /businesses/:businessId": { body: businessChange("ES") } };

const fieldsOf = (schema) =>
  schema ? Object.keys(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }).properties ?? {}) : [];

const withField = (fields, name, value) => {
  if (!(fields instanceof FormData)) return { ...fields, [name]: value };
  const { file, ...others } = Object.fromEntries(fields);
  return fileForm(file, file.name, { ...others, [name]: value });
};

/** Sends the valid request of the route's access row, with one of `fields` or one path parameter replaced at a time. */
const sendMalformedRequests = async (route, fields) => {
  const { allowed, prepare, alone } = rows.find((row) => row.route === route.name && row.allowed.length > 0);
  const scene = alone ? await setScene(server) : readOnlyScene;
  const who = allowed.at(-1);
  const valid = await prepare(scene, scene[who]);
  const send = ([part, name], value) =>
    call(scene, who, route.name, { ...valid, [part]: withField(valid?.[part], name, value) });

  for (const field of fields) {
    const [part, name] = field;
    const { status, body } = await send(field, NEVER_VALID[part]);
    const named = Object.keys(body.error?.fields ?? {}).map((path) => path.split(".")[0]);
    assert.deepEqual({ status, named }, { status: 400, named: [name] });
  }
  for (const field of fields) {
    for (const value of AWKWARD) {
      const { status } = await send(field, value);
      assert.ok(status < 500, `${field.join(".")} = ${JSON.stringify(value).slice(0, 40)} gave ${status}`);
    }
  }
  for (const request of generateBadRequests(route.path, valid ?? {})) {
    const { status } = await call(scene, who, route.name, request);
    assert.ok(status < 500, `${JSON.stringify(request).slice(0, 300)} gave ${status}`);
  }
};

describe("a malformed field gets a 400 that names it, and an awkward one never a 500", { concurrency: 4 }, () => {
  for (const route of routes) {
    const schemas = CHECKED_LATER[route.name] ?? route;
    const fields = ["query", "body"].flatMap((part) => fieldsOf(schemas[part]).map((name) => [part, name]));
    if (fields.length > 0 || route.path.includes(":")) test(route.name, () => sendMalformedRequests(route, fields));
  }
});
