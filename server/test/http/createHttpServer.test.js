import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import express from "express";

import { createHttpServer } from "../../src/http/createHttpServer.js";

test("Express does not change the prototypes of a request and its response", async (t) => {
  const prototypes = [];
  const recordPrototypes = (request, response) =>
    prototypes.push({ request: Object.getPrototypeOf(request), response: Object.getPrototypeOf(response) });
  const app = express().get("/", (request, response) => {
    recordPrototypes(request, response);
    response.sendStatus(204);
  });
  const server = createHttpServer(app).prependListener("request", recordPrototypes);
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());

  await fetch(`http://127.0.0.1:${server.address().port}`);

  const [beforeExpress, inRoute] = prototypes;
  assert.equal(inRoute.request, beforeExpress.request);
  assert.equal(inRoute.response, beforeExpress.response);
});
