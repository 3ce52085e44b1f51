import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, later, MINUTE, SECOND } from "@citrine/core/time";
import { codeOtherThan } from "@citrine/dev/kit/people.js";

import { redeemCode } from "../../src/accounts/oneTimeCodes.js";
import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { visitorOf } from "../support/signInSteps.js";

const server = await serverForTests();

const wait = (milliseconds) => server.setClock(later(server.clock.now(), milliseconds));

const withCode = async () => {
  const visitor = visitorOf(server);
  await visitor.ask();
  return { ...visitor, code: visitor.lastCode() };
};

test("codes are six random digits", async () => {
  const codes = (await Promise.all(Array.from({ length: 20 }, withCode))).map(({ code }) => code);
  assert.ok(codes.every((code) => /^\d{6}$/.test(code)));
  assert.ok(new Set(codes).size > 17);
});

test("a wrong code gets 401, and the right one still works", async () => {
  const { verify, code } = await withCode();
  assert.equal(outcome(await verify(codeOtherThan(code))), "401 wrong_code");
  assert.equal(outcome(await verify(code)), "200");
});

test("a code is good only for the address that it was sent to", async () => {
  const { code } = await withCode();
  assert.equal(outcome(await visitorOf(server).verify(code)), "401 wrong_code");
});

test("a code works once, even when sent ten times at once", async () => {
  const { verify, code } = await withCode();
  assert.deepEqual(await outcomesOf(10, () => verify(code)), { 200: 1, "401 wrong_code": 9 });
});

test("a code lasts 10 minutes", async () => {
  const [inTime, late] = [await withCode(), await withCode()];
  await wait(10 * MINUTE - SECOND);
  assert.equal(outcome(await inTime.verify(inTime.code)), "200");
  await wait(SECOND);
  assert.equal(outcome(await late.verify(late.code)), "401 wrong_code");
});

test("a code survives four wrong tries, and the fifth ends it", async () => {
  const rightCodeAfter = async (wrongTries) => {
    const { verify, code } = await withCode();
    await outcomesOf(wrongTries, () => verify(codeOtherThan(code)));
    return outcome(await verify(code));
  };
  assert.equal(await rightCodeAfter(4), "200");
  assert.equal(await rightCodeAfter(5), "401 wrong_code");
});

test("a new code replaces the old one for good", async () => {
  const { ask, verify, lastCode, code: old } = await withCode();
  await wait(30 * SECOND);
  await ask();
  assert.equal(outcome(await verify(old)), "401 wrong_code");
  assert.equal(outcome(await verify(lastCode())), "200");
  assert.equal(outcome(await verify(old)), "401 wrong_code");
});

test("resending an unused code waits 30 seconds, and says how many are left", async () => {
  const { ask } = await withCode();
  await wait(18 * SECOND);
  const early = await ask();
  assert.equal(outcome(early), "429 code_just_sent");
  assert.equal(early.headers.get("retry-after"), "12");
  await wait(12 * SECOND);
  assert.equal(outcome(await ask()), "204");
});

test("asking five times at once sends one code, which works", async () => {
  const { ask, verify, lastCode, identifier } = visitorOf(server);
  assert.deepEqual(await outcomesOf(5, () => ask()), { 204: 1, "429 code_just_sent": 4 });
  assert.equal(server.outbox.sentTo(identifier).length, 1);
  assert.equal(outcome(await verify(lastCode())), "200");
});

test("codes that are used bring no wait and count towards no limit", async () => {
  const { ask, verify, lastCode } = visitorOf(server);
  for (let device = 0; device < 7; device += 1) {
    assert.equal(outcome(await ask()), "204");
    await verify(lastCode());
  }
});

test("an address gets 5 unused codes an hour, from whichever network", async () => {
  const { identifier } = visitorOf(server);
  const ask = async () => outcome(await visitorOf(server, { identifier }).ask());
  for (let count = 0; count < 5; count += 1) {
    assert.equal(await ask(), "204");
    await wait(MINUTE);
  }
  await wait(55 * MINUTE - SECOND);
  assert.equal(await ask(), "429 too_many_codes");
  await wait(SECOND);
  assert.equal(await ask(), "204");
});

for (const [network, ipOf] of [
  ["an IPv4 address", (index) => (index % 2 ? "203.0.113.7" : "::ffff:203.0.113.7")],
  ["an IPv6 network, whose devices can take any of its addresses,", (index) => `2001:db8::${index + 1}:0:0:1`],
]) {
  test(`${network} gets 60 unused codes an hour`, async () => {
    const ask = (index) => visitorOf(server, { ip: ipOf(index) }).ask();
    assert.deepEqual(await outcomesOf(62, ask), { 204: 60, "429 too_many_codes": 2 });
    assert.equal(outcome(await visitorOf(server).ask()), "204");
    await wait(HOUR);
    assert.equal(outcome(await ask(0)), "204");
  });
}

test("the database holds neither the code nor the address, and its hashes are useless without the secret", async () => {
  const { identifier, code } = await withCode();
  const { rows } = await server.db.query("SELECT * FROM one_time_codes ORDER BY id DESC LIMIT 1");
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${code}|${identifier}|2001:db8`));

  const context = server.newContext();
  const answer = { identifier, code, purpose: "sign-in" };
  await assert.rejects(redeemCode({ ...context, settings: { APP_SECRET: "another" } }, answer), { code: "wrong_code" });
  await assert.doesNotReject(redeemCode(context, answer));
});

test("codes leave the database after an hour", async () => {
  await withCode();
  await wait(3 * HOUR);
  assert.equal((await server.db.query("SELECT FROM one_time_codes")).rowCount, 0);
});
