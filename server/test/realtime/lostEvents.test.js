import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { HOUR, later } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { listenAs, openSocket } from "@citrine/dev/kit/socket.js";

import { revokeSessions } from "../../src/accounts/sessions.js";
import { transact } from "../../src/db/transact.js";
import { lockSessions } from "../../src/deletion/userQueries.js";
import { startBus } from "../../src/realtime/bus.js";
import { noticeStored } from "../../src/realtime/events.js";
import { createPeerMonitor } from "../../src/realtime/peerMonitor.js";
import { waitUntilBlocked } from "../support/locks.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests({ settings: { LOG_LEVEL: "silent" } });

const TEST_OPTIONS = { timeout: 30_000 };

test("the bus reports lost events when another server's heartbeat stops", TEST_OPTIONS, async (t) => {
  const bus = await startBus(server.settings.DATABASE_URL, server.newContext().log, { peerTimeoutMs: 50 });
  t.after(bus.stop);
  await assert.doesNotReject(once(bus, "lost"));
});

test("a bus announces its shutdown to the other servers", TEST_OPTIONS, async (t) => {
  const listener = await server.db.connect();
  t.after(() => listener.release(true));
  await listener.query("LISTEN citrine_events");
  const announcement = new Promise((resolve) => {
    listener.on("notification", ({ payload }) => payload.includes("stopped") && resolve(JSON.parse(payload)));
  });

  const bus = await startBus(server.settings.DATABASE_URL, server.newContext().log);
  await bus.stop();

  assert.deepEqual(await announcement, { peerStatus: "stopped" });
});

const createMonitorWithPeer = (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const onTimeout = t.mock.fn();
  const monitor = createPeerMonitor(1000, onTimeout);
  monitor.recordHeartbeat("peer");
  return { monitor, onTimeout };
};

test("a heartbeat restarts its server's timeout", (t) => {
  const { monitor, onTimeout } = createMonitorWithPeer(t);
  t.mock.timers.tick(999);
  monitor.recordHeartbeat("peer");
  t.mock.timers.tick(999);
  assert.equal(onTimeout.mock.callCount(), 0);
});

test("a server that shut down cleanly does not time out", (t) => {
  const { monitor, onTimeout } = createMonitorWithPeer(t);
  monitor.removePeer("peer");
  t.mock.timers.tick(1000);
  assert.equal(onTimeout.mock.callCount(), 0);
});

test("a socket is told to reconnect when its notice cannot be loaded", TEST_OPTIONS, async () => {
  const person = await signUp(server);
  const socket = await listenAs(server, person);
  server.newContext().publish(noticeStored({ id: "not-a-uuid", userId: person.id }));
  assert.equal(await socket.closed, SOCKET_CLOSE.tryAgain);
});

test("a socket is refused when its session is revoked during the sign-in", TEST_OPTIONS, async () => {
  const person = await signUp(server);
  const earlierSocket = await listenAs(server, person);
  // After an idle hour the sign-in updates the session row, and so waits for the revocation's lock.
  server.clock.set(later(server.clock.now(), 2 * HOUR));
  const context = server.newContext();

  const socket = await transact(context, async ({ db }) => {
    await lockSessions(db, { userId: person.id });
    const pendingSocket = await openSocket(server, { token: person.token });
    await waitUntilBlocked(server, 1);
    await revokeSessions({ db, publish: context.publish }, { userId: person.id });
    await earlierSocket.closed;
    return pendingSocket;
  });

  assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
});
