import assert from "node:assert/strict";
import { afterEach, test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { transact } from "../../src/db/transact.js";
import { createLog } from "../../src/log.js";
import { serverForTests } from "../support/server.js";
import { move } from "./steps.js";

// A deadlock is retried, so it shows only in the log.
const warnings = [];
const server = await serverForTests({ world: { log: createLog("warn", { write: (line) => warnings.push(line) }) } });
const takeDeadlockCount = () => warnings.splice(0).filter((line) => line.includes("deadlock")).length;
afterEach(() => assert.equal(takeDeadlockCount(), 0));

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

test("200 requests for one slot give one booking and no deadlock", async () => {
  const salon = await openSalon(server);
  assert.deepEqual(outcomes(await bookAtOnce(salon, Array(200).fill("10:00"))), { booked: 1, taken: 199 });
  assert.equal((await agendaOf(salon)).length, 1);
});

test("moves that cross between team members, among new bookings for anyone, fill each chair once", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"] });
  const bookings = await Promise.all(
    salon.team.map(({ id }, index) => salon.book(clients[index], "09:00", { staffId: id })),
  );
  const moves = bookings.map((booking, index) =>
    move(clients[index].attempt, booking, { start: salon.at("11:00"), staffId: salon.team.at(index - 1).id }),
  );

  const replies = (await Promise.all([...moves, bookAtOnce(salon, Array(20).fill("11:00"))])).flat();
  assert.equal(outcomes(replies).taken, 20);
  assert.equal((await agendaOf(salon)).filter(({ start }) => start === salon.at("11:00")).length, 3);
});

test("a real deadlock is retried, and would be counted", async () => {
  const lock = ({ db }, key) => db.query("SELECT pg_advisory_xact_lock($1)", [key]);
  let rival;
  await transact(server.newContext(), async (first) => {
    await lock(first, 1);
    if (!rival) {
      await new Promise((resolve) => {
        rival = transact(server.newContext(), async (second) => {
          resolve(await lock(second, 2));
          await lock(second, 1);
        });
      });
    }
    await lock(first, 2);
  });
  await rival;
  assert.ok(takeDeadlockCount() > 0);
});
