import assert from "node:assert/strict";
import { test } from "node:test";

import { later, MINUTE } from "@citrine/core/time";
import { startDevServer } from "@citrine/dev/api/server.js";
import { freePort } from "@citrine/dev/kit/freePort.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { sendDueReminders } from "../../src/reminders/sendDueReminders.js";
import { serverForTests } from "../support/server.js";
import { createBooking, listCopies, listNoticesOfType, MONDAY } from "./support.js";

const server = await serverForTests();

const startSecondServer = async () =>
  startDevServer(
    { ...server.settings, PORT: await freePort() },
    { now: server.clock.now(), world: { mail: server.outbox } },
  );

const listPushed = (socket) => socket.heard.filter(({ event }) => event === "notification").map(({ data }) => data);

const runSchedulerEachMinute = async (runningServer, from, to) => {
  for (let now = new Date(from); now <= new Date(to); now = later(now, MINUTE)) {
    await sendDueReminders({ ...runningServer.newContext(), now });
  }
};

test("a scheduler that runs each minute for 25 h, with a restart and a reconnect, sends exactly two", async () => {
  const { salon, client } = await createBooking(server);
  const uptimes = [
    [salon.at("09:30", MONDAY), salon.at("10:00", MONDAY)],
    [salon.at("10:00", MONDAY), salon.at("10:30")],
  ];

  const pushed = [];
  for (const [from, to] of uptimes) {
    const runningServer = await startSecondServer();
    const socket = await listenAs(runningServer, client);
    await runSchedulerEachMinute(runningServer, from, to);
    await socket.next("notification").finally(runningServer.stop);
    pushed.push(...listPushed(socket));
  }

  assert.deepEqual(
    pushed.map(({ createdAt }) => createdAt),
    [salon.at("10:00", MONDAY), salon.at("08:00")],
  );
  assert.deepEqual(await listNoticesOfType(client, "reminder"), pushed);
});

test("two servers on one database send each reminder once, to a socket on either", async (t) => {
  const servers = [server, await startSecondServer()];
  t.after(servers[1].stop);
  const { salon, client } = await createBooking(server);
  for (const time of ["09:00", "11:00"]) await salon.book(client, time);
  const sockets = await Promise.all(servers.map((runningServer) => listenAs(runningServer, client)));

  await Promise.all(servers.map(({ setClock }) => setClock(salon.at("11:00", MONDAY))));

  const stored = await listNoticesOfType(client, "reminder");
  assert.equal(stored.length, 3);
  assert.equal(listCopies(server.outbox, client).length, 3);
  for (const socket of sockets) {
    for (const { id } of stored) await socket.next("notification", (notice) => notice.id === id);
    assert.equal(listPushed(socket).length, 3);
  }
});

test("one sweep sends and pushes more reminders than fit in a batch", async () => {
  const { salon, client, booking } = await createBooking(server, { client: { notifPrefs: { messages: false } } });
  await server.db.query(
    `WITH members AS (INSERT INTO staff (business_id, name) SELECT $1, 'Member' FROM generate_series(1, 599) RETURNING id)
    INSERT INTO appointments (
      staff_id, business_id, client_id, client_record_id, lines, price, starts_at, ends_at, blocked_until, status,
      remind_at, created_at
    )
    SELECT members.id, business_id, client_id, client_record_id, lines, price, starts_at, ends_at, blocked_until, status,
      remind_at, created_at
    FROM members, appointments WHERE appointments.id = $2`,
    [salon.business.id, booking.id],
  );
  const socket = await listenAs(server, client);

  await server.setClock(salon.at("10:00", MONDAY));
  await socket.next("notification", () => socket.heard.length > 600);
  assert.equal(new Set(listPushed(socket).map(({ reminderId }) => reminderId)).size, 600);
});
