import assert from "node:assert/strict";
import { test } from "node:test";

import { displayInviteCode, inviteLink } from "@citrine/core/invites";
import { DAY, HOUR, later, SECOND } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const inviteMarco = async () => {
  const [salon, person] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco", "Inés"] }), signUp(server)]);
  const marco = salon.team[1];
  const invite = (member = marco) => salon.owner.post(`/staff/${member.id}/invite`);
  return { salon, person, marco, invite, ...(await invite()) };
};

const accept = (person, code, ip) => person.attempt.post("/invites/accept", { code }, ip && { "x-forwarded-for": ip });
const count = (replies, status) => replies.filter((reply) => reply.status === status).length;

test("a code makes its holder that member, and the owner's phone hears of it", async () => {
  const { salon, person, marco, code, expiresAt } = await inviteMarco();
  assert.equal((await salon.owner.get(`/staff/${marco.id}`)).invitedUntil, expiresAt);
  const booking = await salon.bookManually("10:00", { staffId: marco.id });
  await salon.bookManually("10:00");
  const socket = await listenAs(server, salon.owner);

  const { body: member } = await accept(person, code);

  assert.deepEqual([member.id, member.name, member.userId, member.invitedUntil], [marco.id, "Marco", person.id, null]);
  const { role, workplaces } = await person.get("/me");
  assert.deepEqual([role, workplaces[0].staffId, workplaces[0].isOwner], ["staff", marco.id, false]);
  const { items } = await person.get(`${salon.path}/agenda?date=${TUESDAY}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [booking.id],
  );
  assert.deepEqual(await socket.next("team_changed"), { businessId: salon.business.id });
  socket.close();
});

const WAYS_TO_TYPE = {
  "in lower case": (code) => code.toLowerCase(),
  "as it is shown": displayInviteCode,
  "with spaces and a long dash": (code) => ` ${[...displayInviteCode(code).replace("-", "–")].join(" ")}\n`,
  "as its pasted link": inviteLink,
};
for (const [way, type] of Object.entries(WAYS_TO_TYPE)) {
  test(`a code works ${way}`, async () => {
    const { person, code } = await inviteMarco();
    assert.equal((await accept(person, type(code))).status, 200);
  });
}

test("a code is stored only as a hash, even when asked for with an idempotency key", async () => {
  const { salon, marco } = await inviteMarco();
  const { code } = await salon.owner.post(`/staff/${marco.id}/invite`, {}, { "idempotency-key": "once" });
  const { rows } = await server.db.query("SELECT i::text FROM invites i UNION ALL SELECT r::text FROM saved_replies r");
  assert.ok(JSON.stringify(rows).includes(marco.id));
  assert.ok(!JSON.stringify(rows).includes(code));
});

test("of five people who use one code at once, one joins", async () => {
  const { code } = await inviteMarco();
  const people = await Promise.all(Array.from({ length: 5 }, () => signUp(server)));
  const replies = await Promise.all(people.map((person) => accept(person, code)));
  assert.deepEqual([count(replies, 200), count(replies, 404)], [1, 4]);
});

test("a code lasts 7 days", async () => {
  const { salon, person, marco, code } = await inviteMarco();
  await server.clock.set(later(START_OF_TESTS, 7 * DAY));
  assert.equal((await accept(person, code)).code, "wrong_invite");
  assert.equal((await salon.owner.get(`/staff/${marco.id}`)).invitedUntil, null);

  await server.clock.set(later(START_OF_TESTS, 7 * DAY - SECOND));
  assert.equal((await accept(person, code)).status, 200);
});

test("a new code replaces the old, and a member who has joined gets no more", async () => {
  const { salon, person, marco, invite, code } = await inviteMarco();
  const newer = await invite();
  assert.equal((await accept(person, code)).code, "wrong_invite");
  assert.equal((await accept(person, newer.code)).status, 200);
  assert.equal((await salon.owner.attempt.post(`/staff/${marco.id}/invite`)).code, "already_joined");
});

test("an owner who tries the code is refused, and it still works", async () => {
  const { salon, person, code } = await inviteMarco();
  assert.equal((await accept(salon.owner, code)).code, "already_in_team");
  assert.equal((await accept(person, code)).status, 200);
});

test("two codes of one team, used at once, give one place", async () => {
  const { salon, person, invite, code } = await inviteMarco();
  const other = await invite(salon.team[2]);
  const replies = await Promise.all([accept(person, code), accept(person, other.code)]);
  assert.deepEqual([count(replies, 200), count(replies, 409)], [1, 1]);
});

test("an owner can also work in another team, and keeps their role", async () => {
  const [{ code }, { owner }] = await Promise.all([inviteMarco(), openSalon(server)]);
  await accept(owner, code);
  const { role, workplaces } = await owner.get("/me");
  assert.deepEqual([role, workplaces.length], ["business", 2]);
});

test("a member who is removed while joining ends without access", async () => {
  const { salon, person, marco, code } = await inviteMarco();
  await Promise.all([accept(person, code), salon.owner.delete(`/staff/${marco.id}`)]);
  assert.equal((await accept(person, code)).code, "wrong_invite");
  assert.deepEqual((await person.get("/me")).workplaces, []);
});

test("an account gets 10 wrong tries an hour, however fast and from wherever", async () => {
  const { person, code } = await inviteMarco();
  const guesses = Array.from({ length: 15 }, (_unused, index) => accept(person, "AAAAAAAA", `192.0.2.${index}`));
  const replies = await Promise.all(guesses);
  assert.deepEqual([count(replies, 404), count(replies, 429)], [10, 5]);
  assert.equal((await accept(person, code)).code, "too_many_invite_tries");

  await server.clock.set(later(START_OF_TESTS, HOUR));
  assert.equal((await accept(person, code)).status, 200);
});

test("a network gets 60 wrong tries an hour, whatever the account", async () => {
  const people = await Promise.all(Array.from({ length: 7 }, () => signUp(server)));
  const guesses = people.flatMap((person) => Array.from({ length: 9 }, () => accept(person, "AAAAAAAA", "192.0.2.99")));
  const replies = await Promise.all(guesses);
  assert.deepEqual([count(replies, 404), count(replies, 429)], [60, 3]);
});
