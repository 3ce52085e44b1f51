import assert from "node:assert/strict";
import { test } from "node:test";

import { fieldErrors } from "../src/schemas/fields.js";
import { timeOffIn } from "../src/schemas/team.js";
import { toIso } from "../src/time.js";

const FORM = {
  staffId: null,
  wholeDays: false,
  firstDate: "2027-06-15",
  lastDate: "2027-06-15",
  start: "09:00",
  end: "14:00",
};

const parse = (changes) => timeOffIn("Europe/Madrid").safeParse({ ...FORM, ...changes });
const instantsOf = (changes) => {
  const { start, end } = parse(changes).data;
  return [start, end].map(toIso);
};

test("whole days run from midnight to midnight on the business's clocks, across a clock change", () => {
  const days = { wholeDays: true, firstDate: "2027-03-27", lastDate: "2027-03-28" };
  assert.deepEqual(instantsOf(days), ["2027-03-26T23:00:00.000Z", "2027-03-28T22:00:00.000Z"]);
});

test("part of a day can last until midnight", () => {
  assert.deepEqual(instantsOf({ start: "18:00", end: "00:00" }), [
    "2027-06-15T16:00:00.000Z",
    "2027-06-15T22:00:00.000Z",
  ]);
});

test("part of a day cannot end before it starts", () => {
  assert.deepEqual(fieldErrors(parse({ end: "08:00" }).error), { end: "ends_before_start" });
});
