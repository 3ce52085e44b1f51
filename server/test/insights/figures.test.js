import assert from "node:assert/strict";
import { test } from "node:test";

import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { removeFromTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const openSalonWithCash = async (options) => {
  const salon = await openSalon(server, options);
  return { ...salon, cashBook: cashBookOf(server, salon) };
};

const getInsights = ({ owner, path }, query) => owner.get(`${path}/insights?${new URLSearchParams(query)}`);

/** The week of TUESDAY, read after it has ended. */
const getFinishedWeek = async (salon) => {
  server.clock.set("2027-06-23T08:00:00Z");
  return (await getInsights(salon, { date: TUESDAY })).current;
};

const setStatus = ({ owner }, { id }, status) => owner.post(`/appointments/${id}/status`, { status });
const toPairs = (rows) => rows.map(({ name, amount }) => [name, amount]);

const payForTwoServices = async (salon, { secondPrice, amount }) => {
  const { owner, path, cashBook } = salon;
  const colour = await owner.post(`${path}/services`, { name: "Colour", price: secondPrice, durationMin: 30 });
  await owner.patch(`/staff/${salon.team[0].id}`, { serviceIds: [salon.service.id, colour.id] });
  const visit = await cashBook.completeVisit("09:00", { extraServiceIds: [colour.id] });
  await cashBook.add({ appointmentId: visit.id, amount });
  return Object.fromEntries(toPairs((await getInsights(salon)).current.income.byService));
};

test("a payment for two services is split in proportion to their prices", async () => {
  const byService = await payForTwoServices(await openSalonWithCash(), { secondPrice: "50", amount: "100" });
  assert.deepEqual(byService, { Colour: "66.67", "Cut and finish": "33.33" });
});

test("a payment in a currency without decimals is split into whole units", async () => {
  const salon = await openSalonWithCash({ business: { currency: "JPY" } });
  const byService = await payForTwoServices(salon, { secondPrice: "50", amount: "100" });
  assert.deepEqual(byService, { Colour: "67.00", "Cut and finish": "33.00" });
});

test("a payment for free services is split equally", async () => {
  const salon = await openSalonWithCash({ service: { price: "0" } });
  const byService = await payForTwoServices(salon, { secondPrice: "0", amount: "5" });
  assert.deepEqual(byService, { Colour: "2.50", "Cut and finish": "2.50" });
});

test("income without an appointment is the last row, with no name", async () => {
  const salon = await openSalonWithCash();
  await salon.cashBook.add({ amount: "90" });
  await salon.cashBook.add({ appointmentId: (await salon.cashBook.completeVisit("09:00")).id });

  assert.deepEqual(toPairs((await getInsights(salon)).current.income.byMember), [
    ["Lucía", "25.00"],
    [null, "90.00"],
  ]);
});

test("on Thursday at 10:00, the previous week counts up to Thursday at 10:00", async () => {
  const salon = await openSalonWithCash();
  for (const [date, time, amount] of [
    ["2027-06-02", "18:00", "1"],
    ["2027-06-03", "09:55", "20"],
    ["2027-06-03", "10:05", "300"],
    ["2027-06-04", "09:00", "4000"],
  ]) {
    server.clock.set(salon.at(time, date));
    await salon.cashBook.add({ amount });
  }
  server.clock.set(salon.at("10:00", "2027-06-10"));

  const { previous } = await getInsights(salon);
  assert.deepEqual([previous.cutoff, previous.income.total], [salon.at("10:00", "2027-06-03"), "21.00"]);
});

test("booked time leaves out cancellations and the part outside working hours", async () => {
  const salon = await openSalonWithCash();
  await salon.bookManually("09:00");
  await salon.bookManually("11:30");
  await setStatus(salon, await salon.bookManually("10:00"), "cancelled");

  const { occupancy } = await getFinishedWeek(salon);
  assert.equal(occupancy.bookedMin, 90);
});

test("working time starts on the day of a member's first booking and leaves out time off", async () => {
  const salon = await openSalonWithCash();
  await salon.bookManually("10:00");
  await takeDayOff(salon, salon.team[0], "2027-06-18");

  const { occupancy } = await getFinishedWeek(salon);
  assert.equal(occupancy.workingMin, 5 * 180);
});

test("working time in the current week ends now", async () => {
  const salon = await openSalonWithCash();
  await salon.bookManually("09:30", { date: "2027-06-10" });

  const { occupancy } = (await getInsights(salon)).current;
  assert.deepEqual([occupancy.bookedMin, occupancy.workingMin], [30, 60]);
});

test("a removed member's working time ends at the removal", async () => {
  const salon = await openSalonWithCash({ team: ["Lucía", "Marco"] });
  await salon.cashBook.completeVisit("09:00", { staffId: salon.team[1].id });
  server.clock.set(salon.at("20:00"));
  await removeFromTeam(server, salon, salon.team[1]);

  const { occupancy } = await getFinishedWeek(salon);
  assert.deepEqual(occupancy.byMember, [{ id: salon.team[1].id, name: "Marco", workingMin: 180, bookedMin: 60 }]);
});

test("no-shows are counted with their booked price", async () => {
  const salon = await openSalonWithCash();
  await salon.cashBook.completeVisit("09:00");
  await setStatus(salon, await salon.bookManually("10:00"), "no_show");
  await setStatus(salon, await salon.bookManually("11:00"), "cancelled");

  const { visits } = await getFinishedWeek(salon);
  assert.deepEqual(visits, { completedCount: 1, noShowCount: 1, noShowValue: "25.00" });
});

test("a client counts once, as returning only after a completed visit in an earlier period", async () => {
  const salon = await openSalonWithCash();
  const addClient = async (name) => ({
    clientRecordId: (await salon.owner.post(`${salon.path}/clients`, { name })).id,
  });
  const [regular, newClient] = [await addClient("Elena"), await addClient("Noa")];
  await salon.cashBook.completeVisit("09:00", { ...regular, date: "2027-05-04" });
  await setStatus(salon, await salon.bookManually("10:00", { ...newClient, date: "2027-05-04" }), "no_show");
  await salon.cashBook.completeVisit("09:00", regular);
  await salon.cashBook.completeVisit("10:00", newClient);
  await salon.cashBook.completeVisit("11:00", newClient);

  assert.deepEqual((await getFinishedWeek(salon)).clients, { newCount: 1, returningCount: 1 });
});

test("a walk-in is neither a new nor a returning client", async () => {
  const salon = await openSalonWithCash();
  await salon.cashBook.completeVisit("09:00");

  assert.deepEqual((await getFinishedWeek(salon)).clients, { newCount: 0, returningCount: 0 });
});

test("a post counts the bookings made from it in the period, less cancellations", async () => {
  const salon = await openSalonWithCash();
  const post = await publish(salon, { caption: "Soft layers", serviceId: salon.service.id });
  const client = await signUp(server);
  await salon.book(client, "09:00", { postId: post.id });
  await setStatus(salon, await salon.book(client, "10:00", { postId: post.id }), "cancelled");
  await salon.book(client, "11:00");

  assert.deepEqual((await getInsights(salon)).current.posts, [
    { id: post.id, caption: "Soft layers", bookingCount: 1, bookedValue: "25.00", mediaUrl: post.mediaUrls[0] },
  ]);
});

test("a period that has not started is refused", async () => {
  const { owner, path } = await openSalon(server);
  const { body } = await owner.attempt.get(`${path}/insights?date=${TUESDAY}`);
  assert.deepEqual(body.error.fields, { date: "invalid" });
});
