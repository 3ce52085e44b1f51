import assert from "node:assert/strict";
import { test } from "node:test";

import { calendarsOf, openStarts, standingFor } from "../src/agenda.js";
import { spanOfDates, toIso, toMs } from "../src/time.js";

const at = (time) => `2027-06-15T${time}:00Z`;
const visit = (id, start, blockedUntil, status = "confirmed") => ({
  id,
  staffId: "lucia",
  status,
  start: at(start),
  blockedUntil: at(blockedUntil),
});

const AGENDA = {
  team: [
    {
      id: "lucia",
      weeklyHours: [{ weekday: 2, start: "09:00", end: "13:00" }],
      timeOff: [{ start: at("12:00"), end: at("13:00") }],
    },
  ],
  carriedOver: [],
  items: [visit("dropped", "09:00", "10:00", "cancelled"), visit("colour", "10:00", "11:10")],
};
const HALF_HOUR = { durationMin: 30, bufferMin: 5 };

const standingAt = (time, movingId) =>
  standingFor(calendarsOf(AGENDA, movingId)[0], "UTC", { ...HALF_HOUR, start: toMs(at(time)) });

test("a member is busy where either visit's clean-up overlaps, and off outside their hours", () => {
  const times = ["08:55", "09:00", "09:30", "11:05", "11:10", "11:35"];
  assert.deepEqual(
    times.map((time) => standingAt(time)),
    ["off", "free", "busy", "busy", "free", "off"],
  );
});

test("an appointment that is being moved is not in its own way", () => {
  assert.equal(standingAt("10:15", "colour"), "free");
});

test("open starts begin where a gap opens, and follow the quarter hours while the visit fits", () => {
  const starts = openStarts(calendarsOf(AGENDA)[0], "UTC", spanOfDates("UTC", "2027-06-15"), HALF_HOUR);
  assert.deepEqual(
    starts.map((start) => toIso(start).slice(11, 16)),
    ["09:00", "09:15", "11:10", "11:15", "11:30"],
  );
});
