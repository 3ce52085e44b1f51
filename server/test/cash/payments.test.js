import assert from "node:assert/strict";
import { test } from "node:test";

import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

/** Elena's €25 visit, completed and not yet paid. */
const unpaidVisit = async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const book = cashBookOf(server, salon);
  const visit = await salon.book(client, "09:00");
  await salon.owner.post(`/appointments/${visit.id}/status`, { status: "completed" });
  return {
    salon,
    client,
    book,
    visit,
    pay: (entry, headers) => book.attempt.add({ appointmentId: visit.id, ...entry }, headers),
    isAwaiting: async () => (await book.awaiting()).some(({ id }) => id === visit.id),
    spent: async () => (await salon.owner.get(`/clients/${visit.clientRecordId}`)).totalSpent,
  };
};

test("a completed visit awaits payment until it has income, and again if that is voided", async () => {
  const { book, pay, isAwaiting } = await unpaidVisit();
  assert.deepEqual((await book.read()).awaitingPayment, { count: 1, amount: "25.00" });
  await pay({ type: "expense", amount: "3" });
  assert.equal(await isAwaiting(), true);

  const { body: payment } = await pay({ amount: "20" });
  assert.deepEqual((await book.read()).awaitingPayment, { count: 0, amount: "0.00" });
  await book.void(payment);
  assert.equal(await isAwaiting(), true);
});

test("visits that are to come, missed, free or paid ahead await nothing", async () => {
  const salon = await openSalon(server);
  const book = cashBookOf(server, salon);
  const [coming, missed, paidAhead] = await Promise.all(
    ["09:00", "10:00", "11:00"].map((time) => salon.bookManually(time)),
  );
  await book.add({ appointmentId: paidAhead.id });
  await salon.owner.post(`/appointments/${paidAhead.id}/status`, { status: "completed" });
  await salon.owner.post(`/appointments/${missed.id}/status`, { status: "no_show" });
  await salon.owner.patch(`/services/${salon.service.id}`, { price: "0" });
  await book.completeVisit("12:00");

  assert.deepEqual(await book.awaiting(), []);
  assert.equal((await book.attempt.waive(coming)).code, "bad_transition");
});

test("a late payer's money goes on the day when it is paid", async () => {
  const { book, pay, isAwaiting } = await unpaidVisit();
  await book.close();
  assert.equal((await pay()).code, "day_closed");
  await server.clock.set("2027-06-18T08:00:00.000Z");
  assert.equal(await isAwaiting(), true);
  assert.equal((await pay()).body.dayKey, "2027-06-18");
});

test("no charge counts as zero, until the visit is paid after all", async () => {
  const { book, visit, pay, isAwaiting, spent } = await unpaidVisit();
  assert.equal((await book.waive(visit)).noCharge, true);
  assert.deepEqual([await isAwaiting(), await spent()], [false, "0.00"]);

  const { body: payment } = await pay({ amount: "15" });
  assert.equal(await spent(), "15.00");
  assert.equal((await book.attempt.waive(visit)).code, "already_paid");
  await book.void(payment);
  assert.equal(await isAwaiting(), true);
});

test("phones that take the same payment at once record it once", async () => {
  const { book, pay } = await unpaidVisit();
  const replies = await Promise.all(["cash", "card", "transfer"].map((method) => pay({ method, paidBefore: "0" })));
  assert.deepEqual(replies.map(({ code }) => code).filter(Boolean), ["payment_changed", "payment_changed"]);
  assert.equal((await book.read()).totals.income, "25.00");
});

test("a payment can be split between methods", async () => {
  const { salon, visit, pay, spent } = await unpaidVisit();
  await pay({ amount: "10", paidBefore: "0" });
  await pay({ amount: "17,50", method: "card", paidBefore: "10" });
  assert.equal((await salon.owner.get(`/appointments/${visit.id}`)).paid, "27.50");
  assert.equal(await spent(), "27.50");
});

test("a retried payment gets its own entry back", async () => {
  const { pay } = await unpaidVisit();
  const send = () => pay({ paidBefore: "0" }, { "Idempotency-Key": "visit" });
  const [first, again] = [await send(), await send()];
  assert.deepEqual([again.status, again.body], [201, first.body]);
});

test("an entry shows its client's present name, and the client sees nothing of the cash book", async () => {
  const { salon, client, book, visit, pay } = await unpaidVisit();
  assert.doesNotMatch(JSON.stringify((await pay()).body), /Elena/);
  await salon.owner.patch(`/clients/${visit.clientRecordId}`, { name: "Helena Ruiz" });

  assert.equal((await book.read()).entries[0].visit.clientName, "Helena Ruiz");
  assert.equal((await client.get(`/appointments/${visit.id}`)).paid, undefined);
});
