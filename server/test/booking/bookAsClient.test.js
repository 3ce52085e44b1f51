import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";
import { addService, refusalOf, setStatus } from "./steps.js";

const server = await serverForTests();
const client = await signUp(server);

test("anyone means the first in team order who offers the service and is free", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"] });
  await salon.owner.patch(`/staff/${salon.team[1].id}`, { serviceIds: [] });

  assert.equal((await salon.book(client, "10:00")).staffName, "Lucía");
  assert.equal((await salon.book(client, "10:00")).staffName, "Inés");
  assert.equal(await refusalOf(client, salon.request("10:00")), "slot_taken");
  assert.equal(await refusalOf(client, salon.request("10:00", { staffId: salon.team[1].id })), "not_offered");
});

test("a client holds at most 10 future bookings per business, even when asking for more at once", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"] });
  const request = (day) => salon.request("09:00", { date: addDays(TUESDAY, day), staffId: salon.team[day % 3].id });
  const first = await client.post("/appointments", request(0));

  const refusals = await Promise.all(Array.from({ length: 12 }, (_unused, day) => refusalOf(client, request(day + 1))));
  assert.deepEqual(refusals.filter(Boolean), Array(3).fill("too_many_bookings"));
  assert.equal(await refusalOf(client, (await openSalon(server)).request("09:00")), undefined);

  await setStatus(client, first, "cancelled");
  assert.equal(await refusalOf(client, request(20)), undefined);
});

test("editing or archiving a service changes no booking, and an archived one cannot be booked", async () => {
  const salon = await openSalon(server);
  const booking = await salon.book(client, "09:00");
  await salon.owner.patch(`/services/${salon.service.id}`, {
    name: "Cut",
    durationMin: 30,
    price: "40",
    active: false,
  });

  assert.deepEqual(await client.get(`/appointments/${booking.id}`), booking);
  assert.equal(await refusalOf(client, salon.request("11:00")), "not_found");
});

test("several services make one booking with one total, with someone who offers them all", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const beard = await addService(salon, { staffIds: [salon.team[1].id] });
  const extraServiceIds = [beard.id];
  assert.equal((await salon.freeTimes({ extraServiceIds })).at(-1), "10:30");

  const { serviceId, lines, price, end, staffName } = await salon.book(client, "09:00", { extraServiceIds });
  assert.deepEqual([serviceId, price, end, staffName], [salon.service.id, "37.50", salon.at("10:30"), "Marco"]);
  assert.deepEqual(lines, [
    { serviceId, name: "Cut and finish", durationMin: 60, price: "25.00" },
    { serviceId: beard.id, name: "Beard trim", durationMin: 30, price: "12.50" },
  ]);
  assert.deepEqual(await salon.freeTimes({ extraServiceIds }), ["10:30"]);
});

test("extra services must be the business's own, at most four, and fit in a day", async () => {
  const [salon, rival] = await Promise.all([openSalon(server), openSalon(server)]);
  const sleeve = await addService(salon, { durationMin: 480 });

  for (const extraServiceIds of [[rival.service.id], Array(5).fill(salon.service.id), Array(3).fill(sleeve.id)]) {
    const { body } = await client.attempt.post("/appointments", salon.request("09:00", { extraServiceIds }));
    assert.deepEqual(Object.keys(body.error.fields), ["extraServiceIds"]);
  }
});

test("clean-up time keeps bookings apart, and may run past closing", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 15 } });
  assert.equal((await salon.freeTimes()).at(-1), "11:00");

  await salon.book(client, "11:00");
  assert.deepEqual(await salon.freeTimes(), ["09:00", "09:15", "09:30", "09:45"]);

  const date = "2027-06-16";
  await salon.book(client, "09:00", { date });
  assert.deepEqual(await salon.freeTimes({ date }), ["10:15", "10:30", "10:45", "11:00"]);
});

test("a client never sees clean-up time", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 20 } });
  const booking = await salon.book(client, "09:00");
  const CLEAN_UP = /bufferMin|blockedUntil|T08:?20/;
  assert.match(JSON.stringify(await salon.owner.get(`/appointments/${booking.id}`)), CLEAN_UP);

  const seen = [
    booking,
    await client.get("/appointments"),
    await client.get(`${salon.path}/services`),
    await client.get(`${salon.path}/slots?serviceId=${salon.service.id}&date=2027-06-16`),
    String(await client.get(`/appointments/${booking.id}/calendar.ics`)),
  ];
  assert.doesNotMatch(JSON.stringify(seen), CLEAN_UP);
});

test("a note may have 300 characters", async () => {
  const salon = await openSalon(server);
  const note = "💇".repeat(300);
  const { body } = await client.attempt.post("/appointments", salon.request("09:00", { note: `${note}!` }));

  assert.deepEqual(body.error.fields, { note: "too_long:300" });
  assert.equal((await salon.book(client, "09:00", { note })).note, note);
});

test("a home's street is shown only while the booking is confirmed", async () => {
  const salon = await openSalon(server, { business: { hideAddress: true } });
  const request = await salon.book(client, "09:00");
  assert.equal(request.business.address, null);
  assert.notDeepEqual(request.business.point, salon.business.point);

  await setStatus(salon.owner, request, "confirmed");
  assert.equal((await client.get(`/appointments/${request.id}`)).business.address, "Calle del Pez 12");
  assert.equal((await setStatus(client, request, "cancelled")).business.address, null);
});

test("a booking is upcoming until it ends or is cancelled, and each list starts nearest in time", async () => {
  const [salon, regular] = await Promise.all([openSalon(server), signUp(server)]);
  const ended = await salon.book(regular, "09:00");
  const underWay = await salon.book(regular, "10:00");
  const cancelled = await setStatus(regular, await salon.book(regular, "11:00"), "cancelled");
  const next = await salon.book(regular, "09:00", { date: "2027-06-16" });
  server.clock.set(salon.at("10:30"));

  const twoPagesOf = async (when) => {
    const first = await regular.get(`/appointments?when=${when}&limit=1`);
    const second = await regular.get(`/appointments?when=${when}&limit=1&cursor=${first.nextCursor}`);
    return [first.items[0].id, second.items[0].id, second.nextCursor];
  };
  assert.deepEqual(await twoPagesOf("upcoming"), [underWay.id, next.id, null]);
  assert.deepEqual(await twoPagesOf("past"), [cancelled.id, ended.id, null]);
});
