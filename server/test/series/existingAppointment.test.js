import assert from "node:assert/strict";
import { test } from "node:test";

import { lengthOf } from "@citrine/core/appointments";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { bookSeries } from "@citrine/dev/kit/series.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";

import { setStatus } from "../booking/steps.js";
import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const repeatAppointment = (caller, { id }, recurrence) =>
  caller.post(`/appointments/${id}/series`, { intervalWeeks: 1, visitCount: 3, ...recurrence });

const cancelWithFollowing = (caller, { id }) => caller.post(`/appointments/${id}/series/cancel`);

const readStatuses = ({ owner }, visits) =>
  Promise.all(visits.map(async ({ id }) => (await owner.get(`/appointments/${id}`)).status));

const readNoticeBodies = async (caller) => (await caller.get("/notifications")).items.map(({ body }) => body);

const createRegularClient = async (visitCount) => {
  const [salon, client] = [await openSalon(server), await signUp(server)];
  const first = await salon.book(client, "10:00");
  const { items } = await repeatAppointment(salon.owner, first, { visitCount });
  return { salon, client, visits: [first, ...items] };
};

test("a repeated appointment becomes the first of its series", async () => {
  const { client, visits } = await createRegularClient(3);

  const { series } = await client.get(`/appointments/${visits[0].id}`);

  assert.deepEqual(series, { id: visits[1].series.id, intervalWeeks: 1, followingCount: 2 });
});

test("the client gets one notice for a whole series", async () => {
  const { client } = await createRegularClient(26);

  assert.deepEqual(await readNoticeBodies(client), [
    "25 visits for Cut and finish with Lucía, starting Tuesday 22 June at 10:00.",
  ]);
});

test("the team member gets one notice for a whole series", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);

  await bookSeries(salon, "10:00", { staffId: salon.team[1].id });

  assert.deepEqual(await readNoticeBodies(marco), [
    "Walk-in: 3 visits for Cut and finish with Marco, starting Tuesday 15 June at 10:00.",
  ]);
});

test("visits of a series do not count toward the client's limit of future bookings", async () => {
  const { salon, client } = await createRegularClient(12);
  assert.equal(outcome(await salon.book(client.attempt, "09:00")), "201");
});

test("repeats take the current price and the appointment's own length", async () => {
  const salon = await openSalon(server);
  const first = await salon.bookManually("10:00", { durationMin: 75 });
  await salon.owner.patch(`/services/${salon.service.id}`, { price: "28" });

  const [repeat] = (await repeatAppointment(salon.owner, first)).items;

  assert.deepEqual([repeat.price, lengthOf(repeat).durationMin], ["28.00", 75]);
});

test("repeats of a visit that ended early take the service's length", async () => {
  const salon = await openSalon(server);
  const first = await salon.bookManually("10:00");
  await server.clock.set(salon.at("10:20"));
  await salon.owner.post(`/appointments/${first.id}/status`, { status: "completed", freeRemaining: true });

  const [repeat] = (await repeatAppointment(salon.owner, first)).items;

  assert.equal(lengthOf(repeat).durationMin, 60);
});

test("simultaneous repeats of one appointment make one series", async () => {
  const salon = await openSalon(server);
  const first = await salon.bookManually("10:00");

  const outcomes = await outcomesOf(4, (index) =>
    repeatAppointment(salon.owner.attempt, first, { intervalWeeks: index + 1, visitCount: 2 }),
  );

  assert.deepEqual(outcomes, { 201: 1, "409 already_repeats": 3 });
});

test("repeating the last visit extends its series", async () => {
  const { salon, visits } = await createRegularClient(3);

  await repeatAppointment(salon.owner, visits[2]);

  assert.equal((await salon.owner.get(`/appointments/${visits[0].id}`)).series.followingCount, 4);
});

test("a pending request cannot be repeated", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const request = await salon.book(await signUp(server), "10:00");

  assert.equal(outcome(await repeatAppointment(salon.owner.attempt, request)), "409 bad_transition");
});

test("an appointment of a removed member cannot be repeated", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const first = await salon.bookManually("10:00", { staffId: salon.team[1].id });
  await removeFromTeam(server, salon, salon.team[1]);

  assert.equal(outcome(await repeatAppointment(salon.owner.attempt, first)), "409 member_left");
});

test("cancelling one visit leaves the others", async () => {
  const { salon, client, visits } = await createRegularClient(3);

  await setStatus(client, visits[1], "cancelled");

  assert.deepEqual(await readStatuses(salon, visits), ["confirmed", "cancelled", "confirmed"]);
});

test("cancelling with the following leaves earlier and completed visits", async () => {
  const { salon, visits } = await createRegularClient(4);
  await setStatus(salon.owner, visits[2], "completed");

  await cancelWithFollowing(salon.owner, visits[1]);

  assert.deepEqual(await readStatuses(salon, visits), ["confirmed", "cancelled", "completed", "cancelled"]);
});

test("cancelling with the following leaves other series", async () => {
  const { salon, visits } = await createRegularClient(3);
  const otherVisits = await bookSeries(salon, "11:00");

  await cancelWithFollowing(salon.owner, visits[0]);

  assert.deepEqual(await readStatuses(salon, otherVisits), ["confirmed", "confirmed", "confirmed"]);
});

test("simultaneous cancellations of a series send the client one notice", async () => {
  const { salon, client, visits } = await createRegularClient(5);

  await outcomesOf(3, () => cancelWithFollowing(salon.owner.attempt, visits[2]));

  assert.deepEqual((await readNoticeBodies(client)).slice(0, -1), [
    "Estudio Alba cancelled 3 visits for Cut and finish, starting Tuesday 29 June at 10:00.",
  ]);
});
