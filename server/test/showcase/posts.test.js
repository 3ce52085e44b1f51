import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import { DAY, later } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const filesOf = (url) => readdirSync(server.settings.MEDIA_DIR).filter((name) => url.includes(name.split(".")[0]));
const noticesOf = async (person) => (await person.get("/notifications")).items;

test("a post keeps up to ten photos in their order, and a story takes one", async () => {
  const salon = await openSalon(server);
  const urls = await Promise.all(Array.from({ length: 11 }, () => uploadPicture(salon.owner)));
  const refusal = async (body) => (await salon.owner.attempt.post(`${salon.path}/posts`, body)).body.error.fields;

  const post = await publish(salon, { mediaUrls: urls.slice(1), caption: " Soft layers\r\n<b>new</b> " });
  assert.deepEqual(post.mediaUrls, urls.slice(1));
  assert.equal(post.caption, "Soft layers\n<b>new</b>");
  assert.deepEqual(await refusal({ mediaUrls: urls }), { mediaUrls: "too_many:10" });
  assert.deepEqual(await refusal({ mediaUrls: [] }), { mediaUrls: "required" });
  assert.deepEqual(await refusal({ kind: "story", mediaUrls: urls.slice(0, 2) }), { mediaUrls: "too_many:1" });
  assert.deepEqual(await refusal({ mediaUrls: [urls[0]], caption: "a".repeat(2201) }), { caption: "too_long:2200" });
});

test("a post takes only its author's uploads, services and team", async () => {
  const [salon, rival] = await Promise.all([openSalon(server), openSalon(server)]);
  const mediaUrls = [await uploadPicture(salon.owner)];
  const refusal = async (body) =>
    (await salon.owner.attempt.post(`${salon.path}/posts`, { mediaUrls, ...body })).body.error.fields;

  assert.deepEqual(await refusal({ mediaUrls: (await publish(rival)).mediaUrls }), { mediaUrls: "not_your_upload" });
  assert.deepEqual(await refusal({ serviceId: rival.service.id }), { serviceId: "invalid" });
  assert.deepEqual(await refusal({ serviceId: salon.service.id, staffId: rival.team[0].id }), { staffId: "invalid" });
});

test("a post offers its service for as long as that can be booked", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const { id, look } = await publish(salon, { serviceId: salon.service.id, staffId: salon.team[1].id });
  assert.deepEqual([look.serviceName, look.price, look.staffName], ["Cut and finish", "25.00", "Marco"]);

  await salon.owner.delete(`/staff/${salon.team[1].id}`);
  assert.deepEqual((await salon.owner.get(`/posts/${id}`)).look, { ...look, staffId: null, staffName: null });
  await salon.owner.patch(`/services/${salon.service.id}`, { active: false });
  assert.equal((await salon.owner.get(`/posts/${id}`)).look, null);
});

test("a post that is retried after a lost reply is saved once and announced once", async () => {
  const [salon, follower] = await Promise.all([openSalon(server), signUp(server)]);
  await follower.put(`${salon.path}/follow`);
  const body = { mediaUrls: [await uploadPicture(salon.owner)] };
  const send = () => salon.owner.post(`${salon.path}/posts`, body, { "Idempotency-Key": "one-draft" });

  const [first, second] = await Promise.all([send(), send()]);
  await server.settle();

  assert.equal(first.id, second.id);
  assert.equal((await follower.get("/feed")).items.length, 1);
  assert.deepEqual(
    (await noticesOf(follower)).map(({ type, targetPath, sound }) => [type, targetPath, sound]),
    [["new_post", `/posts/${first.id}`, "default"]],
  );
});

test("each of 2,500 followers is told of a post once", async () => {
  const salon = await openSalon(server);
  await server.db.query(
    `WITH fans AS (INSERT INTO users (locale, created_at) SELECT 'es', now() FROM generate_series(1, 2500) RETURNING id)
     INSERT INTO follows (follower_id, business_id, status, created_at) SELECT id, $1, 'active', now() FROM fans`,
    [salon.business.id],
  );
  const { id } = await publish(salon);
  await server.settle();

  const { rows } = await server.db.query(
    "SELECT count(*), count(DISTINCT user_id) AS readers FROM notices WHERE post_id = $1",
    [id],
  );
  assert.deepEqual(rows, [{ count: 2500, readers: 2500 }]);
});

test("deleting a post takes its notices, and the files that no other post uses", async () => {
  const [salon, follower] = await Promise.all([openSalon(server), signUp(server)]);
  const [shared] = (await publish(salon)).mediaUrls;
  const own = await uploadPicture(salon.owner);
  await follower.put(`${salon.path}/follow`);
  const post = await publish(salon, { mediaUrls: [shared, own] });
  await server.settle();
  assert.equal((await noticesOf(follower)).length, 1);

  await salon.owner.delete(`/posts/${post.id}`);
  await server.settle();

  assert.deepEqual(await noticesOf(follower), []);
  assert.deepEqual([filesOf(shared).length, filesOf(own).length], [2, 0]);
});

test("an expired story, a replaced avatar and an upload unused for a day leave the disk", async () => {
  const salon = await openSalon(server);
  const [replaced, avatarUrl, unused] = await Promise.all([1, 2, 3].map(() => uploadPicture(salon.owner)));
  const [story] = (await publish(salon, { kind: "story" })).mediaUrls;
  await salon.owner.patch("/me", { avatarUrl: replaced });
  await salon.owner.patch("/me", { avatarUrl });
  const fileCounts = () => [replaced, avatarUrl, unused, story].map((url) => filesOf(url).length);

  await server.setClock(later(server.clock.now(), DAY - 1));
  assert.deepEqual(fileCounts(), [0, 2, 2, 2]);
  await server.setClock(later(server.clock.now(), 1));
  assert.deepEqual(fileCounts(), [0, 2, 0, 0]);
});
