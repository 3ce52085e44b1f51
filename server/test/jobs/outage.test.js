import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";

import { createOutbox } from "@citrine/dev/api/outbox.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createLog } from "../../src/log.js";
import { runDuringDatabaseOutage } from "../support/databaseOutage.js";
import { serverForTests } from "../support/server.js";

const events = new EventEmitter();
const log = createLog("warn", { write: (line) => events.emit(JSON.parse(line).msg) });
const outbox = createOutbox();
const server = { ...(await serverForTests({ world: { log, mail: outbox } })), outbox };

test("jobs run again after one has finished during a database outage", { timeout: 60_000 }, async (context) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const [firstBooking, secondBooking] = [await salon.book(client, "09:00"), await salon.book(client, "10:00")];
  await server.settle();
  const sendMail = context.mock.method(outbox, "send", async () => {
    events.emit("sendStarted");
    await once(events, "sendReleased");
  });
  const cancelAndWaitForMail = ({ id }) =>
    Promise.all([once(events, "sendStarted"), salon.owner.post(`/appointments/${id}/status`, { status: "cancelled" })]);

  await cancelAndWaitForMail(firstBooking);
  await runDuringDatabaseOutage(server, async () => {
    events.emit("sendReleased");
    await once(events, "job runner exited, restarting");
  });
  await cancelAndWaitForMail(secondBooking);
  events.emit("sendReleased");

  assert.equal(sendMail.mock.callCount(), 2);
});
