import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays } from "@citrine/core/time";
import { TUESDAY } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { addService, move, setStatus } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";
import { createBooking, listNoticesOfType, MONDAY } from "./support.js";

const server = await serverForTests();

const listSent = (client) => listNoticesOfType(client, "reminder");
const listSentKinds = async (client) => (await listSent(client)).map(({ kind }) => kind);
const listScheduled = async (client) => (await client.get("/me/reminders")).items;

const advanceThrough = async (...instants) => {
  for (const instant of instants) await server.setClock(instant);
};
const advanceThroughBothReminders = (salon) => advanceThrough(salon.at("10:00", MONDAY), salon.at("08:00"));

test("acceptance 6: the 24 h reminder is pushed with the appointment sound and targets the booking", async () => {
  const { salon, client, booking } = await createBooking(server);
  const socket = await listenAs(server, client);
  await server.setClock(salon.at("10:00", MONDAY));

  const { type, sound, targetPath, body } = await socket.next("notification");
  assert.deepEqual(
    { type, sound, targetPath, body },
    {
      type: "reminder",
      sound: "appointment",
      targetPath: `/bookings/${booking.id}`,
      body: "Cut and finish with Lucía, Tuesday 15 June at 10:00.",
    },
  );
});

test("no reminder is sent before it is due", async () => {
  const { salon, client } = await createBooking(server);
  await server.setClock(salon.at("09:59", MONDAY));
  assert.deepEqual(await listSent(client), []);
});

test("each sent reminder carries the id under which the phone scheduled it", async () => {
  const { salon, client } = await createBooking(server);
  const scheduledIds = (await listScheduled(client)).map(({ id }) => id);
  await advanceThroughBothReminders(salon);

  assert.equal(new Set(scheduledIds).size, 2);
  assert.deepEqual(
    (await listSent(client)).map(({ reminderId }) => reminderId),
    scheduledIds,
  );
});

test("a cancelled booking has no reminders", async () => {
  const { salon, client, booking } = await createBooking(server);
  await server.setClock(salon.at("12:00", "2027-06-13"));
  await setStatus(client, booking, "cancelled");
  assert.deepEqual(await listScheduled(client), []);

  await advanceThroughBothReminders(salon);
  assert.deepEqual(await listSent(client), []);
});

test("a moved booking has reminders for its new time only", async () => {
  const { salon, client, booking } = await createBooking(server);
  await server.setClock(salon.at("12:00", "2027-06-13"));
  await move(client, booking, { start: salon.at("11:00", "2027-06-17") });
  const expectedTimes = [salon.at("11:00", "2027-06-16"), salon.at("09:00", "2027-06-17")];
  assert.deepEqual(
    (await listScheduled(client)).map(({ dueAt }) => dueAt),
    expectedTimes,
  );

  await advanceThroughBothReminders(salon);
  await advanceThrough(...expectedTimes);
  assert.deepEqual(
    (await listSent(client)).map(({ createdAt }) => createdAt),
    expectedTimes,
  );
});

test("a booking moved away and back does not repeat a reminder", async () => {
  const { salon, client, booking } = await createBooking(server);
  await server.setClock(salon.at("10:00", MONDAY));
  await move(client, booking, { start: salon.at("11:00") });
  await move(client, booking, { start: salon.at("10:00") });

  await advanceThroughBothReminders(salon);
  assert.deepEqual(await listSentKinds(client), ["reminder_24h", "reminder_2h"]);
});

test("a pending booking has no reminders", async () => {
  const { salon, client } = await createBooking(server, { business: { approveBookings: true } });
  assert.deepEqual(await listScheduled(client), []);

  await advanceThroughBothReminders(salon);
  assert.deepEqual(await listSent(client), []);
});

test("a reminder whose time had passed at confirmation is skipped", async () => {
  const { salon, client, booking } = await createBooking(server, { business: { approveBookings: true } });
  await server.setClock(salon.at("10:01", MONDAY));
  await setStatus(salon.owner, booking, "confirmed");

  await advanceThrough(salon.at("10:02", MONDAY), salon.at("08:00"));
  assert.deepEqual(await listSentKinds(client), ["reminder_2h"]);
});

test("after an outage only the latest due reminder is sent", async () => {
  const { salon, client } = await createBooking(server);
  await advanceThrough(salon.at("09:30"), salon.at("09:31"));
  assert.deepEqual(await listSentKinds(client), ["reminder_2h"]);
});

test("no reminder is sent once the booking has started", async () => {
  const { salon, client } = await createBooking(server);
  await server.setClock(salon.at("10:00"));
  assert.deepEqual(await listSent(client), []);
});

test("a visit of several services has one reminder that names them all", async () => {
  const { salon, client, booking } = await createBooking(server);
  await setStatus(client, booking, "cancelled");
  await salon.book(client, "10:00", { extraServiceIds: [(await addService(salon)).id] });

  await server.setClock(salon.at("12:00", MONDAY));
  assert.deepEqual(
    (await listSent(client)).map(({ body }) => body),
    ["Cut and finish + Beard trim with Lucía, Tuesday 15 June at 10:00."],
  );
});

test("the reminders toggle silences both scheduled and sent reminders", async () => {
  const { salon, client } = await createBooking(server, { client: { notifPrefs: { reminders: false } } });
  assert.deepEqual(await listScheduled(client), []);

  await advanceThroughBothReminders(salon);
  assert.deepEqual(await listSent(client), []);
});

test("turning reminders back on resumes with the next one", async () => {
  const { salon, client } = await createBooking(server, { client: { notifPrefs: { reminders: false } } });
  await server.setClock(salon.at("10:00", MONDAY));
  await client.patch("/me", { notifPrefs: { reminders: true } });

  await advanceThroughBothReminders(salon);
  assert.deepEqual(await listSentKinds(client), ["reminder_2h"]);
});

test("a scheduled reminder is in the reader's language and invites a tap", async () => {
  const { salon, client, booking } = await createBooking(server, { client: { locale: "es" } });
  const [reminder] = await listScheduled(client);
  assert.deepEqual(reminder, {
    id: reminder.id,
    dueAt: salon.at("10:00", MONDAY),
    title: "Tu cita en Estudio Alba",
    body: "Cut and finish, el martes 15 de junio a las 10:00. Toca para comprobar tu cita.",
    sound: "appointment",
    targetPath: `/bookings/${booking.id}`,
  });
});

test("a sent reminder leaves the schedule", async () => {
  const { salon, client } = await createBooking(server);
  await server.setClock(salon.at("10:00", MONDAY));
  assert.deepEqual(
    (await listScheduled(client)).map(({ dueAt }) => dueAt),
    [salon.at("08:00")],
  );
});

test("the schedule holds the soonest 60 reminders", async () => {
  const { salon, client, booking } = await createBooking(server);
  for (let dayOffset = 1; dayOffset <= 30; dayOffset += 1) {
    await salon.bookManually("10:00", { date: addDays(TUESDAY, dayOffset), clientRecordId: booking.clientRecordId });
  }

  const dueTimes = (await listScheduled(client)).map(({ dueAt }) => dueAt);
  assert.equal(dueTimes.length, 60);
  assert.equal(dueTimes.at(-1), salon.at("08:00", addDays(TUESDAY, 29)));
});
