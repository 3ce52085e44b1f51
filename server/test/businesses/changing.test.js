import assert from "node:assert/strict";
import { test } from "node:test";

import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

test("a change touches only its own fields, and reads a phone as one of the business's country", async () => {
  const { owner, path, business } = await openSalon(server);
  assert.deepEqual(await owner.patch(path, { phone: "612 34 56 78" }), { ...business, phone: "+34612345678" });
});

test("a business can be sent back as it was read", async () => {
  const { owner, path, business } = await openSalon(server, { business: { hideAddress: true } });
  assert.deepEqual(await owner.patch(path, business), business);
});

test("changes from two phones at once are both kept", async () => {
  const { owner, path } = await openSalon(server);
  await Promise.all([owner.patch(path, { name: "Alba Norte" }), owner.patch(path, { approveBookings: true })]);

  const { name, approveBookings } = await owner.get(path);
  assert.deepEqual([name, approveBookings], ["Alba Norte", true]);
});

test("a renamed business is found by its new name and no longer by the old", async () => {
  const { owner, path } = await openSalon(server, { business: { name: "Tijeras" } });
  const count = async (q) => (await owner.get(`/businesses?${new URLSearchParams({ ...MADRID, q })}`)).items.length;
  await owner.patch(path, { name: "Melénica" });
  assert.deepEqual([await count("melenica"), await count("tijeras")], [1, 0]);
});

test("a corrected street keeps the pin, and a new postcode moves it", async () => {
  const { owner, path } = await openSalon(server);
  assert.deepEqual((await owner.patch(path, { address: "Calle del Pez 14, Madrid" })).point, MADRID);
  assert.equal((await owner.patch(path, { postcode: "50001" })).locality, "Zaragoza");
});

test("the currency can change until the first booking, even a cancelled one", async () => {
  const { owner, path, book } = await openSalon(server);
  const client = await signUp(server);
  assert.equal((await owner.patch(path, { currency: "GBP" })).currencyFixed, false);

  const booking = await book(client, "10:00");
  await client.post(`/appointments/${booking.id}/status`, { status: "cancelled" });

  assert.equal(booking.currency, "GBP");
  assert.equal((await owner.attempt.patch(path, { currency: "EUR", name: "Other" })).code, "currency_fixed");
  const { name, currencyFixed } = await owner.patch(path, { currency: "gbp" });
  assert.deepEqual([name, currencyFixed], ["Estudio Alba", true]);
  assert.equal((await client.get(path)).currencyFixed, undefined);
});

test("a cash entry fixes the currency too", async () => {
  const { owner, path } = await openSalon(server);
  await owner.post(`${path}/cash-entries`, { type: "expense", amount: "4,50", method: "cash" });
  assert.equal((await owner.attempt.patch(path, { currency: "USD" })).code, "currency_fixed");
});

test("a new time zone moves the hours, keeps each booking's instant and lists those left outside", async () => {
  const { owner, path, book, freeTimes } = await openSalon(server);
  const client = await signUp(server);
  const early = await book(client, "09:00");
  await book(client, "10:00");

  const { affected } = await owner.patch(path, { timezone: "Atlantic/Canary" });

  const { start, status, timezone } = await client.get(`/appointments/${early.id}`);
  assert.deepEqual([start, status, timezone], [early.start, "confirmed", "Atlantic/Canary"]);
  assert.deepEqual(
    affected.map(({ id }) => id),
    [early.id],
  );
  assert.equal((await owner.get(`${path}/affected-bookings`)).total, 1);
  // On Madrid's clock, where the hours now run from 10:00 to 13:00.
  assert.deepEqual(await freeTimes(), ["11:00", "11:15", "11:30", "11:45", "12:00"]);
});

test("approving bookings applies only to those made while it is on", async () => {
  const { owner, path, book } = await openSalon(server);
  const client = await signUp(server);
  await book(client, "09:00");
  await owner.patch(path, { approveBookings: true });
  await book(client, "10:00");
  await owner.patch(path, { approveBookings: false });
  await book(client, "11:00");

  const { items } = await client.get("/appointments?when=upcoming");
  assert.deepEqual(
    items.map(({ status }) => status),
    ["confirmed", "pending", "confirmed"],
  );
});

test("the picture is one of the owner's own uploads, and stays until removed", async () => {
  const { owner, path } = await openSalon(server);
  const own = await uploadPicture(owner);
  await owner.patch(path, { pictureUrl: own });

  for (const pictureUrl of [await uploadPicture(await signUp(server)), `${server.url}/photo.jpg`]) {
    const { body } = await owner.attempt.patch(path, { pictureUrl });
    assert.deepEqual(body.error.fields, { pictureUrl: "not_your_upload" });
  }
  assert.equal((await owner.patch(path, { name: "Alba" })).pictureUrl, own);
  assert.equal((await owner.patch(path, { pictureUrl: null })).pictureUrl, null);
});
