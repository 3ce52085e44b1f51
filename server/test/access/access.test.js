import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { routes } from "../../src/features.js";
import { serverForTests } from "../support/server.js";
import { call, rows } from "./requests.js";
import { EVERYONE } from "./row.js";
import { setScene } from "./scene.js";

const server = await serverForTests({ settings: { RATE_LIMIT_PER_MINUTE: 100_000 } });
const sharedScene = await setScene(server);

const checkRow = async ({ route, allowed, prepare, alone }) => {
  const scene = alone ? await setScene(server) : sharedScene;
  // The refused send the very request that then succeeds, so only who they are can have stopped it.
  const firstRequest = await prepare(scene, scene[allowed[0]]);

  for (const who of EVERYONE.filter((person) => !allowed.includes(person))) {
    const { status } = await call(scene, who, route, firstRequest);
    assert.ok([401, 403, 404].includes(status), `${who} must be refused, but got ${status}`);
  }
  for (const who of allowed) {
    const request = who === allowed[0] ? firstRequest : await prepare(scene, scene[who]);
    const { status, body } = await call(scene, who, route, request);
    assert.ok(status < 400, `${who} must be allowed, but got ${status} ${JSON.stringify(body.error)}`);
  }
};

test("every route has a row in rows/, and every row a route", () => {
  const declared = routes.map(({ name }) => name);
  const covered = rows.map(({ route }) => route);
  const withoutRow = declared.filter((name) => !covered.includes(name));
  const withoutRoute = covered.filter((name) => !declared.includes(name));
  assert.deepEqual({ withoutRow, withoutRoute }, { withoutRow: [], withoutRoute: [] });
});

describe("who may use each route", { concurrency: 4 }, () => {
  for (const row of rows) test(`${row.route}: ${row.allowed.join(", ") || "none of them"}`, () => checkRow(row));
});
