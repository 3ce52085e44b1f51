import assert from "node:assert/strict";
import { test } from "node:test";

import { formatsFor } from "@citrine/core/format";
import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const newBook = async (options) => cashBookOf(server, await openSalon(server, options));

test("income of 25,50 and 19,99 less an expense of 0,10 is 45,39 € in French", async () => {
  const book = await newBook();
  await book.add({ amount: "25,50" });
  await book.add({ amount: "19,99", method: "card" });
  await book.add({ amount: "0,10", type: "expense" });

  const { totals, currency, entries } = await book.read();
  assert.deepEqual(totals, {
    income: "45.49",
    expense: "0.10",
    net: "45.39",
    byMethod: { cash: "25.40", card: "19.99", transfer: "0.00", other: "0.00" },
  });
  assert.equal(formatsFor("fr").money(totals.net, currency), "45,39\u00a0€");
  assert.deepEqual(
    entries.map(({ amount }) => amount),
    ["0.10", "19.99", "25.50"],
  );
});

test("an entry belongs to the date on the business's clocks", async () => {
  const book = await newBook();
  await server.clock.set("2027-06-15T22:30:00.000Z");
  const { dayKey, createdAt } = await book.add();
  assert.deepEqual([dayKey, createdAt], ["2027-06-16", "2027-06-15T22:30:00.000Z"]);
  assert.deepEqual((await book.read("2027-06-15")).entries, []);
});

test("a forgotten entry can go on an earlier day, but none on a later one", async () => {
  const book = await newBook();
  assert.equal((await book.add({ forDay: "2027-06-09" })).dayKey, "2027-06-09");
  assert.equal((await book.attempt.add({ forDay: "2027-06-11" })).code, "day_not_started");
});

test("a retry gets the first entry back, even once the day has closed", async () => {
  const book = await newBook();
  const send = () => book.add({}, { "Idempotency-Key": "first" });
  const [first, ...others] = await Promise.all([send(), send(), send()]);
  await book.close();
  assert.deepEqual([...others, await send()], [first, first, first]);
  assert.equal((await book.read()).entries.length, 1);
});

test("a faulty entry is refused with the field and the cause", async () => {
  const book = await newBook();
  const faults = [
    ["amount", "0,00", "zero_amount"],
    ["amount", -5, "invalid_amount"],
    ["amount", "", "required"],
    ["amount", "1,250", "ambiguous_amount"],
    ["amount", "100000000", "too_big:99999999"],
    ["method", "cheque", "invalid"],
    ["type", undefined, "required"],
    ["description", "x".repeat(301), "too_long:300"],
  ];
  for (const [name, value, code] of faults) {
    const { status, body } = await book.attempt.add({ [name]: value });
    assert.deepEqual([status, body.error.fields], [400, { [name]: code }]);
  }
  assert.equal((await book.attempt.read("2027-02-30")).status, 400);
  assert.deepEqual((await book.read()).entries, []);
});

test("a currency without decimals takes whole amounts only", async () => {
  const book = await newBook({ business: { currency: "JPY" } });
  assert.equal((await book.add({ amount: "4 500" })).amount, "4500.00");
  assert.deepEqual((await book.attempt.add({ amount: "45,5" })).body.error.fields, { amount: "whole_amount" });
  assert.deepEqual((await book.attempt.close({ countedCash: "0.5" })).body.error.fields, {
    countedCash: "whole_amount",
  });
});

test("a voided entry stays in the book with its first reason, and leaves the totals", async () => {
  const book = await newBook();
  await book.add();
  const wrong = await book.add({ amount: "250" });
  assert.deepEqual((await book.attempt.void(wrong, " ")).body.error.fields, { reason: "required" });
  await book.void(wrong, "A zero too many");
  assert.equal((await book.attempt.void(wrong, "Again")).code, "already_voided");

  const { totals, entries } = await book.read();
  assert.equal(totals.income, "25.00");
  assert.deepEqual(
    entries.map(({ voidReason }) => voidReason),
    ["A zero too many", null],
  );
});

test("an owner reaches no entry or appointment of another business through their own", async () => {
  const [book, rival] = await Promise.all([newBook(), newBook()]);
  const visit = await book.completeVisit("09:00");
  assert.equal((await rival.attempt.void(await book.add())).status, 404);
  assert.equal((await rival.attempt.add({ appointmentId: visit.id })).status, 404);
  assert.equal((await rival.attempt.waive(visit)).status, 404);
});

test("the first entry fixes the currency", async () => {
  const salon = await openSalon(server);
  await salon.owner.patch(salon.path, { currency: "CHF" });
  await cashBookOf(server, salon).add();
  assert.equal((await salon.owner.attempt.patch(salon.path, { currency: "EUR" })).code, "currency_fixed");
});

test("the owner's other phones hear of each change", async (context) => {
  const salon = await openSalon(server);
  const book = cashBookOf(server, salon);
  const [entry, visit] = await Promise.all([book.add(), book.completeVisit("09:00")]);
  const socket = await listenAs(server, salon.owner);
  context.after(socket.close);

  for (const change of [book.add, () => book.void(entry), () => book.waive(visit), book.close, book.reopen]) {
    await change();
    assert.deepEqual(await socket.next("cash_changed"), { businessId: salon.business.id });
  }
});

test("a null description is saved as empty", async () => {
  const book = await newBook();
  assert.equal((await book.add({ description: null })).description, "");
});
