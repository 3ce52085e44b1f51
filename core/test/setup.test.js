import assert from "node:assert/strict";
import { test } from "node:test";

import { missingSetup } from "../src/setup.js";

const lucia = { id: "lucia", weeklyHours: [{ weekday: 2, start: "09:00", end: "12:00" }] };
const marco = { id: "marco", weeklyHours: [] };
const missingWith = (service) => missingSetup({ services: [{ active: true, ...service }], team: [lucia, marco] });

test("a new business lacks a service and hours", () => {
  assert.deepEqual(missingSetup({ services: [], team: [marco] }), ["service", "hours"]);
});

test("a business can be booked once the same person has a service and hours", () => {
  assert.deepEqual(missingWith({ staffIds: [] }), ["offer"]);
  assert.deepEqual(missingWith({ staffIds: ["marco"] }), ["hours"]);
  assert.deepEqual(missingWith({ staffIds: ["marco", "lucia"] }), []);
});

test("an archived service does not count", () => {
  assert.deepEqual(missingWith({ staffIds: ["lucia"], active: false }), ["service"]);
});
