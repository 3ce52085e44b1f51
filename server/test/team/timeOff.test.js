import assert from "node:assert/strict";
import { test } from "node:test";

import { openSalon } from "@citrine/dev/kit/salon.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

test("part of a day off takes its slots, and removing it gives them back", async () => {
  const { owner, path, team, at, freeTimes } = await openSalon(server);
  const { id } = await owner.post(`${path}/time-off`, { staffId: team[0].id, start: at("10:00"), end: at("11:00") });
  assert.deepEqual(await freeTimes(), ["09:00", "11:00"]);

  await owner.delete(`/time-off/${id}`);
  assert.equal((await freeTimes()).length, 9);
});

test("a closure holds for everyone, for those hired later, and when a member's own time off is replaced", async () => {
  const salon = await openSalon(server);
  await takeDayOff(salon, null);
  await salon.owner.post(`${salon.path}/staff`, { ...salon.team[0], name: "Noa" });
  await salon.owner.patch(`/staff/${salon.team[0].id}`, { timeOff: [] });
  assert.deepEqual(await salon.freeTimes(), []);
});

test("the list holds what has not ended, soonest first: everyone's, or a member's and the closures", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const [lucia, marco] = salon.team;
  await takeDayOff(salon, null, "2027-06-17");
  await takeDayOff(salon, lucia, "2027-06-16");
  await takeDayOff(salon, marco, "2027-06-15");
  await takeDayOff(salon, marco, "2027-06-14");
  await server.clock.set(salon.at("12:00"));

  const whose = async (query) =>
    (await salon.owner.get(`${salon.path}/time-off?${query}`)).items.map(({ staffId }) => staffId);
  assert.deepEqual(await whose(""), [marco.id, lucia.id, null]);
  assert.deepEqual(await whose(`staffId=${marco.id}`), [marco.id, null]);
});

test("time off that is backwards, over, or for another team's member is refused by field", async () => {
  const [{ owner, path, at }, rival] = await Promise.all([openSalon(server), openSalon(server)]);
  const faultsOf = async (period) =>
    (await owner.attempt.post(`${path}/time-off`, { start: at("09:00"), end: at("10:00"), ...period })).body.error
      .fields;

  assert.deepEqual(await faultsOf({ end: at("08:00") }), { end: "ends_before_start" });
  assert.deepEqual(await faultsOf({ start: at("09:00", "2027-06-01"), end: at("10:00", "2027-06-01") }), {
    end: "already_over",
  });
  assert.deepEqual(await faultsOf({ staffId: rival.team[0].id }), { staffId: "invalid" });
});

test("a member has at most 200 coming periods", async () => {
  const { owner, path, team, at } = await openSalon(server);
  const period = { start: at("09:00"), end: at("10:00") };
  await owner.patch(`/staff/${team[0].id}`, { timeOff: Array(200).fill(period) });
  assert.equal(
    (await owner.attempt.post(`${path}/time-off`, { ...period, staffId: team[0].id })).code,
    "too_much_time_off",
  );
  assert.equal((await owner.attempt.post(`${path}/time-off`, period)).status, 201);
});
