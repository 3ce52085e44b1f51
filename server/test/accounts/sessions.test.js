import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, later, SECOND } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { signIn, signUp } from "@citrine/dev/kit/people.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const readMe = async (caller) => outcome(await caller.attempt.get("/me"));
const skip = (milliseconds) => server.clock.set(later(server.clock.now(), milliseconds));
const sessionsOf = async ({ id }) => (await server.db.query("SELECT * FROM sessions WHERE user_id = $1", [id])).rows;

test("each device has its own session, and signing out ends only that one", async () => {
  const phone = await signUp(server);
  const tablet = await signIn(server, phone.identifier);
  await phone.post("/auth/sign-out");

  assert.equal(await readMe(phone), "401 signed_out");
  assert.equal(await readMe(tablet), "200");
});

test("a token is stored only as a hash, which signs nobody in", async () => {
  const person = await signUp(server);
  const [session] = await sessionsOf(person);

  assert.ok(!JSON.stringify(session).includes(person.token));
  assert.equal(await readMe(callerFor(server, session.token_hash)), "401 signed_out");
});

test("a missing or malformed token gets 401", async () => {
  const { token } = await signUp(server);
  for (const authorization of ["", "Bearer", token, `Basic ${token}`, `Bearer ${token}x`, "Bearer null"]) {
    assert.equal(outcome(await callerFor(server).attempt.get("/me", undefined, { authorization })), "401 signed_out");
  }
});

test("requests that arrive together are each answered as their own user", async () => {
  const people = await Promise.all(Array.from({ length: 10 }, () => signUp(server)));
  const answers = await Promise.all(people.map((person) => person.get("/me")));
  answers.forEach(({ id }, index) => assert.equal(id, people[index].id));
});

test("a session lapses after 90 idle days, and use keeps it alive", async () => {
  const [idle, active] = [await signUp(server), await signUp(server)];
  skip(90 * DAY - SECOND);
  assert.equal(await readMe(active), "200");
  skip(SECOND);
  assert.equal(await readMe(idle), "401 signed_out");

  skip(89 * DAY);
  await server.settle();
  assert.equal(await readMe(active), "200");
  assert.deepEqual(await sessionsOf(idle), []);
});
