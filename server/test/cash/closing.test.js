import assert from "node:assert/strict";
import { test } from "node:test";

import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const newBook = async () => cashBookOf(server, await openSalon(server));
const times = (count, act) => Array.from({ length: count }, () => act());
const accepted = (replies) => replies.filter(({ status }) => status < 300).length;

test("a closed day refuses entries, voids and a second closing; the next day is open", async () => {
  const book = await newBook();
  const entry = await book.add();
  assert.equal((await book.close()).closed, true);

  for (const { status, code } of [
    await book.attempt.add(),
    await book.attempt.void(entry),
    await book.attempt.close(),
  ]) {
    assert.deepEqual([status, code], [409, "day_closed"]);
  }
  await server.clock.set("2027-06-10T22:00:00.000Z");
  assert.equal((await book.add()).dayKey, "2027-06-11");
  assert.equal((await book.attempt.add({ forDay: "2027-06-10" })).code, "day_closed");
});

test("closing compares the counted cash with the float and the day's cash", async () => {
  const book = await newBook();
  await book.add({ amount: "60" });
  await book.add({ amount: "40", method: "card" });
  await book.add({ amount: "12,30", type: "expense" });

  const counts = [
    [{ openingFloat: "100", countedCash: "145,20" }, "147.70", "-2.50"],
    [{ countedCash: "50" }, "47.70", "2.30"],
    [{ countedCash: 0 }, "47.70", "-47.70"],
    [{ openingFloat: "", countedCash: "" }, "47.70", null],
  ];
  for (const [drawer, ...expected] of counts) {
    const { expectedCash, difference } = (await book.close(drawer)).closings.at(-1);
    assert.deepEqual([expectedCash, difference], expected);
    await book.reopen();
  }
});

test("each closing and reopening is kept, with the totals of its moment", async () => {
  const book = await newBook();
  const evening = "2027-06-10T18:00:00.000Z";
  await book.add();
  await book.close();
  await server.clock.set(evening);
  assert.equal((await book.reopen()).closed, false);
  await book.add({ amount: "10" });

  const { closings } = await book.close();
  assert.deepEqual(
    closings.map(({ totals, closedAt, reopenedAt }) => [totals.net, closedAt, reopenedAt]),
    [
      ["25.00", START_OF_TESTS, evening],
      ["35.00", evening, null],
    ],
  );
});

test("an open day can't be reopened, nor tomorrow closed", async () => {
  const book = await newBook();
  assert.equal((await book.attempt.reopen()).code, "day_open");
  assert.equal((await book.attempt.close({}, "2027-06-11")).code, "day_not_started");
});

test("simultaneous closings, reopenings and voids count once", async () => {
  const book = await newBook();
  const entry = await book.add();
  for (const act of [book.attempt.close, book.attempt.reopen, () => book.attempt.void(entry)]) {
    assert.equal(accepted(await Promise.all(times(5, act))), 1);
  }
  assert.equal((await book.read()).closings.length, 1);
});

test("an entry or void that races the close is in the closing's totals, or refused", async () => {
  for (let round = 0; round < 5; round += 1) {
    const book = await newBook();
    const earlier = await Promise.all(times(8, () => book.add({ amount: "100" })));
    const race = (entry) => Promise.all([book.attempt.add({ amount: "1" }), book.attempt.void(entry)]);

    const before = earlier.slice(0, round + 1).map(race);
    const closing = book.close();
    const replies = await Promise.all([...before, ...earlier.slice(round + 1).map(race)]);

    assert.ok(replies.flat().every(({ status, code }) => status < 300 || code === "day_closed"));
    const income =
      800 + accepted(replies.map(([added]) => added)) - 100 * accepted(replies.map(([, voided]) => voided));
    const [{ totals }] = (await closing).closings;
    assert.equal(totals.income, `${income}.00`);
    assert.deepEqual((await book.read()).totals, totals);
  }
});

test("past days come latest first, and today suggests the last float", async () => {
  const salon = await openSalon(server);
  const book = cashBookOf(server, salon);
  for (const day of ["07", "08", "08", "09", "10"]) await book.add({ forDay: `2027-06-${day}` });
  await book.close({ openingFloat: "80", countedCash: "125" }, "2027-06-08");

  const first = await salon.owner.get(`${salon.path}/cash?limit=2`);
  const second = await salon.owner.get(`${salon.path}/cash?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((day) => [
      day.dayKey,
      day.closed,
      day.entryCount,
      day.totals.net,
      day.difference,
    ]),
    [
      ["2027-06-09", false, 1, "25.00", null],
      ["2027-06-08", true, 2, "50.00", "-5.00"],
      ["2027-06-07", false, 1, "25.00", null],
    ],
  );
  assert.equal(second.nextCursor, null);
  assert.equal((await book.read()).lastFloat, "80.00");
});
