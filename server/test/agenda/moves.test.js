import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";

import { move, setStatus } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

test("a business moves a booking to any 5-minute start, keeping its id and status", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const request = await salon.book(await signUp(server), "10:00");

  const { id, status, end, warnings } = await move(salon.owner, request, { start: salon.at("10:05") });

  assert.deepEqual([id, status, end, warnings], [request.id, "pending", salon.at("11:05"), []]);
  const { body } = await move(salon.owner.attempt, request, { start: salon.at("10:07") });
  assert.deepEqual(body.error.fields, { start: "not_multiple:5" });
});

test("the 2 h rule, the past, the 60 days and closing time don't stop a business", async () => {
  const salon = await openSalon(server);
  const booking = await salon.bookManually("10:00");
  await server.clock.set(salon.at("09:55"));

  for (const start of [salon.at("09:00"), salon.at("10:00", "2027-12-01")]) {
    assert.equal((await move(salon.owner, booking, { start })).start, start);
  }
  assert.deepEqual((await move(salon.owner, booking, { start: salon.at("20:00") })).warnings, ["outside_hours"]);
});

test("a new duration stays through later moves, with the clean-up after it", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 10 } });
  const booking = await salon.bookManually("09:00");
  await move(salon.owner, booking, { start: booking.start, durationMin: 90 });

  const { end, blockedUntil } = await move(salon.owner, booking, { start: salon.at("10:00") });
  assert.deepEqual([end, blockedUntil], [salon.at("11:30"), salon.at("11:40")]);
});

test("of two bookings moved to one time at once, the other stays where it was", async () => {
  const salon = await openSalon(server);
  const bookings = [await salon.bookManually("09:00"), await salon.bookManually("11:00")];

  const replies = await Promise.all(
    bookings.map((each) => move(salon.owner.attempt, each, { start: salon.at("10:00") })),
  );

  assert.deepEqual(replies.map(({ code }) => code).sort(), ["slot_taken", undefined]);
  const loser = bookings[replies.findIndex(({ code }) => code)];
  assert.equal((await salon.owner.get(`/appointments/${loser.id}`)).start, loser.start);
});

test("a move sent three times tells the client once", async () => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const booking = await salon.book(client, "09:00");
  await Promise.all([1, 2, 3].map(() => move(salon.owner, booking, { start: salon.at("11:00") })));
  assert.equal((await client.get("/notifications")).items.length, 1);
});

test("a reassigned booking leaves one member's agenda and reaches the other's at once", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inès"] });
  const [marco, ines] = await Promise.all(salon.team.slice(1).map((member) => joinTeam(server, salon, member)));
  const marcosPhone = await listenAs(server, marco);
  const booking = await salon.bookManually("10:00", { staffId: salon.team[1].id });
  await marcosPhone.next("appointment_changed");
  const phones = [marcosPhone, await listenAs(server, ines)];

  await move(salon.owner, booking, { start: booking.start, staffId: salon.team[2].id });

  await Promise.all(phones.map((phone) => phone.next("appointment_changed").finally(phone.close)));
  assert.equal((await marco.attempt.get(`/appointments/${booking.id}`)).status, 404);
  assert.equal((await ines.get(`/appointments/${booking.id}`)).staffName, "Inès");
});

test("a removed member's booking moves only to someone in the team", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const booking = await salon.bookManually("10:00", { staffId: salon.team[1].id });
  await removeFromTeam(server, salon, salon.team[1]);
  const start = salon.at("11:00");

  assert.deepEqual((await move(salon.owner.attempt, booking, { start })).body.error.fields, { staffId: "invalid" });
  assert.equal((await move(salon.owner, booking, { start, staffId: salon.team[0].id })).staffName, "Lucía");
});

test("a team member moves nothing, and nobody moves a finished visit", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  const booking = await salon.bookManually("10:00", { staffId: salon.team[1].id });
  const place = { start: salon.at("11:00") };

  assert.equal((await move(marco.attempt, booking, place)).code, "forbidden");
  await setStatus(marco, booking, "completed");
  assert.equal((await move(salon.owner.attempt, booking, place)).code, "bad_transition");
});
