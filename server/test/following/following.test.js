import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const createFixture = async (business) => {
  const [salon, client] = await Promise.all([openSalon(server, { business }), signUp(server)]);
  const followerCount = async () => (await salon.owner.get(salon.path)).followerCount;
  return { ...salon, salon, client, followerCount, follow: `${salon.path}/follow` };
};
const listNoticeTypes = async (person) => (await person.get("/notifications")).items.map(({ type }) => type);

test("following and unfollowing count once, however often they are sent", async () => {
  const { client, follow, followerCount, path } = await createFixture();

  const follows = await Promise.all([1, 2, 3].map(() => client.put(follow)));
  assert.deepEqual(
    follows.map(({ status }) => status),
    ["active", "active", "active"],
  );
  assert.equal(await followerCount(), 1);
  assert.equal((await client.get("/me/follows")).items[0].name, "Estudio Alba");

  await Promise.all([1, 2, 3].map(() => client.delete(follow)));
  assert.equal(await followerCount(), 0);
  assert.equal((await client.get(path)).followStatus, null);
});

test("a private business gets a request, and its approval tells the follower once", async () => {
  const { owner, client, follow, followerCount, path } = await createFixture({ isPrivate: true });

  assert.equal((await client.put(follow)).status, "pending");
  assert.deepEqual(await listNoticeTypes(owner), ["follow_request"]);
  assert.deepEqual([await followerCount(), (await owner.get(path)).followRequestCount], [0, 1]);
  assert.equal((await owner.get(`${path}/followers?status=pending`)).items[0].name, "Elena Ruiz");

  await Promise.all([1, 2].map(() => owner.put(`${path}/followers/${client.id}`)));
  assert.deepEqual(await listNoticeTypes(client), ["follow_accepted"]);
  assert.equal(await followerCount(), 1);
  assert.deepEqual((await owner.get(`${path}/followers?status=pending`)).items, []);
});

test("a request that is withdrawn leaves no notice, and cannot be approved", async () => {
  const { owner, client, follow, path } = await createFixture({ isPrivate: true });
  await client.put(follow);
  await client.delete(follow);

  assert.deepEqual(await listNoticeTypes(owner), []);
  assert.equal((await owner.attempt.put(`${path}/followers/${client.id}`)).status, 404);
});

test("going public accepts every request, also those sent at that moment", async () => {
  const { owner, client, follow, followerCount, path } = await createFixture({ isPrivate: true });
  const others = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  await client.put(follow);

  await Promise.all([...others.map((other) => other.put(follow)), owner.patch(path, { isPrivate: false })]);

  assert.equal(await followerCount(), 5);
  assert.deepEqual(await listNoticeTypes(client), ["follow_accepted"]);
});

test("a blocked user loses their follow, and can neither follow nor book until unblocked", async () => {
  const { salon, owner, client, follow, followerCount, path, request } = await createFixture();
  await client.put(follow);
  await owner.put(`${path}/blocks/${client.id}`);

  assert.equal(await followerCount(), 0);
  assert.equal((await client.attempt.put(follow)).code, "blocked");
  assert.equal((await client.attempt.post("/appointments", request("10:00"))).code, "blocked");
  assert.equal((await owner.get(`${path}/blocks`)).items[0].userId, client.id);

  await owner.delete(`${path}/blocks/${client.id}`);
  assert.equal((await salon.book(client, "10:00")).status, "confirmed");
});

test("a blocked client cannot move an existing booking to another time", async () => {
  const { salon, owner, client, path, at } = await createFixture();
  const { id } = await salon.book(client, "09:00");
  await owner.put(`${path}/blocks/${client.id}`);

  assert.equal((await client.attempt.post(`/appointments/${id}/reschedule`, { start: at("11:00") })).code, "blocked");
});

test("a removed team member who was never approved as a follower loses the private showcase", async () => {
  const salon = await openSalon(server, { business: { isPrivate: true }, team: ["Lucía", "Marco"] });
  const member = await joinTeam(server, salon, salon.team[1]);
  await member.put(`${salon.path}/follow`);
  await removeFromTeam(server, salon, salon.team[1]);

  assert.equal((await member.get(`${salon.path}/posts`)).locked, true);
});

test("a business cannot learn a stranger's name by blocking them, nor block its own team", async () => {
  const { owner, client, follow, path } = await createFixture();
  await owner.put(follow);

  assert.equal((await owner.attempt.put(`${path}/blocks/${client.id}`)).status, 404);
  assert.equal((await owner.attempt.put(`${path}/blocks/${owner.id}`)).code, "blocks_team_member");
});

test("of a muted business's post, story and cancellation, only the cancellation arrives", async () => {
  const { salon, owner, client, follow, path } = await createFixture();
  const booking = await salon.book(client, "10:00");
  await client.put(follow);
  await client.put(`${path}/mute`);

  await publish(salon);
  await publish(salon, { kind: "story" });
  await owner.post(`/appointments/${booking.id}/status`, { status: "cancelled" });
  await server.settle();

  assert.deepEqual(await listNoticeTypes(client), ["booking_change"]);
  assert.deepEqual([(await client.get("/feed")).items, (await client.get("/stories")).items], [[], []]);
  const { followStatus, muted } = await client.get(path);
  assert.deepEqual([followStatus, muted, (await client.get("/me/mutes")).items.length], ["active", true, 1]);

  await client.delete(`${path}/mute`);
  assert.equal((await client.get("/feed")).items.length, 1);
});

test("going private hides earlier posts from everyone but the current followers", async () => {
  const { salon, owner, path, client: follower, follow } = await createFixture();
  const nonFollower = await signUp(server);
  await Promise.all([publish(salon), follower.put(follow)]);
  await owner.patch(path, { isPrivate: true });

  assert.equal((await follower.get(`${path}/posts`)).items.length, 1);
  assert.equal((await nonFollower.get(`${path}/posts`)).items.length, 0);
});

test("a client record is marked as blocked only at the business that blocked its account", async () => {
  const { salon, client } = await createFixture();
  const otherSalon = await openSalon(server);
  await salon.book(client, "09:00");
  await otherSalon.book(client, "11:00");
  await salon.owner.put(`${salon.path}/blocks/${client.id}`);

  const isBlockedAt = async ({ owner, path }) => (await owner.get(`${path}/clients`)).items[0].blocked;
  assert.deepEqual([await isBlockedAt(salon), await isBlockedAt(otherSalon)], [true, false]);
});
