import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { later, MINUTE } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";

import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { visitorOf } from "../support/signInSteps.js";

const mail = {};
const server = await serverForTests({ world: { mail, sms: null }, settings: { LOG_LEVEL: "silent" } });

const mendMail = () => {
  mail.send = server.outbox.send;
};
const breakMail = (meanwhile) => {
  mail.send = async () => {
    await meanwhile?.();
    throw new Error("The mail server is away");
  };
};
beforeEach(mendMail);

test("without an SMS gateway, sign-in offers e-mail only", async () => {
  assert.deepEqual(await callerFor(server).get("/auth/methods"), { email: true, sms: false });
  assert.equal(outcome(await visitorOf(server, { identifier: "+34612345678" }).ask()), "400 sms_unavailable");
});

test("codes that could not be sent get 503, and don't hold up the next try", async () => {
  const { ask } = visitorOf(server);
  breakMail();
  for (let count = 0; count < 6; count += 1) assert.equal(outcome(await ask()), "503 code_not_sent");
  mendMail();
  assert.equal(outcome(await ask()), "204");
});

test("a code that could not be sent leaves the one before it working", async () => {
  const { ask, verify, lastCode } = visitorOf(server);
  await ask();
  server.clock.set(later(server.clock.now(), MINUTE));
  breakMail();
  assert.equal(outcome(await ask()), "503 code_not_sent");
  assert.equal(outcome(await verify(lastCode())), "200");
});

test("a code that was guessed at while its sending failed counts like any other", async () => {
  const { ask, verify } = visitorOf(server);
  breakMail(() => verify("a guess"));
  assert.equal(outcome(await ask()), "503 code_not_sent");
  assert.equal(outcome(await ask()), "429 code_just_sent");
});

test("codes that could not be sent count towards their network's limit", async () => {
  const ask = () => visitorOf(server, { ip: "203.0.113.9" }).ask();
  breakMail();
  assert.deepEqual(await outcomesOf(60, ask), { "503 code_not_sent": 60 });
  assert.equal(outcome(await ask()), "429 too_many_codes");
});
