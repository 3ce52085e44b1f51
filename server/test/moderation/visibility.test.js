import assert from "node:assert/strict";
import { test } from "node:test";

import { callerFor } from "@citrine/dev/kit/caller.js";
import { reportBusiness, reportPost, signInModerator } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const moderator = await signInModerator(server);
const otherUser = await signUp(server);
const visitor = callerFor(server);

const actionReports = async (report, targets) => {
  for (const target of targets) {
    await report(otherUser, target);
    await moderator.decide(target, "actioned");
  }
};

const STEPS = {
  makePrivate: ({ owner, path }) => owner.patch(path, { isPrivate: true }),
  follow: ({ viewer, path }) => viewer.put(`${path}/follow`),
  approve: ({ owner, viewer, path }) => owner.put(`${path}/followers/${viewer.id}`),
  remove: ({ owner, viewer, path }) => owner.delete(`${path}/followers/${viewer.id}`),
  block: ({ owner, viewer, path }) => owner.put(`${path}/blocks/${viewer.id}`),
  mute: ({ viewer, path }) => viewer.put(`${path}/mute`),
  reportItems: ({ viewer, post, story }) => Promise.all([post, story].map((item) => reportPost(viewer, item))),
  reportBusiness: ({ viewer, business }) => reportBusiness(viewer, business),
  reportAsOtherUser: ({ post, story }) => Promise.all([post, story].map((item) => reportPost(otherUser, item))),
  actionItems: ({ post, story }) => actionReports(reportPost, [post, story]),
  restoreItems: ({ post, story }) => Promise.all([post, story].map((item) => moderator.decide(item, "reviewed"))),
  suspend: ({ business }) => actionReports(reportBusiness, [business]),
  restoreBusiness: ({ business }) => moderator.decide(business, "reviewed"),
  expireStory: ({ story }) => server.clock.set(story.expiresAt),
};

// "feed" is /feed for a post and /stories for a story. The last two are requested signed out.
const PROFILE = ["grid", "link", "image"];
const FOLLOWER = ["feed", ...PROFILE];
const PUBLIC = ["publicImage", "publicPage"];

// [name, steps, where the post is visible, where the story is visible if that differs]
const CASES = [
  ["public, not following", [], [...PROFILE, ...PUBLIC]],
  ["public, following", ["follow"], [...FOLLOWER, ...PUBLIC]],
  ["private, not following", ["makePrivate"], []],
  ["private, pending follower", ["makePrivate", "follow"], []],
  ["private, active follower", ["makePrivate", "follow", "approve"], FOLLOWER],
  ["private, follower from before", ["follow", "makePrivate"], FOLLOWER],
  ["private, removed follower", ["follow", "makePrivate", "remove"], []],
  ["public, removed follower", ["follow", "remove"], [...PROFILE, ...PUBLIC]],
  ["blocked", ["follow", "block"], PUBLIC],
  ["muted", ["follow", "mute"], [...PROFILE, ...PUBLIC]],
  ["items reported", ["follow", "reportItems"], PUBLIC],
  ["business reported", ["follow", "reportBusiness"], PUBLIC],
  ["items reported by another user", ["follow", "reportAsOtherUser"], [...FOLLOWER, ...PUBLIC]],
  ["items actioned", ["follow", "actionItems"], []],
  ["items actioned, then restored", ["follow", "actionItems", "restoreItems"], [...FOLLOWER, ...PUBLIC]],
  ["business actioned", ["follow", "suspend"], []],
  ["business actioned, then restored", ["follow", "suspend", "restoreBusiness"], [...FOLLOWER, ...PUBLIC]],
  ["story expired", ["follow", "expireStory"], [...FOLLOWER, ...PUBLIC], []],
];

const createFixture = async (steps) => {
  const [salon, viewer] = await Promise.all([openSalon(server), signUp(server)]);
  const fixture = { ...salon, viewer, post: await publish(salon), story: await publish(salon, { kind: "story" }) };
  for (const step of steps) await STEPS[step](fixture);
  return fixture;
};

const getStatus = async (caller, url) => (await caller.attempt.get(url)).status;

const listVisibleSurfaces = async ({ viewer, path, business }, { id, kind, mediaUrls: [imageUrl] }) => {
  const isListed = async (url) => (await viewer.get(url)).items.some((item) => item.id === id);
  const visibility = {
    feed: await isListed(kind === "post" ? "/feed" : "/stories"),
    grid: await isListed(`${path}/posts?kind=${kind}`),
    link: (await getStatus(viewer, `/posts/${id}`)) === 200,
    image: (await getStatus(viewer, imageUrl)) === 200,
    publicImage: (await getStatus(visitor, `${imageUrl}?size=thumb`)) === 200,
    publicPage: (await visitor.attempt.get(`/b/${business.id}`)).body.includes(imageUrl),
  };
  return Object.keys(visibility).filter((surface) => visibility[surface]);
};

for (const [name, steps, expectedForPost, expectedForStory = expectedForPost] of CASES) {
  test(`visibility: ${name}`, async () => {
    const fixture = await createFixture(steps);
    assert.deepEqual(
      {
        post: await listVisibleSurfaces(fixture, fixture.post),
        story: await listVisibleSurfaces(fixture, fixture.story),
      },
      // The public page never lists stories.
      { post: expectedForPost, story: expectedForStory.filter((surface) => surface !== "publicPage") },
    );
  });
}

test("a private image is refused signed out and to a pending follower, and served to an active one", async () => {
  const fixture = await createFixture(["makePrivate", "follow"]);
  const [imageUrl] = fixture.post.mediaUrls;
  assert.equal(await getStatus(visitor, imageUrl), 401);
  assert.equal(await getStatus(fixture.viewer, imageUrl), 404);
  await STEPS.approve(fixture);
  assert.equal(await getStatus(fixture.viewer, imageUrl), 200);
});
