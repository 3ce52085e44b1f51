import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";

import { signUp } from "@citrine/dev/kit/people.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const person = await signUp(server);

const sendRaw = async (body, headers) => {
  const response = await fetch(`${server.url}/me`, {
    method: "PATCH",
    headers: { authorization: `Bearer ${person.token}`, "content-type": "application/json", ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
};

test("a body that is not a JSON object gets 400", async () => {
  for (const body of ['{"displayName": ', "null", '"Ana"', "displayName=Ana"]) {
    assert.equal(outcome(await sendRaw(body)), "400 unreadable_request", body);
  }
  assert.equal(outcome(await sendRaw("{}", { "content-encoding": "gzip" })), "400 unreadable_request");
  assert.deepEqual((await sendRaw("[]")).fields, { body: "invalid" });
});

test("a body of another type or character set gets 415", async () => {
  for (const type of ["text/plain", "application/x-www-form-urlencoded", "application/json; charset=latin1"]) {
    assert.equal(outcome(await sendRaw("{}", { "content-type": type })), "415 wrong_type", type);
  }
});

test("JSON stops at 100 KB, also when it comes compressed, and the refusal names the limit", async () => {
  const ofSize = (bytes) => "{}".padEnd(bytes);
  assert.equal(outcome(await sendRaw(ofSize(100 * 1024))), "200");

  const refusal = await sendRaw(ofSize(100 * 1024 + 1));
  assert.equal(outcome(refusal), "413 too_large");
  assert.match(refusal.message, /100 KB/);
  assert.equal(outcome(await sendRaw(gzipSync(ofSize(200_000)), { "content-encoding": "gzip" })), "413 too_large");
});

test("every faulty field is named by its path, and nothing is saved", async () => {
  const change = { locale: "fr", displayName: "a".repeat(61), homePoint: { lat: 91 } };
  assert.deepEqual((await person.attempt.patch("/me", change)).body.error.fields, {
    displayName: "too_long:60",
    "homePoint.lat": "too_big:90",
    "homePoint.lng": "required",
  });
  assert.equal((await person.get("/me")).locale, "en");
});

test("fields that a route doesn't take are ignored", async () => {
  const other = await signUp(server);
  const { id, email } = await person.patch("/me", { id: other.id, email: "eva@example.com" });
  assert.deepEqual({ id, email }, { id: person.id, email: person.identifier });
});

test("an unknown path, method or id gets 404, and a path that can't be decoded 400", async () => {
  assert.equal(outcome(await person.attempt.get("/nothing")), "404 not_found");
  assert.equal(outcome(await person.attempt.put("/me", {})), "404 not_found");
  assert.equal(outcome(await person.attempt.get("/businesses/12")), "404 not_found");
  assert.equal(outcome(await person.attempt.get("/businesses/%E0%A4%A")), "400 unreadable_request");
});

test("a reply tells the server's time and stays out of caches", async () => {
  const { headers } = await person.attempt.get("/me");
  assert.equal(headers.get("server-time"), START_OF_TESTS);
  assert.equal(headers.get("cache-control"), "no-store");
});

test("a field nested 50,000 levels deep gets a 400 that names it", async () => {
  const { fields } = await sendRaw(`{"homePoint": ${"[".repeat(50_000)}${"]".repeat(50_000)}}`);

  assert.deepEqual(Object.keys(fields), ["homePoint"]);
});
