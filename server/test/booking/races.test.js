import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const clients = [];
for (let count = 0; count < 200; count += 1) clients.push(await signUp(server));

const bookAtOnce = (salon, times) =>
  Promise.all(times.map((time, index) => clients[index].attempt.post("/appointments", salon.request(time))));

const outcomes = (replies) => ({
  booked: replies.filter(({ status }) => status === 201).length,
  taken: replies.filter(({ status, code }) => status === 409 && code === "slot_taken").length,
});

const agendaOf = async (salon) => (await salon.owner.get(`${salon.path}/agenda?date=${TUESDAY}`)).items;

test("ten clients who want overlapping times at once get one booking", async () => {
  const salon = await openSalon(server);
  const replies = await bookAtOnce(salon, [...Array(5).fill("10:00"), ...Array(5).fill("10:30")]);
  assert.deepEqual(outcomes(replies), { booked: 1, taken: 9 });
});

test("three clients who want anyone share the two who are free", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  assert.deepEqual(outcomes(await bookAtOnce(salon, Array(3).fill("10:00"))), { booked: 2, taken: 1 });
  assert.deepEqual(
    (await agendaOf(salon)).map(({ staffName }) => staffName),
    ["Lucía", "Marco"],
  );
});

test("200 requests for one slot give one booking", async () => {
  const salon = await openSalon(server);
  assert.deepEqual(outcomes(await bookAtOnce(salon, Array(200).fill("10:00"))), { booked: 1, taken: 199 });
  assert.equal((await agendaOf(salon)).length, 1);
});
