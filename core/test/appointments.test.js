import assert from "node:assert/strict";
import { test } from "node:test";

import { earlyEnd } from "../src/appointments.js";
import { nextReminderAt } from "../src/reminders.js";

test("a visit that ends early keeps its time up to the next five minutes", () => {
  const at = (time) => new Date(`2027-06-15T${time}Z`);
  const endIfOverAt = (time) => earlyEnd({ start: at("10:00"), end: at("11:00") }, at(time));
  assert.deepEqual(["08:00", "10:21", "10:56"].map(endIfOverAt), [at("10:05"), at("10:25"), null]);
});

test("reminders count elapsed hours across a clock change, and skip moments that have passed", () => {
  const booking = { start: "2027-03-28T12:00+02:00", status: "confirmed" };
  assert.deepEqual(nextReminderAt(booking, "2027-03-20T00:00Z"), new Date("2027-03-27T11:00+01:00"));
  assert.deepEqual(nextReminderAt(booking, "2027-03-27T11:01+01:00"), new Date("2027-03-28T10:00+02:00"));
  assert.equal(nextReminderAt(booking, "2027-03-28T10:01+02:00"), null);
  assert.equal(nextReminderAt({ ...booking, status: "pending" }, "2027-03-20T00:00Z"), null);
});
