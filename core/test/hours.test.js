import assert from "node:assert/strict";
import { test } from "node:test";

import { mergeSpans, subtractSpans, worksThroughout } from "../src/hours.js";
import { fieldErrors, time } from "../src/schemas/fields.js";
import { weeklyHours } from "../src/schemas/team.js";

const hours = (...intervals) => intervals.map(([weekday, start, end]) => ({ weekday, start, end }));
const errorsOf = (...intervals) => fieldErrors(weeklyHours.safeParse(hours(...intervals)).error ?? { issues: [] });

test("a time is read as people type it", () => {
  for (const typed of ["9:30", "09.30", "9h30", "9 H 30", "0930", "930", " 9,30 "]) {
    assert.equal(time.parse(typed), "09:30", typed);
  }
  assert.deepEqual(
    ["9", "18h", "24:00"].map((typed) => time.parse(typed)),
    ["09:00", "18:00", "24:00"],
  );
  for (const typed of ["", "25:00", "24:30", "9:60", "9:3", "noon"]) {
    assert.equal(time.safeParse(typed).error?.issues[0].message, "invalid_time", typed);
  }
});

test("intervals may touch and cross midnight, and are saved in order", () => {
  assert.deepEqual(
    weeklyHours.parse(hours([3, "2", "6"], [2, "22", "2"], [2, "9", "22"])),
    hours([2, "09:00", "22:00"], [2, "22:00", "02:00"], [3, "02:00", "06:00"]),
  );
});

test("overlapping intervals are refused, across midnight and the week's end too", () => {
  const overlap = { "1.start": "hours_overlap" };
  assert.deepEqual(errorsOf([1, "09:00", "14:00"], [1, "13:55", "18:00"]), overlap);
  assert.deepEqual(errorsOf([1, "22:00", "02:00"], [2, "01:00", "05:00"]), overlap);
  assert.deepEqual(errorsOf([0, "01:00", "05:00"], [6, "22:00", "02:00"]), overlap);
});

test("an empty interval is refused, and a whole day runs to 24:00", () => {
  assert.deepEqual(errorsOf([1, "09:00", "9"]), { "0.end": "ends_before_start" });
  assert.deepEqual(errorsOf([1, "24:00", "02:00"]), { "0.start": "invalid_time" });
  assert.deepEqual(errorsOf([1, "00:00", "24:00"], [2, "00:00", "24:00"]), {});
});

test("spans are merged where they touch, and split by gaps", () => {
  assert.equal(
    mergeSpans([
      [5, 6],
      [1, 3],
      [3, 4],
      [2, 3],
    ]).join(" "),
    "1,4 5,6",
  );
  assert.equal(
    subtractSpans(
      [[0, 10]],
      [
        [2, 3],
        [8, 12],
      ],
    ).join(" "),
    "0,2 3,8",
  );
});

test("a member works through shifts that touch, but not past them or in time off", () => {
  const at = (clock) => Date.parse(`2027-06-16T${clock}+02:00`);
  const member = {
    weeklyHours: hours([2, "22:00", "02:00"], [3, "02:00", "06:00"]),
    timeOff: [[at("04:00"), at("04:30")]],
  };
  const works = (start, end) => worksThroughout(member, "Europe/Madrid", [at(start), at(end)]);
  assert.deepEqual([works("01:00", "04:00"), works("03:30", "04:05"), works("05:30", "06:05")], [true, false, false]);
});
