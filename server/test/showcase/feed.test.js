import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { seededRandom } from "@citrine/dev/kit/random.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const idsOf = (posts) => posts.map(({ id }) => id);

test("paging the feed neither repeats nor skips a post while new ones arrive", async () => {
  const random = seededRandom("feed");
  const reader = await signUp(server);
  const salons = await Promise.all(Array.from({ length: 9 }, () => openSalon(server)));
  const [, muted, ...followed] = salons;
  for (const salon of [muted, ...followed]) await reader.put(`${salon.path}/follow`);
  await reader.put(`${muted.path}/mute`);

  const newestFirst = [];
  const postSome = async () => {
    const salon = random.pick(salons);
    for (let left = random.below(4); left >= 0; left -= 1) {
      const post = await publish(salon);
      if (followed.includes(salon)) newestFirst.unshift(post);
    }
  };
  for (let round = 0; round < 14; round += 1) await postSome();

  for (const limit of [2, 5, 20]) {
    const expected = idsOf(newestFirst);
    const read = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await reader.get(`/feed?limit=${limit}&cursor=${cursor}`);
      read.push(...page.items);
      cursor = page.nextCursor;
      await postSome();
    }
    assert.deepEqual(idsOf(read), expected);
  }
});

test("stories stay out of the feed and the grid, and are seen up to the last one watched", async () => {
  const [salon, reader] = await Promise.all([openSalon(server), signUp(server)]);
  await reader.put(`${salon.path}/follow`);
  const stories = [];
  for (const caption of ["first", "second", "third"]) stories.push(await publish(salon, { kind: "story", caption }));

  await reader.put(`/posts/${stories[1].id}/seen`);
  await reader.put(`/posts/${stories[0].id}/seen`);

  const { items } = await reader.get("/stories");
  assert.deepEqual(
    items.map(({ caption, seen }) => `${caption} ${seen}`),
    ["third false", "second true", "first true"],
  );
  assert.deepEqual((await reader.get(`${salon.path}/posts?kind=story`)).items, items);
  assert.deepEqual((await reader.get("/feed")).items, []);
  assert.deepEqual(await reader.get(`${salon.path}/posts`), { items: [], nextCursor: null, locked: false });
});

test("a post's author is marked as muted only for the viewer who muted it", async () => {
  const [salon, mutingViewer, otherViewer] = await Promise.all([openSalon(server), signUp(server), signUp(server)]);
  const post = await publish(salon);
  await mutingViewer.put(`${salon.path}/mute`);

  assert.equal((await mutingViewer.get(`/posts/${post.id}`)).author.muted, true);
  assert.equal((await otherViewer.get(`/posts/${post.id}`)).author.muted, false);
});
