import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { serverForTests } from "../support/server.js";
import { move, refusalOf, setStatus } from "./steps.js";

const server = await serverForTests();

const meet = (options) => Promise.all([openSalon(server, options), signUp(server)]);

/** Oldest first. */
const noticesOf = async (person) =>
  (await person.get("/notifications")).items.filter(({ type }) => type === "booking_change").reverse();
const kindsOf = async (person) => (await noticesOf(person)).map(({ kind }) => kind);

const assertTold = async (person, socket, { booking, sound, kinds }) => {
  const notices = await noticesOf(person);
  assert.deepEqual(await kindsOf(person), kinds);
  for (const notice of notices) {
    assert.equal(notice.sound, sound);
    assert.ok(notice.targetPath.endsWith(booking.id));
    assert.deepEqual(await socket.next("notification", ({ id }) => id === notice.id), notice);
  }
};

test("each change by a client is stored for the owner and pushed, with the business sound", async () => {
  const [salon, client] = await meet();
  const socket = await listenAs(server, salon.owner);

  const booking = await salon.book(client, "10:00");
  await move(client, booking, { start: salon.at("11:00") });
  await setStatus(client, booking, "cancelled");

  const kinds = ["team_booked", "team_moved", "team_cancelled"];
  await assertTold(salon.owner, socket, { booking, sound: "business", kinds });
  assert.equal((await socket.next("appointment_changed", ({ status }) => status === "cancelled")).id, booking.id);
  assert.deepEqual(await kindsOf(client), []);
});

test("each change by the business reaches the client in their own language, with the appointment sound", async () => {
  const [salon, client] = await meet({ owner: { locale: "es" }, business: { approveBookings: true } });
  await client.patch("/me", { locale: "fr" });
  const socket = await listenAs(server, client);

  const booking = await salon.book(client, "10:00");
  await setStatus(salon.owner, booking, "confirmed");
  await move(salon.owner, booking, { start: salon.at("11:00") });
  await setStatus(salon.owner, booking, "cancelled");

  const kinds = ["business_confirmed", "business_moved", "business_cancelled"];
  await assertTold(client, socket, { booking, sound: "appointment", kinds });
  assert.match((await noticesOf(client)).at(-1).body, /mardi 15 juin à 11:00/);
});

test("a refused or repeated request tells nobody twice", async () => {
  const [salon, client] = await meet();
  const book = () => client.post("/appointments", salon.request("10:00"), { "Idempotency-Key": "one tap" });

  const [booking, again] = await Promise.all([book(), book()]);
  assert.deepEqual(again, booking);
  assert.equal(await refusalOf(client, salon.request("10:30")), "slot_taken");
  await move(client, booking, { start: salon.at("11:00") });
  await move(client, booking, { start: salon.at("11:00") });

  assert.deepEqual(await kindsOf(salon.owner), ["team_booked", "team_moved"]);
});

test("an onlooker hears which time was taken at the business that they watch, and nothing else", async () => {
  const [[salon, client], [elsewhere, onlooker]] = await Promise.all([meet({ service: { bufferMin: 15 } }), meet()]);
  const socket = await listenAs(server, onlooker, { watch: salon.business.id });

  await elsewhere.book(client, "09:00");
  await move(client, await salon.book(client, "10:00", { note: "Private" }), { start: salon.at("11:00") });
  await socket.next("slot_taken", ({ start }) => start === salon.at("11:00"));

  const taken = (start, end) => ({
    event: "slot_taken",
    data: { businessId: salon.business.id, staffId: salon.team[0].id, start: salon.at(start), end: salon.at(end) },
  });
  assert.deepEqual(socket.heard, [{ event: "ready" }, taken("10:00", "11:00"), taken("11:00", "12:00")]);
});

test("a request holds its time, and lapses at its start with one notice to each side", async () => {
  const [salon, client] = await meet({ business: { approveBookings: true } });
  const request = await salon.book(client, "10:00");
  const statusAt = async (time) => {
    await server.setClock(salon.at(time));
    return (await client.get(`/appointments/${request.id}`)).status;
  };
  assert.deepEqual(await salon.freeTimes(), ["09:00", "11:00"]);

  assert.equal(await statusAt("09:59"), "pending");
  assert.equal(await statusAt("10:00"), "cancelled");
  assert.equal(await statusAt("10:01"), "cancelled");
  assert.deepEqual(await salon.freeTimes(), ["10:15", "10:30", "10:45", "11:00"]);
  assert.deepEqual(await kindsOf(client), ["request_lapsed"]);
  assert.deepEqual(await kindsOf(salon.owner), ["team_requested", "team_request_lapsed"]);
});
