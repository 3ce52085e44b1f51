import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { visitOf } from "../src/appointments.js";
import { availability, freeStarts, teamStarts } from "../src/slots.js";
import { referenceStarts, shiftDate } from "./support/referenceSlots.js";

const MINUTE = 60_000;
const RUNS = 600;

// Both clock changes, changes at midnight, one of half an hour, odd offsets and both ends of the world.
const PLACES = [
  ["Europe/Madrid", "2027-03-28"],
  ["Europe/Madrid", "2027-10-31"],
  ["America/New_York", "2027-03-14"],
  ["America/New_York", "2027-11-07"],
  ["America/Santiago", "2027-04-04"],
  ["America/Santiago", "2027-09-05"],
  ["America/Havana", "2027-11-07"],
  ["Australia/Lord_Howe", "2027-10-03"],
  ["Asia/Kathmandu", "2027-06-15"],
  ["Pacific/Kiritimati", "2027-12-31"],
  ["Pacific/Pago_Pago", "2028-02-29"],
];

const minutes = (min, max) => fc.noBias(fc.integer({ min: min / 5, max: max / 5 })).map((fives) => fives * 5);
const timeOf = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);

/** Shifts and rests laid end to end over a week, so that some touch and some cross midnight, but none overlap. */
const weeklyHours = fc
  .tuple(
    minutes(0, 7 * 1440),
    fc.array(fc.tuple(fc.oneof(fc.constant(0), minutes(5, 900)), minutes(30, 720)), { minLength: 8, maxLength: 24 }),
  )
  .map(([origin, turns]) => {
    let end = origin;
    return turns.flatMap(([rest, work]) => {
      const start = end + rest;
      end = start + work;
      if (end > origin + 7 * 1440) return [];
      return { weekday: Math.floor(start / 1440) % 7, start: timeOf(start), end: timeOf(end) };
    });
  });

const situation = fc.constantFrom(...PLACES).chain(([timezone, date]) => {
  const instant = minutes(-2 * 1440, 2 * 1440).map((offset) => Date.parse(date) + offset * MINUTE);
  const spans = (longest, maxLength) =>
    fc
      .array(fc.tuple(instant, minutes(5, longest)), { maxLength })
      .map((all) => all.map(([start, length]) => [start, start + length * MINUTE]).sort(([one], [two]) => one - two));
  const member = fc.record({ weeklyHours, timeOff: spans(900, 3), booked: spans(180, 12) });
  const service = fc.record({ durationMin: minutes(5, 90), bufferMin: minutes(0, 30), price: fc.constant("10.00") });

  return fc.record({
    timezone: fc.constant(timezone),
    date: fc.constant(date),
    from: fc.constantFrom(shiftDate(date, -1), date),
    to: fc.constantFrom(date, shiftDate(date, 1)),
    now: fc.tuple(instant, fc.constantFrom(0, 10, 60)).map(([near, daysAgo]) => near - daysAgo * 1440 * MINUTE),
    team: fc.array(member, { minLength: 1, maxLength: 3 }),
    services: fc.array(service, { minLength: 1, maxLength: 3 }),
  });
});

test("the slot engine agrees with a minute-by-minute reference", () => {
  let runsWithSlots = 0;
  const agrees = ({ team, services, date, ...when }) => {
    const durationMin = services.reduce((total, service) => total + service.durationMin, 0);
    const bufferMin = Math.max(...services.map((service) => service.bufferMin));
    const byMember = team.map((member) => referenceStarts(member, { ...when, durationMin, bufferMin }, date));
    const forAnyone = [...new Set(byMember.flat())].sort((one, other) => one - other);
    if (forAnyone.length > 0) runsWithSlots += 1;

    const search = { ...when, ...visitOf(services) };
    assert.deepEqual(
      team.map((member) => freeStarts(member, search)),
      byMember,
    );
    assert.deepEqual(teamStarts(team, search), forAnyone);

    const startDates = forAnyone.map(new Intl.DateTimeFormat("sv-SE", { timeZone: when.timezone }).format);
    for (const day of availability(team, search)) {
      assert.equal(day.slotCount, startDates.filter((startDate) => startDate === day.date).length);
      assert.ok(day.open || day.slotCount === 0);
    }
  };

  fc.assert(fc.property(situation, agrees), { seed: 20270615, numRuns: RUNS });
  assert.ok(runsWithSlots > RUNS / 2, `only ${runsWithSlots} runs had any slot`);
});

test("`before` excludes the start that equals it and all later ones", () => {
  const date = "2027-06-15";
  const parseTime = (time) => Date.parse(`${date}T${time}Z`);
  const member = { weeklyHours: [{ weekday: 2, start: "09:00", end: "12:00" }], timeOff: [], booked: [] };
  const search = { timezone: "UTC", from: date, to: date, durationMin: 60, bufferMin: 0, now: parseTime("08:00") };

  assert.deepEqual(freeStarts(member, search, parseTime("09:30")), [parseTime("09:00"), parseTime("09:15")]);
});
