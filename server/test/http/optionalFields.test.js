import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const salon = await openSalon(server);
const client = await signUp(server);

test("an optional field sent as null in a POST counts as absent", async () => {
  const appointment = await salon.book(client, "10:00", { staffId: null, note: null, extraServiceIds: null });
  assert.equal(appointment.note, "");
});

test("a required field sent as null is still required", async () => {
  const { body } = await client.attempt.post("/appointments", salon.request("11:00", { serviceId: null }));
  assert.deepEqual(body.error.fields, { serviceId: "required" });
});

test("an empty optional query parameter counts as absent", async () => {
  const { items } = await client.get("/businesses?lat=40.4168&lng=-3.7038&category=&freeOn=&cursor=");
  assert.equal(items[0].id, salon.business.id);
});

test("a PATCH refuses null for a field that cannot be cleared", async () => {
  const { body } = await client.attempt.patch("/me", { displayName: null });
  assert.deepEqual(body.error.fields, { displayName: "required" });
});
