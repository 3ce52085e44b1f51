import assert from "node:assert/strict";
import { test } from "node:test";

import { callerFor } from "@citrine/dev/kit/caller.js";
import { signIn } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";

import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { newAddress } from "../support/signInSteps.js";

const server = await serverForTests({ settings: { RATE_LIMIT_PER_MINUTE: 5 } });

const newUser = () => signIn(server, newAddress());

test("a user's devices share one limit, and the refusal names it and the wait", async () => {
  const phone = await newUser();
  const tablet = await signIn(server, phone.identifier);
  assert.deepEqual(await outcomesOf(6, () => phone.attempt.get("/me")), { 200: 5, "429 too_often": 1 });

  const { body, headers } = await tablet.attempt.get("/me");
  const wait = Number(headers.get("retry-after"));
  assert.equal(body.error.message, "The limit is 5 requests a minute.");
  assert.ok(wait >= 1 && wait <= 60);
  assert.equal(outcome(await (await newUser()).attempt.get("/me")), "200");
});

test("guests are counted by the address that the proxy saw, whatever they claim before it", async () => {
  const askFrom = (chain) => callerFor(server).attempt.get("/auth/methods", undefined, { "x-forwarded-for": chain });
  assert.deepEqual(await outcomesOf(6, (index) => askFrom(`198.51.100.${index}, 203.0.113.7`)), {
    200: 5,
    "429 too_often": 1,
  });
  assert.equal(outcome(await askFrom("203.0.113.8")), "200");
});

test("pictures and the health check are not counted", async () => {
  const person = await newUser();
  for (const path of [await uploadPicture(person), "/health"]) {
    assert.deepEqual(await outcomesOf(10, () => person.attempt.get(path)), { 200: 10 });
  }
});

test("a page holds at most 100 items", async () => {
  const person = await newUser();
  assert.equal(outcome(await person.attempt.get("/notifications?limit=100")), "200");
  assert.deepEqual((await person.attempt.get("/notifications?limit=101")).body.error.fields, { limit: "too_big:100" });
});
