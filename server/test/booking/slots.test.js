import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";
import { refusalOf, setStatus } from "./steps.js";

const server = await serverForTests();
const client = await signUp(server);

const WEDNESDAY = "2027-06-16";
const onTuesdays = (...intervals) => ({ weeklyHours: intervals.map(([start, end]) => ({ weekday: 2, start, end })) });

const slotsOn = async ({ team, service }, date) =>
  (await client.get(`/staff/${team[0].id}/slots?date=${date}&serviceId=${service.id}`)).items;

const daysOf = async ({ path, service }, from, to) =>
  (await client.get(`${path}/availability?serviceId=${service.id}&from=${from}&to=${to}`)).items;

const getFirstSlots = async ({ path, service }, from, to) =>
  (await client.get(`${path}/availability?serviceId=${service.id}&from=${from}&to=${to}&withFirstSlots=true`))
    .firstSlots;

test("availability can include the slots of the first date that has any", async () => {
  const salon = await openSalon(server, onTuesdays(["09:00", "12:00"]));
  const expected = { date: TUESDAY, items: await slotsOn(salon, TUESDAY) };
  assert.deepEqual(await getFirstSlots(salon, "2027-06-12", "2027-06-30"), expected);
});

test("the first slots are empty when no date has any", async () => {
  const salon = await openSalon(server, onTuesdays(["09:00", "12:00"]));
  assert.deepEqual(await getFirstSlots(salon, WEDNESDAY, "2027-06-18"), { date: WEDNESDAY, items: [] });
});

test("hours follow the wall clock when it changes", async () => {
  const salon = await openSalon(server, { weeklyHours: everyDay("13:00", "18:00") });
  server.clock.set("2027-03-20T08:00:00Z");

  const slots = await slotsOn(salon, "2027-03-28");
  assert.equal(slots.length, 17);
  assert.deepEqual(slots[0], { start: "2027-03-28T11:00:00.000Z", end: "2027-03-28T12:00:00.000Z" });
  assert.equal((await slotsOn(salon, "2027-03-27"))[0].start, "2027-03-27T12:00:00.000Z");
});

test("a visit lasts its elapsed time through a clock change", async () => {
  const salon = await openSalon(server, { weeklyHours: everyDay("01:30", "04:00") });
  server.clock.set("2027-03-20T08:00:00Z");
  const date = "2027-03-28";

  assert.deepEqual(await salon.freeTimes({ date }), ["01:30", "01:45", "03:00"]);
  assert.equal((await salon.book(client, "01:30", { date })).end, salon.at("03:30", date));
});

test("a start sent from another zone is the same instant, and comes back with the business's zone", async () => {
  const salon = await openSalon(server, onTuesdays(["07:00", "08:00"]));
  const booking = await salon.book(client, "07:00", { start: "2027-06-14T23:00:00-06:00" });
  assert.deepEqual([booking.start, booking.timezone], [salon.at("07:00"), "Europe/Madrid"]);
});

test("today's past times are neither offered nor accepted", async () => {
  const salon = await openSalon(server);
  server.clock.set("2027-06-15T08:07:00Z");

  assert.deepEqual(await salon.freeTimes(), ["10:15", "10:30", "10:45", "11:00"]);
  assert.equal(await refusalOf(client, salon.request("10:00")), "slot_unavailable");
});

test("hours may end at midnight or cross it, and a slot is listed on the date when it starts", async () => {
  const untilMidnight = await openSalon(server, onTuesdays(["22:00", "00:00"]));
  assert.equal((await untilMidnight.freeTimes()).length, 5);

  const overnight = await openSalon(server, onTuesdays(["22:00", "02:00"]));
  assert.equal((await overnight.freeTimes()).length, 8);
  assert.deepEqual(await overnight.freeTimes({ date: WEDNESDAY }), ["00:00", "00:15", "00:30", "00:45", "01:00"]);

  await overnight.book(client, "23:45");
  assert.deepEqual(await overnight.freeTimes({ date: WEDNESDAY }), ["00:45", "01:00"]);
});

test("a split shift offers nothing across its break", async () => {
  const times = await (await openSalon(server, onTuesdays(["10:00", "14:00"], ["16:30", "20:00"]))).freeTimes();
  assert.equal(times.length, 24);
  assert.deepEqual(times.slice(12, 14), ["13:00", "16:30"]);
});

test("slots step from the start of their interval, and no start between them is accepted", async () => {
  const salon = await openSalon(server, onTuesdays(["09:10", "10:45"]));
  assert.deepEqual(await salon.freeTimes(), ["09:10", "09:25", "09:40"]);
  assert.equal(await refusalOf(client, salon.request("09:15")), "slot_unavailable");
});

test("the sixtieth day ahead is the last that can be booked", async () => {
  const salon = await openSalon(server);
  assert.equal(await refusalOf(client, salon.request("11:00", { date: "2027-08-09" })), undefined);
  assert.deepEqual(await salon.freeTimes({ date: "2027-08-10" }), []);
  assert.equal(await refusalOf(client, salon.request("09:00", { date: "2027-08-10" })), "slot_unavailable");
});

test("a cancelled booking gives its time back", async () => {
  const salon = await openSalon(server);
  const booking = await salon.book(client, "10:00");
  assert.deepEqual(await salon.freeTimes(), ["09:00", "11:00"]);

  await setStatus(client, booking, "cancelled");
  assert.equal((await salon.freeTimes()).length, 9);
  assert.equal(await refusalOf(client, salon.request("10:00")), undefined);
});

test("a day is free, full, or closed by time off or because its hours are over", async () => {
  const salon = await openSalon(server);
  const timeOff = [{ start: salon.at("00:00", "2027-06-17"), end: salon.at("10:00", "2027-06-18") }];
  await salon.owner.patch(`/staff/${salon.team[0].id}`, { timeOff });
  await salon.bookManually("09:00", { date: WEDNESDAY, durationMin: 180 });
  server.clock.set(salon.at("12:00"));

  assert.deepEqual(await daysOf(salon, TUESDAY, "2027-06-18"), [
    { date: TUESDAY, open: false, slotCount: 0 },
    { date: WEDNESDAY, open: true, slotCount: 0 },
    { date: "2027-06-17", open: false, slotCount: 0 },
    { date: "2027-06-18", open: true, slotCount: 5 },
  ]);
});

test("a malformed search names its field, and another business's service is not found", async () => {
  const [salon, rival] = await Promise.all([openSalon(server), openSalon(server)]);
  const search = (route, query) => client.attempt.get(`${salon.path}/${route}?serviceId=${salon.service.id}&${query}`);

  for (const [route, query, name] of [
    ["slots", "date=2027-02-30", "date"],
    ["slots", `date=${TUESDAY}&moving=yes`, "moving"],
    ["availability", `from=${WEDNESDAY}&to=${TUESDAY}`, "to"],
    ["availability", `from=${TUESDAY}&to=2099-01-01`, "to"],
  ]) {
    assert.deepEqual(Object.keys((await search(route, query)).body.error.fields), [name]);
  }
  const foreign = await client.attempt.get(`${salon.path}/slots?serviceId=${rival.service.id}&date=${TUESDAY}`);
  assert.equal(foreign.status, 404);
});
