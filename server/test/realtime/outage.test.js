import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { onServerOf } from "@citrine/dev/api/databases.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { listenAs, openSocket } from "@citrine/dev/kit/socket.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests({ settings: { LOG_LEVEL: "silent" } });

/** Shuts this test's own database to the server while `work` runs. */
const withoutDatabase = (work) =>
  onServerOf(server.settings.DATABASE_URL, async (admin) => {
    const name = new URL(server.settings.DATABASE_URL).pathname.slice(1);
    await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await admin.query(
      "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND application_name = 'citrine'",
      [name],
    );
    await work().finally(() => admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`));
  });

const reconnect = async (person) => {
  const socket = await openSocket(server, { token: person.token });
  const closedWith = await Promise.race([socket.next("ready"), socket.closed]);
  return closedWith === SOCKET_CLOSE.tryAgain ? sleep(50).then(() => reconnect(person)) : socket;
};

test("while the database is away requests get 503 and sockets are sent off, and then all works again", async () => {
  const { owner, bookManually } = await openSalon(server);
  const before = await listenAs(server, owner);

  await withoutDatabase(async () => {
    assert.equal(await before.closed, SOCKET_CLOSE.tryAgain);
    assert.equal(outcome(await owner.attempt.get("/me")), "503 unavailable");
    assert.equal((await fetch(`${server.url}/health`)).status, 503);
    assert.equal(await (await openSocket(server, { token: owner.token })).closed, SOCKET_CLOSE.tryAgain);
  });

  const socket = await reconnect(owner);
  const { id } = await bookManually("10:00");
  assert.equal((await socket.next("appointment_changed")).id, id);
});
