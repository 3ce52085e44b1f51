import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { addDays, dateIn } from "@citrine/core/time";
import { createOutbox } from "@citrine/dev/api/outbox.js";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { startProductionServer } from "@citrine/dev/kit/childServer.js";
import { startMailServer } from "@citrine/dev/kit/mailServer.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { retryUntilResolved } from "@citrine/dev/kit/retry.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs, reconnectAs } from "@citrine/dev/kit/socket.js";
import { startTcpProxy } from "@citrine/dev/kit/tcpProxy.js";
import { createThrowawayDatabase } from "@citrine/dev/kit/throwawayDatabase.js";

import { outcome } from "../support/outcome.js";

const TEST_OPTIONS = { timeout: 60_000 };

const outbox = createOutbox();
const [database, mailServer, MEDIA_DIR] = await Promise.all([
  createThrowawayDatabase(),
  startMailServer(outbox),
  mkdtemp(join(tmpdir(), "citrine-media-")),
]);
const proxy = await startTcpProxy(database.url);
const settings = { DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: 1500, SMTP_URL: mailServer.url, MEDIA_DIR };
const server = { outbox, ...(await startProductionServer(settings)) };

after(async () => {
  await server.stop("SIGKILL");
  await Promise.all([proxy.stop(), database.drop(), mailServer.stop(), rm(MEDIA_DIR, { recursive: true })]);
});

const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
const visitor = callerFor(server);
const date = addDays(dateIn(salon.business.timezone, Date.now()), 5);

describe("while the network to the database drops packets", TEST_OPTIONS, () => {
  let socket;
  let healthResponse;
  let bookingResponse;

  before(async () => {
    socket = await listenAs(server, salon.owner);
    proxy.startOutage();
    healthResponse = visitor.attempt.get("/health");
    bookingResponse = client.attempt.post("/appointments", salon.request("09:00", { date }));
  });
  after(proxy.endOutage);

  test("the health check answers 503", async () => assert.equal((await healthResponse).status, 503));

  test("a booking answers 503", async () => assert.equal(outcome(await bookingResponse), "503 unavailable"));

  test("a socket is told to reconnect", async () => assert.equal(await socket.closed, SOCKET_CLOSE.tryAgain));
});

describe("once the database is reachable again", TEST_OPTIONS, () => {
  before(() => retryUntilResolved(() => visitor.get("/health")));

  test("a socket receives events", async () => {
    const socket = await reconnectAs(server, salon.owner);
    const { id } = await salon.bookManually("10:00", { date });
    assert.equal((await socket.next("appointment_changed")).id, id);
  });

  test("the job queue delivers mail", async () => {
    outbox.empty();
    await salon.book(client, "11:00", { date });
    await retryUntilResolved(() => assert.equal(outbox.sentTo(salon.owner.identifier).length, 1));
  });
});

test("SIGTERM ends the process cleanly while the network drops packets", TEST_OPTIONS, async () => {
  proxy.startOutage();
  assert.equal(await server.stop(), 0);
});
