import assert from "node:assert/strict";
import { test } from "node:test";

import { later, SECOND } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";
import { move, setStatus } from "./steps.js";

const server = await serverForTests();
const client = await signUp(server);

test("a booking may move onto its own time, and keeps its id, status and note", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const booking = await salon.book(client, "10:00", { note: "Just the ends" });
  assert.equal((await salon.freeTimes({ moving: booking.id })).length, 9);

  const moved = await move(client, booking, { start: salon.at("10:15") });
  assert.deepEqual(moved, { ...booking, status: "pending", start: salon.at("10:15"), end: salon.at("11:15") });
  assert.deepEqual(await salon.freeTimes(), ["09:00", "09:15"]);
});

test("when a move fails, the original stands", async () => {
  const salon = await openSalon(server);
  const booking = await salon.book(client, "09:00");
  await salon.bookManually("11:00");

  assert.equal((await move(client.attempt, booking, { start: salon.at("10:30") })).code, "slot_taken");
  assert.equal((await move(client.attempt, booking, { start: salon.at("09:05") })).code, "slot_unavailable");
  assert.deepEqual(await client.get(`/appointments/${booking.id}`), booking);
});

test("a move stays with the same person unless the client asks for another, or for anyone", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = { staffId: salon.team[1].id };
  const booking = await salon.book(client, "09:00", marco);
  await salon.bookManually("11:00", marco);

  assert.equal((await move(client.attempt, booking, { start: salon.at("11:00") })).code, "slot_taken");
  assert.equal((await move(client, booking, { start: salon.at("10:00"), staffId: null })).staffName, "Marco");
  assert.equal((await move(client, booking, { start: salon.at("11:00"), staffId: null })).staffName, "Lucía");
  assert.equal((await move(client, booking, { start: salon.at("09:00"), ...marco })).staffName, "Marco");
});

test("a moved booking keeps its length and clean-up, whatever the client asks or the service has become", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 10 } });
  const booking = await salon.book(client, "09:00");
  await salon.owner.patch(`/services/${salon.service.id}`, { durationMin: 30, bufferMin: 0, active: false });

  await move(client, booking, { start: salon.at("10:00"), durationMin: 120 });
  const { end, blockedUntil } = await salon.owner.get(`/appointments/${booking.id}`);
  assert.deepEqual([end, blockedUntil], [salon.at("11:00"), salon.at("11:10")]);
});

test("only a booking's own parties can search as if it were not there", async () => {
  const salon = await openSalon(server);
  const { id, serviceId } = await salon.bookManually("10:00");
  const search = await client.attempt.get(`${salon.path}/slots?date=2027-06-15&serviceId=${serviceId}&moving=${id}`);
  assert.equal(search.status, 404);
});

test("a client may change a booking until exactly 2 elapsed hours before, across a clock change too", async () => {
  const salon = await openSalon(server, { weeklyHours: everyDay("04:00", "12:00") });
  const date = "2027-03-28";
  const cutoff = salon.at("01:00", date);
  server.clock.set(later(cutoff, SECOND));
  const booking = await salon.book(client, "04:00", { date });

  assert.equal((await setStatus(client.attempt, booking, "cancelled")).code, "too_late");
  assert.equal((await move(client.attempt, booking, { start: salon.at("11:00", date) })).code, "too_late");

  server.clock.set(cutoff);
  assert.equal((await setStatus(client, booking, "cancelled")).cancelledBy, "client");
});

test("a client cannot approve their own request, nor change a cancelled one", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const request = await salon.book(client, "10:00");
  assert.equal((await setStatus(client.attempt, request, "confirmed")).code, "forbidden");

  await setStatus(client, request, "cancelled");
  assert.equal((await setStatus(client.attempt, request, "cancelled")).code, "bad_transition");
  assert.equal((await move(client.attempt, request, { start: salon.at("11:00") })).code, "bad_transition");
});
