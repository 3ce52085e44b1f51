import assert from "node:assert/strict";
import { test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { DAY, later } from "@citrine/core/time";
import { signIn, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs, openSocket } from "@citrine/dev/kit/socket.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const MESSAGE_TOO_BIG = 1009;

/** The events that reached a socket before the answer to a ping sent now. */
const eventsHeardBy = async (socket) => {
  socket.send({ ping: true });
  await socket.next("pong");
  return socket.heard.map(({ event }) => event).filter((event) => event !== "pong");
};

test("a socket that greets with a token is told that it is ready", async () => {
  const socket = await listenAs(server, await signUp(server));
  assert.deepEqual(socket.heard, [{ event: "ready" }]);
});

test("any other greeting is refused, and hears nothing", async () => {
  for (const greeting of [{ token: "unknown" }, { token: 7 }, { token: "" }, { ping: true }, "hello", null]) {
    const socket = await openSocket(server, greeting);
    assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
    assert.deepEqual(socket.heard, []);
  }
});

test("a message that makes no sense is ignored, and an oversized one closes the socket", async () => {
  const socket = await listenAs(server, await signUp(server));
  [null, [], { watch: "everything" }].forEach(socket.send);
  assert.deepEqual(await eventsHeardBy(socket), ["ready"]);

  socket.send("x".repeat(2000));
  assert.equal(await socket.closed, MESSAGE_TOO_BIG);
});

test("signing out closes that device's socket and no other, and its token opens no new one", async () => {
  const phone = await signUp(server);
  const onPhone = await listenAs(server, phone);
  const onTablet = await listenAs(server, await signIn(server, phone.identifier));
  await phone.post("/auth/sign-out");

  assert.equal(await onPhone.closed, SOCKET_CLOSE.signedOut);
  assert.deepEqual(await eventsHeardBy(onTablet), ["ready"]);
  assert.equal(await (await openSocket(server, { token: phone.token })).closed, SOCKET_CLOSE.signedOut);
});

test("a booking is told to its owner and its client, and others hear only that the time is taken", async () => {
  const [salon, client, stranger] = await Promise.all([openSalon(server), signUp(server), signUp(server)]);
  const [owners, clients, strangers] = await Promise.all(
    [salon.owner, client, stranger].map((person) => listenAs(server, person)),
  );
  const { id, businessId, staffId, start, end } = await salon.book(client, "10:00");

  assert.equal((await owners.next("appointment_changed")).id, id);
  assert.equal((await owners.next("notification")).sound, "business");
  assert.equal((await clients.next("appointment_changed")).id, id);
  assert.deepEqual(await strangers.next("slot_taken"), { businessId, staffId, start, end });
  assert.deepEqual(await eventsHeardBy(strangers), ["ready", "slot_taken"]);
});

test("a socket hears of taken times only at the business that it watches", async () => {
  const [watched, other, person] = await Promise.all([openSalon(server), openSalon(server), signUp(server)]);
  const [watching, idle] = await Promise.all([1, 2].map(() => listenAs(server, person, { watch: null })));
  watching.send({ watch: watched.business.id });
  await eventsHeardBy(watching);

  await other.bookManually("10:00");
  await watched.bookManually("10:00");

  assert.equal((await watching.next("slot_taken")).businessId, watched.business.id);
  assert.deepEqual(await eventsHeardBy(idle), ["ready"]);
});

test("a session that lapses has its socket closed", async () => {
  const socket = await listenAs(server, await signUp(server));
  await server.setClock(later(server.clock.now(), 90 * DAY));
  assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
});
