import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { removeFromTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { addService } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const tryBooking = (salon, time, details, headers) =>
  salon.owner.attempt.post(
    `${salon.path}/appointments`,
    salon.request(time, { staffId: salon.team[0].id, ...details }),
    headers,
  );

const faultsOf = async (...booking) => (await tryBooking(...booking)).body.error.fields;

test("a business books any 5-minute start, in the past or far ahead, and needs no approval", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  for (const date of ["2027-01-04", TUESDAY, "2028-02-29"]) {
    const { start, status, warnings } = await salon.bookManually("10:05", { date });
    assert.deepEqual(
      { start, status, warnings },
      { start: salon.at("10:05", date), status: "confirmed", warnings: [] },
    );
  }
  assert.deepEqual(await faultsOf(salon, "09:02"), { start: "not_multiple:5" });
});

test("several services add up, and the business's own duration leaves their price alone", async () => {
  const salon = await openSalon(server);
  const extraServiceIds = [(await addService(salon)).id];

  const usual = await salon.bookManually("09:00", { extraServiceIds });
  const quick = await salon.bookManually("11:00", { extraServiceIds, durationMin: 35, note: " In a hurry " });

  assert.deepEqual([usual.end, usual.price], [salon.at("10:30"), "37.50"]);
  assert.deepEqual([quick.end, quick.price, quick.note], [salon.at("11:35"), "37.50", "In a hurry"]);
  assert.deepEqual(await faultsOf(salon, "15:00", { durationMin: 33 }), { durationMin: "not_multiple:5" });
  assert.deepEqual(await faultsOf(salon, "15:00", { durationMin: 1445 }), { durationMin: "too_big:1440" });
});

test("walk-ins share one nameless record, even when the first ones come at once", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inès"] });
  const visits = await Promise.all(salon.team.map(({ id }) => salon.bookManually("10:00", { staffId: id })));
  assert.ok(visits.every(({ walkIn, clientName }) => walkIn && clientName === ""));
  assert.equal(new Set(visits.map(({ clientRecordId }) => clientRecordId)).size, 1);
});

test("a client with an account gets the booking, and is told unless it is already over", async () => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const { clientRecordId } = await salon.book(client, "09:00");

  await salon.bookManually("11:00", { clientRecordId, date: "2027-06-01" });
  const { id } = await salon.bookManually("11:00", { clientRecordId });

  assert.equal((await client.get("/appointments?when=upcoming")).items.at(-1).id, id);
  const { items } = await client.get("/notifications");
  assert.deepEqual(
    items.map(({ targetPath }) => targetPath),
    [`/bookings/${id}`],
  );
});

test("a visit that leaves working hours or falls in time off is saved with a warning", async () => {
  const salon = await openSalon(server, { weeklyHours: everyDay("22:00", "02:00") });
  await takeDayOff(salon, null, "2027-06-18");
  const warningsAt = async (time, date) => (await salon.bookManually(time, { date })).warnings;

  assert.deepEqual(await warningsAt("23:30"), []);
  assert.deepEqual(await warningsAt("01:05"), ["outside_hours"]);
  assert.deepEqual(await warningsAt("22:00", "2027-06-18"), ["outside_hours"]);
});

test("a business can never overlap a visit or its clean-up", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 10 } });
  await salon.bookManually("10:00");
  for (const time of ["08:55", "10:00", "11:05"]) assert.equal((await tryBooking(salon, time)).code, "slot_taken");
  for (const time of ["08:50", "11:10"]) assert.equal((await tryBooking(salon, time)).status, 201);
});

test("the owner and a client who want one time at once get one booking", async () => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const rivals = () => [tryBooking(salon, "10:05"), client.attempt.post("/appointments", salon.request("10:00"))];
  const replies = await Promise.all([...rivals(), ...rivals(), ...rivals()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409, 409, 409, 409]);
});

test("a booking retried after a lost reply is saved once", async () => {
  const salon = await openSalon(server);
  const send = () => tryBooking(salon, "10:00", {}, { "idempotency-key": "walk-in" });
  const [first, second] = [await send(), await send()];
  assert.deepEqual([second.status, second.body.id], [201, first.body.id]);
});

test("a booking takes only the business's own services, clients and present team", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const rival = await openSalon(server);
  const { clientRecordId } = await rival.book(await signUp(server), "10:00");
  await removeFromTeam(server, salon, salon.team[1]);

  assert.deepEqual(await faultsOf(salon, "10:00", { clientRecordId }), { clientRecordId: "invalid" });
  assert.deepEqual(await faultsOf(salon, "10:00", { staffId: rival.team[0].id }), { staffId: "invalid" });
  assert.deepEqual(await faultsOf(salon, "10:00", { staffId: salon.team[1].id }), { staffId: "invalid" });
  assert.equal((await tryBooking(salon, "10:00", { serviceId: rival.service.id })).status, 404);
});

test("null optional fields take their defaults", async () => {
  const salon = await openSalon(server);
  const { end, note } = await salon.bookManually("10:00", { clientRecordId: null, durationMin: null, note: null });
  assert.deepEqual([end, note], [salon.at("11:00"), ""]);
});
