import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { Agent, request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { createOutbox } from "@citrine/dev/api/outbox.js";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { startProductionServer } from "@citrine/dev/kit/childServer.js";
import { startMailServer, UNKNOWN_MAILBOX } from "@citrine/dev/kit/mailServer.js";
import { lastCodeSentTo, signIn, signUp } from "@citrine/dev/kit/people.js";
import { startSmsGateway, UNKNOWN_NUMBER } from "@citrine/dev/kit/smsGateway.js";
import { listenAs } from "@citrine/dev/kit/socket.js";
import { createThrowawayDatabase } from "@citrine/dev/kit/throwawayDatabase.js";

import { outcome } from "../support/outcome.js";
import { visitorOf } from "../support/signInSteps.js";

const outbox = createOutbox();
const [database, mail, sms, MEDIA_DIR] = await Promise.all([
  createThrowawayDatabase(),
  startMailServer(outbox),
  startSmsGateway(outbox),
  mkdtemp(join(tmpdir(), "citrine-media-")),
]);

const start = async (settings) => ({
  outbox,
  ...(await startProductionServer({ DATABASE_URL: database.url, SMTP_URL: mail.url, MEDIA_DIR, ...settings })),
});
const [server, second] = await Promise.all([start({ SMS_URL: sms.url, SMS_DAILY_CAP: 1 }), start()]);

after(async () => {
  await Promise.all([server.stop(), second.stop()]);
  await Promise.all([database.drop(), mail.stop(), sms.stop(), rm(MEDIA_DIR, { recursive: true })]);
});

test("a code is delivered over SMTP in the reader's language, and signs them in once", async () => {
  const { identifier, ask, verify, lastCode } = visitorOf(server);
  await ask({ locale: "es" });
  const [{ from, subject, html }] = outbox.sentTo(identifier);

  assert.deepEqual({ from, subject }, { from: "hello@citrine.example", subject: "Tu código de Citrine" });
  assert.ok(html.includes(lastCode()));
  assert.equal((await verify(lastCode())).body.user.email, identifier);
  assert.equal(outcome(await verify(lastCode())), "401 wrong_code");
});

test("a code is posted to the SMS gateway as {to, text} and signs its reader in, up to the daily cap", async () => {
  const person = await signIn(server, "+34612345678");
  const text = `Your Citrine code is ${lastCodeSentTo(server, "+34612345678")}. It works once and lasts 10 minutes.`;

  assert.deepEqual(outbox.sentTo("+34612345678"), [{ to: "+34612345678", text }]);
  assert.equal((await person.get("/me")).phone, "+34612345678");
  assert.equal(outcome(await visitorOf(server, { identifier: "+33612345678" }).ask()), "429 sms_cap_reached");
  assert.deepEqual(outbox.sentTo("+33612345678"), []);
});

test("sign-in by SMS is offered only with SMS_URL", async () => {
  assert.equal((await callerFor(server).get("/auth/methods")).sms, true);
  assert.equal((await callerFor(second).get("/auth/methods")).sms, false);
});

test("the dev routes don't exist", async () => {
  const { attempt } = callerFor(server);
  assert.equal(outcome(await attempt.get("/dev/outbox")), "404 not_found");
  assert.equal(outcome(await attempt.put("/dev/clock", { now: null })), "404 not_found");
});

test("signing out on one server closes the socket held by another", async () => {
  const person = await signUp(server);
  const socket = await listenAs(second, person);
  await person.post("/auth/sign-out");
  assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
});

test("after SIGTERM, a keep-alive connection that was busy is closed with its next response", async (t) => {
  const stoppingServer = await start();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  t.after(() => agent.destroy());
  const socket = await listenAs(stoppingServer, await signUp(stoppingServer));
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const pendingRequest = request(`${stoppingServer.url}/auth/request-code`, { agent, method: "POST", headers });
  await once(pendingRequest, "continue");

  const exitCode = stoppingServer.stop();
  await socket.closed;
  pendingRequest.end("{}");
  const [response] = await once(request(`${stoppingServer.url}/health`, { agent }).end(), "response");

  assert.equal(response.resume().headers.connection, "close");
  assert.equal(await exitCode, 0);
});

test("a server's whole run", async (context) => {
  const own = await start({ SMS_URL: `${sms.url}?key=gateway-secret`, LOG_LEVEL: "debug" });
  context.after(() => own.stop());
  const person = await signUp(own, { homePoint: { lat: 40.43219, lng: -3.71234 } });
  const socket = await listenAs(own, person);
  await person.get("/businesses?lat=40.43219&lng=-3.71234&radiusKm=10");
  const refused = await Promise.all(
    [UNKNOWN_MAILBOX, UNKNOWN_NUMBER].map((identifier) => visitorOf(own, { identifier }).ask()),
  );
  const exitCode = await own.stop();

  await context.test("answers 503 when the mail server or the gateway refuses a code", () => {
    assert.deepEqual(refused.map(outcome), ["503 code_not_sent", "503 code_not_sent"]);
  });

  await context.test("ends cleanly on SIGTERM, telling sockets to come back", async () => {
    assert.equal(exitCode, 0);
    assert.equal(await socket.closed, SOCKET_CLOSE.tryAgain);
  });

  await context.test("logs routes and failures, but no token, code, address, position or key", () => {
    const log = own.output().replace(/"(time|pid)":\d+/g, "");
    const secrets = [person.token, lastCodeSentTo(own, person.identifier), "Citrine code", "gateway-secret"];
    const personal = [person.identifier, UNKNOWN_MAILBOX, UNKNOWN_NUMBER.slice(1), "2001:db8", "40.43219", "3.71234"];

    assert.match(log, /"route":"\/businesses","status":200/);
    assert.match(log, /no such mailbox/);
    assert.match(log, /status code 422/);
    assert.deepEqual(
      [...secrets, ...personal].filter((text) => log.includes(text)),
      [],
    );
  });
});
