import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import ICAL from "ical.js";

import { serverForTests } from "../support/server.js";
import { move, setStatus } from "./steps.js";

const server = await serverForTests();
const client = await signUp(server);

const download = async ({ id }) => {
  const { headers, body } = await client.attempt.get(`/appointments/${id}/calendar.ics`);
  assert.equal(headers.get("content-type"), "text/calendar; charset=utf-8");
  const events = new ICAL.Component(ICAL.parse(String(body))).getAllSubcomponents("vevent");
  assert.equal(events.length, 1);
  const values = events[0].getAllProperties().map((property) => [property.name, String(property.getFirstValue())]);
  return { text: String(body), ...Object.fromEntries(values) };
};

test("a booking that is moved twice and cancelled stays one event", async () => {
  const salon = await openSalon(server, { service: { name: "Corte, barba; tinte" } });
  const booking = await salon.book(client, "10:00");
  const files = [
    await download(booking),
    await download(await move(client, booking, { start: salon.at("10:15") })),
    await download(await move(salon.owner, booking, { start: salon.at("11:00") })),
    await download(await setStatus(client, booking, "cancelled")),
  ];

  assert.ok(files[0].text.includes(String.raw`SUMMARY:Corte\, barba\; tinte`));
  assert.equal(files[0].summary, "Corte, barba; tinte · Estudio Alba");
  assert.deepEqual(
    files.map(({ uid, sequence, dtstart, dtend, status }) => [uid, sequence, dtstart, dtend, status]),
    [
      [booking.id, "0", "2027-06-15T08:00:00Z", "2027-06-15T09:00:00Z", "CONFIRMED"],
      [booking.id, "1", "2027-06-15T08:15:00Z", "2027-06-15T09:15:00Z", "CONFIRMED"],
      [booking.id, "2", "2027-06-15T09:00:00Z", "2027-06-15T10:00:00Z", "CONFIRMED"],
      [booking.id, "3", "2027-06-15T09:00:00Z", "2027-06-15T10:00:00Z", "CANCELLED"],
    ],
  );
});

test("a long note with line breaks, accents and emoji comes back as it was typed", async () => {
  const note = `Como la última vez \\ «así»\nEND:VEVENT\n${"ñ💇".repeat(60)}`;
  const { text, description } = await download(await (await openSalon(server)).book(client, "10:00", { note }));

  assert.equal(description, `Lucía\n+34910000000\n${note}`);
  assert.ok(text.split("\r\n").every((line) => Buffer.byteLength(line) <= 75));
});

test("a home's street is in the file only once the booking is confirmed", async () => {
  const salon = await openSalon(server, { business: { hideAddress: true } });
  const request = await salon.book(client, "10:00");

  const tentative = await download(request);
  assert.equal(tentative.status, "TENTATIVE");
  assert.doesNotMatch(tentative.text, /Pez/);
  assert.match((await download(await setStatus(salon.owner, request, "confirmed"))).location, /^Calle del Pez 12/);
});
