import assert from "node:assert/strict";
import { test } from "node:test";

import { getComparisonCutoff, getPeriod, getPreviousPeriod } from "../src/periods.js";

const getCutoff = (unit, date, now) =>
  getComparisonCutoff({
    current: getPeriod(unit, date),
    previous: getPreviousPeriod(unit, date),
    timezone: "Europe/Madrid",
    now,
  });

test("a week runs from Monday to Sunday across the new year", () => {
  assert.deepEqual(getPeriod("week", "2027-01-03"), { from: "2026-12-28", to: "2027-01-03" });
});

test("the month before 31 March of a leap year ends on 29 February", () => {
  assert.deepEqual(getPreviousPeriod("month", "2028-03-31"), { from: "2028-02-01", to: "2028-02-29" });
});

test("the cutoff keeps the local time across a clock change", () => {
  assert.equal(getCutoff("week", "2027-03-30", "2027-03-30T10:00:00+02:00"), Date.parse("2027-03-23T10:00:00+01:00"));
});

test("a finished period has no cutoff, even after a longer one", () => {
  assert.equal(getCutoff("month", "2027-02-10", "2027-03-01T10:00:00+01:00"), null);
});

test("30 March is compared with all of February", () => {
  assert.equal(getCutoff("month", "2027-03-30", "2027-03-30T10:00:00+02:00"), null);
});
