import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";
import { setStatus } from "./steps.js";

const server = await serverForTests();

const visit = async (salon, client, time = "09:00") =>
  setStatus(salon.owner, await salon.book(client, time), "completed");
const rate = (client, { id }, stars) => client.attempt.post(`/appointments/${id}/rating`, { stars });

const ratingOf = async (salon) => {
  const { ratingCount, ratingAverage } = await salon.owner.get(salon.path);
  return [ratingCount, ratingAverage];
};

test("a visit counts once, at its latest stars, which only its client sees", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const [first, second] = [await visit(salon, client), await visit(salon, client, "10:00")];
  assert.deepEqual(await ratingOf(salon), [0, null]);

  await rate(client, first, 2);
  await rate(client, second, 4);
  assert.deepEqual(await ratingOf(salon), [2, 3]);

  assert.equal((await rate(client, first, 5)).body.stars, 5);
  assert.deepEqual(await ratingOf(salon), [2, 4.5]);
  assert.equal((await client.get(`/appointments/${first.id}`)).stars, 5);
  assert.equal((await salon.owner.get(`/appointments/${first.id}`)).stars, undefined);
});

test("only a completed visit can be rated", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const bookings = [
    await salon.book(client, "09:00"),
    await setStatus(salon.owner, await salon.book(client, "10:00"), "no_show"),
    await setStatus(client, await salon.book(client, "11:00"), "cancelled"),
  ];
  for (const booking of bookings) assert.equal((await rate(client, booking, 1)).code, "bad_transition");
  assert.deepEqual(await ratingOf(salon), [0, null]);
});

test("stars are a whole number from 1 to 5", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const done = await visit(salon, client);
  for (const stars of [0, 6, 4.5, "many", null]) {
    const { status, body } = await rate(client, done, stars);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, ["stars"]]);
  }
});

test("a team cannot rate its own business, even as its clients", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  for (const insider of [salon.owner, marco]) {
    const done = await visit(salon, insider);
    assert.equal((await insider.get(`/appointments/${done.id}`)).mayRate, false);
    assert.equal((await rate(insider, done, 5)).status, 403);
  }
});

test("the totals stay exact when several visits are rated many times at once", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const visits = [await visit(salon, client), await visit(salon, client, "10:00")];

  await Promise.all([1, 2, 3, 4, 5, 4, 3, 2].flatMap((stars) => visits.map((done) => rate(client, done, stars))));

  const [first, second] = (await client.get("/appointments?when=past")).items;
  assert.deepEqual(await ratingOf(salon), [2, (first.stars + second.stars) / 2]);
});
