import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const client = await signUp(server);

const openingOf = (salon) => client.get(`${salon.path}/opening`);
const on = (weekday, start, end) => ({ weekday, start, end });

test("opening hours join those of the whole team, nights included", async () => {
  const weeklyHours = [on(2, "16:00", "20:00"), on(2, "09:00", "12:00"), on(6, "18:00", "23:00")];
  const salon = await openSalon(server, { team: ["Lucía", "Marco"], weeklyHours });
  await salon.owner.patch(`/staff/${salon.team[1].id}`, {
    weeklyHours: [on(2, "12:00", "14:00"), on(6, "22:00", "02:00")],
  });

  assert.deepEqual((await openingOf(salon)).weeklyHours, [
    on(2, "09:00", "14:00"),
    on(2, "16:00", "20:00"),
    on(6, "18:00", "02:00"),
  ]);
});

test("an open business says when it closes, and a closed one when it opens, after any time off", async () => {
  const salon = await openSalon(server);
  const periodAt = async (time) => {
    server.clock.set(salon.at(time));
    const { opensAt, closesAt } = await openingOf(salon);
    return [opensAt, closesAt];
  };
  assert.deepEqual(await periodAt("11:00"), [salon.at("09:00"), salon.at("12:00")]);
  assert.deepEqual(await periodAt("12:00"), [salon.at("09:00", "2027-06-16"), salon.at("12:00", "2027-06-16")]);

  const timeOff = [{ start: salon.at("13:00"), end: salon.at("10:00", "2027-07-01") }];
  await salon.owner.patch(`/staff/${salon.team[0].id}`, { timeOff });
  assert.deepEqual(await periodAt("12:00"), [salon.at("10:00", "2027-07-01"), salon.at("12:00", "2027-07-01")]);
});

test("a service can be booked only if someone with hours offers it", async () => {
  const salon = await openSalon(server);
  await salon.owner.post(`${salon.path}/services`, { name: "Colour", durationMin: 90, price: "58", staffIds: [] });
  assert.deepEqual((await openingOf(salon)).bookableServiceIds, [salon.service.id]);

  await salon.owner.patch(`/staff/${salon.team[0].id}`, { weeklyHours: [] });
  assert.deepEqual(await openingOf(salon), { weeklyHours: [], opensAt: null, closesAt: null, bookableServiceIds: [] });
});

test("a suspended business has no opening hours to read", async () => {
  const salon = await openSalon(server);
  await server.db.query("UPDATE businesses SET suspended_at = now() WHERE id = $1", [salon.business.id]);
  assert.equal((await client.attempt.get(`${salon.path}/opening`)).status, 404);
});
