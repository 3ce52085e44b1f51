import assert from "node:assert/strict";
import { test } from "node:test";

import { LIMITS } from "@citrine/core/limits";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const COLOUR = { name: "Colour", durationMin: 90, price: "58" };
const add = ({ owner, path }, changes) => owner.attempt.post(`${path}/services`, { ...COLOUR, ...changes });
const change = ({ owner, service }, changes) => owner.patch(`/services/${service.id}`, changes);
const namesSeenBy = async (person, { path }) => (await person.get(`${path}/services`)).items.map(({ name }) => name);

test("a price is read as people type it", async () => {
  const salon = await openSalon(server);
  for (const price of ["25,50", "25.5", " 25,50 € ", "25€50", 25.5]) {
    assert.equal((await add(salon, { price })).body.price, "25.50");
  }
  assert.equal((await change(salon, { price: "1.250,00" })).price, "1250.00");
  assert.equal((await change(salon, { price: 0 })).price, "0.00");
});

test("a bad service gets a 400 that names the field, and nothing is added", async () => {
  const [salon, rival] = [await openSalon(server), await openSalon(server)];
  const cases = [
    ["name", "", "required"],
    ["name", "a".repeat(61), "too_long:60"],
    ["durationMin", 0, "too_small:5"],
    ["durationMin", 485, "too_big:480"],
    ["durationMin", 32, "not_multiple:5"],
    ["durationMin", "soon", "invalid"],
    ["bufferMin", 125, "too_big:120"],
    ["price", null, "required"],
    ["price", "-1", "invalid_amount"],
    ["price", "1.250", "ambiguous_amount"],
    ["price", "100000000000", "too_big:99999999"],
    ["staffIds", [rival.team[0].id], "invalid"],
  ];
  for (const [field, value, code] of cases) {
    const { status, body } = await add(salon, { [field]: value });
    assert.deepEqual([status, body.error?.fields], [400, { [field]: code }]);
  }
  assert.deepEqual(await namesSeenBy(salon.owner, salon), ["Cut and finish"]);
});

test("editing a service changes later bookings and leaves earlier ones alone", async () => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const path = `/appointments/${(await salon.book(client, "09:00")).id}`;
  const before = await client.get(path);

  await change(salon, { name: "Signature cut", price: "30", durationMin: 45, bufferMin: 15 });

  assert.deepEqual(await client.get(path), before);
  const later = await salon.book(client, "10:00");
  assert.deepEqual([later.lines[0].name, later.price, later.end], ["Signature cut", "30.00", salon.at("10:45")]);
});

test("an archived service can't be seen, found or booked until it is restored, and its bookings stand", async () => {
  const salon = await openSalon(server, { service: { name: "Balayage" } });
  const client = await signUp(server);
  const booking = await salon.book(client, "09:00");
  const clientView = async () => [
    await namesSeenBy(client, salon),
    (await client.get(`/businesses?${new URLSearchParams({ ...MADRID, q: "balayage" })}`)).items.length,
    (await client.attempt.post("/appointments", salon.request("10:00"))).status === 201,
  ];

  await change(salon, { active: false });
  assert.deepEqual(await clientView(), [[], 0, false]);
  assert.deepEqual(await namesSeenBy(salon.owner, salon), ["Balayage"]);
  assert.equal((await client.get(`/appointments/${booking.id}`)).status, "confirmed");

  await change(salon, { active: true });
  assert.deepEqual(await clientView(), [["Balayage"], 1, true]);
});

test("choosing who offers a service leaves their other services alone", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const [lucia, marco] = salon.team;
  const colour = (await add(salon, { staffIds: [lucia.id] })).body;
  await change(salon, { staffIds: [marco.id] });

  const { items } = await salon.owner.get(`${salon.path}/staff`);
  assert.deepEqual(
    items.map(({ serviceIds }) => serviceIds),
    [[colour.id], [salon.service.id]],
  );
  assert.equal((await salon.book(await signUp(server), "10:00")).staffId, marco.id);
  assert.deepEqual((await change(salon, { price: "26" })).staffIds, [marco.id]);
  assert.deepEqual((await change(salon, { staffIds: [] })).staffIds, []);
});

test("clean-up time is kept free after a visit, and clients don't see it", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 15 } });
  const client = await signUp(server);

  assert.equal((await salon.book(client, "09:00")).end, salon.at("10:00"));
  assert.equal((await salon.freeTimes())[0], "10:15");
  assert.equal((await client.get(`${salon.path}/services`)).items[0].bufferMin, undefined);
});

test("of two services added at once at the limit, one is refused and the limit is named", async () => {
  const salon = await openSalon(server);
  await server.db.query(
    "INSERT INTO services (business_id, name, duration_min, price) SELECT $1, n, 30, 10 FROM generate_series(1, $2) n",
    [salon.business.id, LIMITS.servicesPerBusiness - 2],
  );
  const refusals = (await Promise.all([add(salon), add(salon)])).filter(({ status }) => status !== 201);
  assert.deepEqual(
    refusals.map(({ body }) => body.error.message),
    ["The limit is 500 services per business."],
  );
});
