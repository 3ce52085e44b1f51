import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { after, beforeEach, test } from "node:test";

import { createOutbox } from "@citrine/dev/api/outbox.js";
import { startMailServer, UNKNOWN_MAILBOX } from "@citrine/dev/kit/mailServer.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { createSmtpMail } from "../../src/gateways/smtpMail.js";
import { enqueue } from "../../src/jobs/enqueue.js";
import { move, setStatus } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";
import { createBooking, listCopies, MONDAY } from "./support.js";

const inbox = createOutbox();
const [runningMailServer, stoppedMailServer] = await Promise.all([startMailServer(inbox), startMailServer(inbox)]);
await stoppedMailServer.stop();

const mail = {};
const sms = {};
const server = await serverForTests({ world: { mail, sms }, settings: { LOG_LEVEL: "silent" } });
after(runningMailServer.stop);
// Sign-up reads its codes from the server's outbox.
beforeEach(() => [mail, sms].forEach((gateway) => Object.assign(gateway, server.outbox)));

const routeMailTo = ({ url }) => Object.assign(mail, createSmtpMail(url, "Citrine <hello@citrine.example>"));

const listMailJobs = async () =>
  (await server.db.query("SELECT id, last_error FROM graphile_worker.jobs WHERE task_identifier = 'sendMailCopy'"))
    .rows;

const createBookingThenRouteMailTo = async (mailServer, options) => {
  const scene = await createBooking(server, options);
  await server.settle();
  routeMailTo(mailServer);
  return scene;
};

const cancelAsOwner = async ({ salon, booking }) => {
  await setStatus(salon.owner, booking, "cancelled");
  await server.settle();
};

const listSubjectsAfterRecovery = async (client) => {
  routeMailTo(runningMailServer);
  await server.settle();
  return listCopies(inbox, client).map(({ subject }) => subject);
};

test("a cancellation by the business arrives over SMTP", async () => {
  const scene = await createBookingThenRouteMailTo(runningMailServer);
  await cancelAsOwner(scene);

  const [{ subject, text, html }] = listCopies(inbox, scene.client);
  assert.equal(subject, "Booking cancelled");
  for (const content of [text, html]) {
    assert.match(content, /Estudio Alba cancelled Cut and finish on Tuesday 15 June at 10:00/);
  }
});

test("a copy that failed while the mail server was down arrives once it is up", async () => {
  const scene = await createBookingThenRouteMailTo(stoppedMailServer);
  await cancelAsOwner(scene);
  assert.deepEqual(listCopies(inbox, scene.client), []);
  assert.deepEqual(await listSubjectsAfterRecovery(scene.client), ["Booking cancelled"]);
});

test("delayed copies about a booking that has since changed are dropped", async () => {
  const scene = await createBookingThenRouteMailTo(stoppedMailServer);
  await server.setClock(scene.salon.at("10:00", MONDAY));
  await move(scene.salon.owner, scene.booking, { start: scene.salon.at("11:00") });
  await cancelAsOwner(scene);
  assert.deepEqual(await listSubjectsAfterRecovery(scene.client), ["Booking cancelled"]);
});

test("a delayed reminder is dropped once the booking has started", async () => {
  const { salon, client } = await createBookingThenRouteMailTo(stoppedMailServer);
  await server.setClock(salon.at("10:00", MONDAY));
  await server.setClock(salon.at("10:00"));
  assert.deepEqual(await listSubjectsAfterRecovery(client), []);
});

test("a delayed copy is dropped once the messages toggle is off", async () => {
  const scene = await createBookingThenRouteMailTo(stoppedMailServer);
  await cancelAsOwner(scene);
  await scene.client.patch("/me", { notifPrefs: { messages: false } });
  assert.deepEqual(await listSubjectsAfterRecovery(scene.client), []);
});

test("a copy to a mailbox that does not exist is not retried", async () => {
  await cancelAsOwner(
    await createBookingThenRouteMailTo(runningMailServer, { client: { identifier: UNKNOWN_MAILBOX } }),
  );
  assert.deepEqual(await listMailJobs(), []);
});

test("a failed job does not store the recipient's address", async () => {
  const scene = await createBookingThenRouteMailTo(runningMailServer);
  mail.send = ({ to }) => Promise.reject(new Error(`451 <${to}>: try again later`));
  await cancelAsOwner(scene);
  assert.doesNotMatch((await listMailJobs())[0].last_error, /@/);
});

test("a job locked by a killed server runs again after 3 minutes", async () => {
  const scene = await createBookingThenRouteMailTo(stoppedMailServer);
  await cancelAsOwner(scene);
  const [job] = await listMailJobs();
  await server.db.query(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '181 seconds' WHERE id = $1",
    [job.id],
  );
  assert.deepEqual(await listSubjectsAfterRecovery(scene.client), ["Booking cancelled"]);
});

test("a mail server that hangs delays neither sweeps nor SMS", { timeout: 60_000 }, async (t) => {
  const mailScene = await createBooking(server);
  const smsScene = await createBooking(server, { client: { identifier: "+34612345678" } });
  const socket = await listenAs(server, smsScene.client);
  const gatewayEvents = new EventEmitter();
  const smsSent = once(gatewayEvents, "sms");
  const mailReleased = once(gatewayEvents, "release");
  sms.send = async (message) => gatewayEvents.emit("sms", message);
  mail.send = () => mailReleased;
  t.after(() => gatewayEvents.emit("release"));

  for (let hour = 1; hour <= 20; hour += 1) {
    const start = mailScene.salon.at(`${String(hour).padStart(2, "0")}:30`);
    await move(mailScene.salon.owner, mailScene.booking, { start });
  }
  server.clock.set(smsScene.salon.at("10:00", MONDAY));
  await enqueue(server, "sweep", {});

  assert.equal((await socket.next("notification")).type, "reminder");
  assert.match((await smsSent)[0].text, /Your booking at Estudio Alba/);
});
