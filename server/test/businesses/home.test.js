import assert from "node:assert/strict";
import { test } from "node:test";

import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const STREET_OR_PIN = /del Pez|"28004"|40\.4168\b/;
const openHome = (business) => openSalon(server, { business: { hideAddress: true, postcode: "28004", ...business } });
const assertHidden = (reply) => assert.doesNotMatch(JSON.stringify(reply), STREET_OR_PIN);

test("a stranger sees a home's area, on its profile and in a search, but not its street or pin", async () => {
  const { path, business } = await openHome();
  const stranger = await signUp(server);
  const profile = await stranger.get(path);
  const { items } = await stranger.get(`/businesses?${new URLSearchParams(profile.point)}`);
  const listed = items.find(({ id }) => id === business.id);

  assertHidden([profile, listed]);
  assert.deepEqual([profile.locality, profile.geohash.length, listed.distanceKm], ["Madrid", 6, 0]);
  assert.deepEqual([business.address, business.point], ["Calle del Pez 12", MADRID]);
});

test("neighbouring homes show at the same point", async () => {
  const stranger = await signUp(server);
  const homes = [await openHome(), await openHome({ point: { lat: 40.4171, lng: -3.7041 } })];
  const [one, other] = await Promise.all(homes.map(({ path }) => stranger.get(path)));
  assert.deepEqual(one.point, other.point);
});

test("a client sees the street only while their booking is confirmed", async () => {
  const { owner, path, book } = await openHome();
  const client = await signUp(server);
  const booking = await book(client, "10:00");
  const read = () => Promise.all([client.get(path), client.get(`/appointments/${booking.id}`)]);
  const mark = (status) => owner.post(`/appointments/${booking.id}/status`, { status });
  assertHidden([booking, await read()]);

  await mark("confirmed");
  const [profile, confirmed] = await read();
  assert.deepEqual([profile.address, confirmed.business.address], ["Calle del Pez 12", "Calle del Pez 12"]);

  await mark("cancelled");
  assertHidden(await read());
});

test("marking an address as a home hides it and turns on approval, which then can't be turned off", async () => {
  const { owner, path } = await openSalon(server);
  assert.equal((await owner.patch(path, { hideAddress: true })).approveBookings, true);
  assertHidden(await (await signUp(server)).get(path));

  const { status, code } = await owner.attempt.patch(path, { approveBookings: false });
  assert.deepEqual([status, code], [409, "home_needs_approval"]);
});

test("an address that is no longer a home shows in full, and approval is the owner's choice again", async () => {
  const { owner, path } = await openHome();
  assert.equal((await owner.patch(path, { hideAddress: false })).approveBookings, true);
  await owner.patch(path, { approveBookings: false });

  const { address, point, approveBookings } = await (await signUp(server)).get(path);
  assert.deepEqual([address, point, approveBookings], ["Calle del Pez 12", MADRID, false]);
});
