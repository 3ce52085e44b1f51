import assert from "node:assert/strict";
import { test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs, openSocket, reconnectAs } from "@citrine/dev/kit/socket.js";

import { runDuringDatabaseOutage } from "../support/databaseOutage.js";
import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests({ settings: { LOG_LEVEL: "silent" } });

test("while the database is away requests get 503 and sockets are sent off, and then all works again", async () => {
  const { owner, bookManually } = await openSalon(server);
  const before = await listenAs(server, owner);

  await runDuringDatabaseOutage(server, async () => {
    assert.equal(await before.closed, SOCKET_CLOSE.tryAgain);
    assert.equal(outcome(await owner.attempt.get("/me")), "503 unavailable");
    assert.equal((await fetch(`${server.url}/health`)).status, 503);
    assert.equal(await (await openSocket(server, { token: owner.token })).closed, SOCKET_CLOSE.tryAgain);
  });

  const socket = await reconnectAs(server, owner);
  const { id } = await bookManually("10:00");
  assert.equal((await socket.next("appointment_changed")).id, id);
});
