import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, later } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const KEY = { "Idempotency-Key": "first-try" };
const COLOUR = { name: "Colour", durationMin: 90, price: "58.00" };

const book = (salon, client, time, key = KEY) => client.attempt.post("/appointments", salon.request(time), key);
const addColour = ({ owner, path }, key) => owner.attempt.post(`${path}/services`, COLOUR, key);
const countColours = async ({ owner, path }) =>
  (await owner.get(`${path}/services`)).items.filter(({ name }) => name === COLOUR.name).length;
const salonAndClient = () => Promise.all([openSalon(server), signUp(server)]);

test("a retry gets the first reply, and makes no second booking or notice", async () => {
  const [salon, client] = await salonAndClient();
  const first = await book(salon, client, "10:00");
  const retry = await book(salon, client, "10:00");

  assert.deepEqual([retry.status, retry.body], [201, first.body]);
  assert.equal((await client.get("/appointments?when=upcoming")).items.length, 1);
  assert.equal((await salon.owner.get("/notifications")).items.length, 1);
});

test("ten tries at once with one key all succeed, and create one record", async () => {
  const salon = await openSalon(server);
  assert.deepEqual(await outcomesOf(10, () => addColour(salon, KEY)), { 201: 10 });
  assert.equal(await countColours(salon), 1);
});

test("without a key, each request creates", async () => {
  const salon = await openSalon(server);
  await outcomesOf(2, () => addColour(salon));
  assert.equal(await countColours(salon), 2);
});

test("the same key with another body is refused, and saves nothing", async () => {
  const [salon, client] = await salonAndClient();
  await book(salon, client, "09:00");

  assert.equal(outcome(await book(salon, client, "11:00")), "409 key_reused");
  assert.ok((await salon.freeTimes()).includes("11:00"));
});

test("a key belongs to one user and one route", async () => {
  const [salon, client] = await salonAndClient();
  await book(salon, client, "09:00");

  assert.equal(outcome(await book(salon, salon.owner, "09:00")), "409 slot_taken");
  assert.equal(outcome(await book(salon, salon.owner, "11:00")), "201");
  assert.equal((await addColour(salon, KEY)).body.name, COLOUR.name);
});

test("a refusal is not kept, so its key can be used again", async () => {
  const [salon, client] = await salonAndClient();
  assert.equal(outcome(await book(salon, client, "15:00")), "409 slot_unavailable");
  assert.equal(outcome(await book(salon, client, "10:00")), "201");
});

test("a key is kept for 30 days", async () => {
  const salon = await openSalon(server);
  const coloursOnRetryAfter = async (days) => {
    await server.setClock(later(server.clock.now(), days * DAY));
    await addColour(salon, KEY);
    return countColours(salon);
  };
  await addColour(salon, KEY);
  assert.equal(await coloursOnRetryAfter(30), 1);
  assert.equal(await coloursOnRetryAfter(1), 2);
});

test("a key of over 200 characters gets a 400 that names the header", async () => {
  const { body } = await addColour(await openSalon(server), { "Idempotency-Key": "k".repeat(201) });
  assert.deepEqual(body.error.fields, { "Idempotency-Key": "too_long:200" });
});
