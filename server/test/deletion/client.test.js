import assert from "node:assert/strict";
import { test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { signIn, signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const createBooking = async (salonOptions) => {
  const [salon, client] = await Promise.all([openSalon(server, salonOptions), signUp(server)]);
  return { salon, client, appointment: await salon.book(client, "09:00", { note: "Sensitive scalp" }) };
};

test("a future booking stays in the agenda, without the client's name or note", async () => {
  const { salon, client } = await createBooking();
  await client.delete("/me");

  const [{ status, clientId, clientName, clientDeleted, note }] = (
    await salon.owner.get(`${salon.path}/agenda?date=${TUESDAY}`)
  ).items;
  assert.deepEqual(
    { status, clientId, clientName, clientDeleted, note },
    { status: "confirmed", clientId: null, clientName: "", clientDeleted: true, note: "" },
  );
});

test("the business is notified, and all its notices say “Deleted user” in its language", async () => {
  const { salon, client } = await createBooking({ owner: { locale: "es" } });
  await client.delete("/me");

  const { items } = await salon.owner.get("/notifications");
  assert.deepEqual(
    items.map(({ kind, body }) => [kind, body.split(":")[0]]),
    [
      ["team_client_deleted", "Usuario eliminado"],
      ["team_booked", "Usuario eliminado"],
    ],
  );
});

test("a cash entry keeps no name when the business had erased the client's record first", async () => {
  const { salon, client, appointment } = await createBooking();
  const payment = { type: "income", amount: "25", method: "card", appointmentId: appointment.id };
  await salon.owner.post(`/appointments/${appointment.id}/status`, { status: "completed" });
  const { dayKey } = await salon.owner.post(`${salon.path}/cash-entries`, { ...payment, description: "Elena Ruiz" });
  await salon.owner.delete(`/clients/${appointment.clientRecordId}`);
  await client.delete("/me");

  assert.equal((await salon.owner.get(`${salon.path}/cash/${dayKey}`)).entries[0].description, "");
});

test("cash amounts stay", async () => {
  const { salon, client, appointment } = await createBooking();
  const payment = { type: "income", amount: "25", method: "card", appointmentId: appointment.id };
  const { dayKey } = await salon.owner.post(`${salon.path}/cash-entries`, payment);
  await client.delete("/me");
  assert.equal((await salon.owner.get(`${salon.path}/cash/${dayKey}`)).totals.income, "25.00");
});

test("the follower count drops by one, and a pending request is gone", async () => {
  const [publicSalon, privateSalon, client, otherFollower] = await Promise.all([
    openSalon(server),
    openSalon(server, { business: { isPrivate: true } }),
    signUp(server),
    signUp(server),
  ]);
  await otherFollower.put(`${publicSalon.path}/follow`);
  await client.put(`${publicSalon.path}/follow`);
  assert.equal((await client.put(`${privateSalon.path}/follow`)).status, "pending");
  await client.delete("/me");

  assert.equal((await publicSalon.owner.get(publicSalon.path)).followerCount, 1);
  assert.deepEqual((await privateSalon.owner.get(`${privateSalon.path}/followers?status=pending`)).items, []);
  assert.deepEqual((await privateSalon.owner.get("/notifications")).items, []);
});

test("every session is revoked and its socket closed", async () => {
  const client = await signUp(server);
  const tablet = await signIn(server, client.identifier);
  const socket = await listenAs(server, tablet);
  await client.delete("/me");

  assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
  for (const device of [client, tablet]) assert.equal(outcome(await device.attempt.get("/me")), "401 signed_out");
});

test("the address signs up again as a new, empty account", async () => {
  const { client } = await createBooking();
  await client.delete("/me");
  const newAccount = await signIn(server, client.identifier);

  assert.notEqual(newAccount.id, client.id);
  assert.equal((await newAccount.get("/me")).displayName, "");
  assert.deepEqual((await newAccount.get("/appointments?when=upcoming")).items, []);
});

test("no reminder is sent for the booking that stays", async () => {
  const { salon, client } = await createBooking();
  await client.delete("/me");
  const messageCount = server.outbox.sentTo(client.identifier).length;
  await server.setClock(salon.at("09:00", "2027-06-14"));
  assert.equal(server.outbox.sentTo(client.identifier).length, messageCount);
});

test("simultaneous deletions notify the business once", async () => {
  const { salon, client } = await createBooking();
  await Promise.all(Array.from({ length: 3 }, () => client.attempt.delete("/me")));
  const { items } = await salon.owner.get("/notifications");
  assert.equal(items.filter(({ kind }) => kind === "team_client_deleted").length, 1);
});
