import assert from "node:assert/strict";
import { test } from "node:test";

import { move, setStatus } from "../booking/steps.js";
import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { visitorOf } from "../support/signInSteps.js";
import { createBooking, listCopies, listNoticesOfType, MONDAY } from "./support.js";

const server = await serverForTests({ settings: { SMS_DAILY_CAP: 5 } });

const HOME = { business: { hideAddress: true, approveBookings: true } };

const listDelivered = async (person) => {
  await server.settle();
  return listCopies(server.outbox, person);
};
const listSubjects = async (person) => (await listDelivered(person)).map(({ subject }) => subject).sort();

test("the 24 h reminder is e-mailed with the business, time, street and phone", async () => {
  const { salon, client } = await createBooking(server);
  await client.put("/dev/clock", { now: salon.at("10:00", MONDAY) });

  const [{ text, html }] = listCopies(server.outbox, client);
  for (const content of [text, html]) {
    assert.match(content, /Estudio Alba.*Tuesday 15 June at 10:00.*Calle del Pez 12.*\+34 910 00 00 00/s);
  }
});

test("the 2 h reminder is not copied", async () => {
  const { salon, client } = await createBooking(server);
  await server.setClock(salon.at("08:00"));
  assert.equal((await listNoticesOfType(client, "reminder")).length, 1);
  assert.deepEqual(await listDelivered(client), []);
});

test("each change by the business is e-mailed to the client", async () => {
  const { salon, client, booking } = await createBooking(server, { business: { approveBookings: true } });
  await setStatus(salon.owner, booking, "confirmed");
  await move(salon.owner, booking, { start: salon.at("11:00") });
  await setStatus(salon.owner, booking, "cancelled");
  assert.deepEqual(await listSubjects(client), [
    "Booking cancelled",
    "Booking confirmed",
    "Estudio Alba changed your booking",
  ]);
});

test("a new booking is e-mailed to the owner, naming the business", async () => {
  const { salon } = await createBooking(server);
  const [{ text }] = await listDelivered(salon.owner);
  assert.match(text, /New booking.*Elena Ruiz.*Tuesday 15 June at 10:00.*Estudio Alba/s);
});

test("a Spanish-speaking owner's cancellation reaches a French-speaking client in French", async () => {
  const { salon, client, booking } = await createBooking(server, { owner: { locale: "es" }, client: { locale: "fr" } });
  await setStatus(salon.owner, booking, "cancelled");

  const [{ html }] = await listDelivered(client);
  const [notice] = await listNoticesOfType(client, "booking_change");
  assert.equal(notice.title, "Rendez-vous annulé");
  assert.match(html, /lang="fr".*Rendez-vous annulé.*mardi 15 juin à 10:00.*Ouvrez Citrine/s);
});

test("an account with only a phone gets an SMS", async () => {
  const { salon, client, booking } = await createBooking(server, { client: { identifier: "+34612345678" } });
  await setStatus(salon.owner, booking, "cancelled");
  assert.deepEqual(await listDelivered(client), [
    {
      to: "+34612345678",
      text: "Booking cancelled\nEstudio Alba cancelled Cut and finish on Tuesday 15 June at 10:00.\n+34 910 00 00 00",
    },
  ]);
});

test("SMS copies leave a fifth of the daily cap for sign-in codes", async () => {
  const { salon, client, booking } = await createBooking(server, { client: { identifier: "+34612345670" } });
  await server.setClock("2027-06-11T08:00:00Z");
  for (const time of ["09:00", "09:15", "09:30", "09:45", "10:15"]) {
    await move(salon.owner, booking, { start: salon.at(time) });
  }
  assert.equal((await listDelivered(client)).length, 4);
  assert.equal(outcome(await visitorOf(server, { identifier: "+34612345671" }).ask()), "204");
});

test("a home's street is in the copy of a confirmed booking", async () => {
  const { salon, client, booking } = await createBooking(server, HOME);
  await setStatus(salon.owner, booking, "confirmed");
  assert.match((await listDelivered(client))[0].text, /Calle del Pez 12/);
});

test("a home's street is not in the copies of a pending or declined booking", async () => {
  const { salon, client, booking } = await createBooking(server, HOME);
  await move(salon.owner, booking, { start: salon.at("11:00") });
  await server.settle();
  await setStatus(salon.owner, booking, "cancelled");

  const copies = await listDelivered(client);
  assert.equal(copies.length, 2);
  assert.doesNotMatch(JSON.stringify(copies), /Pez/);
});

test("markup in a business's name is escaped in the e-mail", async () => {
  const { salon, client, booking } = await createBooking(server, { business: { name: "<b>Alba</b> & Co" } });
  await setStatus(salon.owner, booking, "cancelled");
  for (const person of [client, salon.owner]) {
    assert.match((await listDelivered(person))[0].html, /&lt;b&gt;Alba&lt;\/b&gt; &amp; Co/);
  }
});

test("the messages toggle stops copies but not notices", async () => {
  const { salon, client, booking } = await createBooking(server, { client: { notifPrefs: { messages: false } } });
  await server.setClock(salon.at("10:00", MONDAY));
  await setStatus(salon.owner, booking, "cancelled");

  assert.deepEqual(await listDelivered(client), []);
  assert.equal((await client.get("/notifications")).items.length, 2);
});

test("with only the messages toggle on, a client gets changes but no reminder", async () => {
  const notifPrefs = { reminders: false, follows: false, business: false };
  const { salon, client, booking } = await createBooking(server, { client: { notifPrefs } });
  await server.setClock(salon.at("10:00", MONDAY));
  await setStatus(salon.owner, booking, "cancelled");
  assert.deepEqual(await listSubjects(client), ["Booking cancelled"]);
});

test("the business toggle stops the owner's booking notices and their copies", async () => {
  const { salon } = await createBooking(server, { owner: { notifPrefs: { business: false } } });
  assert.deepEqual(await listDelivered(salon.owner), []);
  assert.deepEqual(await listNoticesOfType(salon.owner, "booking_change"), []);
});
