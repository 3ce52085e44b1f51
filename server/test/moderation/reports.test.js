import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";

import { findReports, reportBusiness, reportPost, signInModerator } from "@citrine/dev/kit/moderation.js";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const moderator = await signInModerator(server);

const createReportedPost = async ({ caption = "Cheap followers", locale = "en" } = {}) => {
  const [salon, reporter] = await Promise.all([openSalon(server, { owner: { locale } }), signUp(server, { locale })]);
  const post = await publish(salon, { caption });
  await reportPost(reporter, post);
  return { salon, reporter, post };
};

const listModerationNotices = async (user) =>
  (await user.get("/notifications")).items.filter(({ type }) => type === "moderation");

const isPhotoOnDisk = async (post) => {
  await server.settle();
  const [, mediaId] = /media\/(.+)\.jpg/.exec(post.mediaUrls[0]);
  return (await readdir(server.settings.MEDIA_DIR, { recursive: true })).some((name) => name.includes(mediaId));
};

const searchByName = async (user, q) =>
  (await user.get(`/businesses?${new URLSearchParams({ ...MADRID, radiusKm: 5, q })}`)).items.map(({ name }) => name);

test("a booking's business stops being bookable only for the client who reported it", async () => {
  const [salon, reporter, otherClient] = await Promise.all([openSalon(server), signUp(server), signUp(server)]);
  const reporterBooking = await salon.book(reporter, "10:00");
  const otherBooking = await salon.book(otherClient, "11:00");
  await reportBusiness(reporter, salon.business);

  assert.equal((await reporter.get(`/appointments/${reporterBooking.id}`)).business.bookable, false);
  assert.equal((await otherClient.get(`/appointments/${otherBooking.id}`)).business.bookable, true);
});

test("a duplicate report is ignored", async () => {
  const { reporter, post } = await createReportedPost();
  await reportPost(reporter, post, { reason: "offensive" });
  assert.deepEqual(
    (await findReports(server, post)).map(({ reason }) => reason),
    ["spam"],
  );
});

test("simultaneous duplicates store one report", async () => {
  const [{ business }, reporter] = await Promise.all([openSalon(server), signUp(server)]);
  await Promise.all([1, 2, 3].map(() => reportBusiness(reporter, business)));
  assert.equal((await findReports(server, business)).length, 1);
});

test("a post that the user cannot see cannot be reported", async () => {
  const salon = await openSalon(server);
  await salon.owner.patch(salon.path, { isPrivate: true });
  await assert.rejects(reportPost(await signUp(server), await publish(salon)), /404/);
});

test("a reported business leaves Discover for the reporter only", async () => {
  const { business } = await openSalon(server, { business: { name: "Zafiro" } });
  const [reporter, other] = await Promise.all([signUp(server), signUp(server)]);
  await reportBusiness(reporter, business);
  assert.deepEqual(await searchByName(reporter, "zafiro"), []);
  assert.deepEqual(await searchByName(other, "zafiro"), ["Zafiro"]);
});

test("a reported business leaves the reporter's followed list", async () => {
  const [salon, reporter] = await Promise.all([openSalon(server), signUp(server)]);
  await reporter.put(`${salon.path}/follow`);
  await reportBusiness(reporter, salon.business);
  assert.deepEqual((await reporter.get("/me/follows")).items, []);
});

test("reporting a business removes the reporter from its followers", async () => {
  const [{ owner, business, path }, reporter] = await Promise.all([openSalon(server), signUp(server)]);
  await reporter.put(`${path}/follow`);
  await reportBusiness(reporter, business);
  assert.deepEqual((await owner.get(`${path}/followers`)).items, []);
});

test("a reported business leaves the reporter's muted list and notices", async () => {
  const [{ owner, business, path }, reporter] = await Promise.all([
    openSalon(server, { business: { isPrivate: true } }),
    signUp(server),
  ]);
  await reporter.put(`${path}/follow`);
  await Promise.all([owner.put(`${path}/followers/${reporter.id}`), reporter.put(`${path}/mute`)]);
  await reportBusiness(reporter, business);
  assert.deepEqual((await reporter.get("/me/mutes")).items, []);
  assert.deepEqual((await reporter.get("/notifications")).items, []);
});

test("a reporter can open the business only while they have an upcoming booking there", async () => {
  const [salon, reporter] = await Promise.all([openSalon(server), signUp(server)]);
  const booking = await salon.book(reporter, "09:00");
  await reportBusiness(reporter, salon.business);
  assert.equal((await reporter.attempt.get(salon.path)).status, 200);
  server.clock.set(booking.end);
  assert.equal((await reporter.attempt.get(salon.path)).status, 404);
});

test("an open report keeps the caption and photo of a deleted post", async () => {
  const { salon, post } = await createReportedPost();
  await salon.owner.delete(`/posts/${post.id}`);
  await server.settle();

  const { html } = await moderator.openReport(post);
  assert.match(html, /Cheap followers/);
  const photo = await moderator.get(/src="(\/admin[^"]+)"/.exec(html)[1]);
  assert.equal(photo.headers.get("content-type"), "image/jpeg");
});

test("settling a report deletes its copy", async () => {
  const { salon, post } = await createReportedPost();
  await salon.owner.delete(`/posts/${post.id}`);
  assert.equal(await isPhotoOnDisk(post), true);
  await moderator.decide(post, "reviewed");

  assert.equal(await isPhotoOnDisk(post), false);
  assert.doesNotMatch((await moderator.openReport(post)).html, /Cheap followers/);
});

test("reopening a report takes a new copy", async () => {
  const { salon, post } = await createReportedPost();
  await moderator.decide(post, "reviewed");
  await moderator.decide(post, "open");
  await salon.owner.delete(`/posts/${post.id}`);
  assert.equal(await isPhotoOnDisk(post), true);
});

test("a decision settles every open report on its target", async () => {
  const { post } = await createReportedPost();
  await reportPost(await signUp(server), post);
  await moderator.decide(post, "actioned");
  assert.deepEqual(
    (await findReports(server, post)).map(({ status }) => status),
    ["actioned", "actioned"],
  );
});

for (const [locale, expected] of Object.entries({
  en: /offensive content/,
  es: /contenido ofensivo/,
  fr: /contenu choquant/,
})) {
  test(`the author is told the moderator's reason in ${locale}`, async () => {
    const { salon, post } = await createReportedPost({ locale });
    await moderator.decide(post, "actioned", { reason: "offensive" });
    const [notice] = await listModerationNotices(salon.owner);
    assert.match(notice.body, expected);
    assert.equal(notice.targetPath, `/posts/${post.id}`);
  });
}

test("the reporter is told each outcome", async () => {
  const { reporter, post } = await createReportedPost();
  await moderator.decide(post, "reviewed");
  await moderator.decide(post, "actioned");
  const titles = (await listModerationNotices(reporter)).map(({ title }) => title);
  assert.deepEqual(titles, ["We acted on your report", "We reviewed your report"]);
});

test("the author is not told of a dismissed report", async () => {
  const { salon, post } = await createReportedPost();
  await moderator.decide(post, "reviewed");
  assert.deepEqual(await listModerationNotices(salon.owner), []);
});

test("a decision submitted twice notifies once", async () => {
  const { reporter, post } = await createReportedPost();
  await Promise.all([moderator.decide(post, "actioned"), moderator.decide(post, "actioned")]);
  assert.equal((await listModerationNotices(reporter)).length, 1);
});

test("a decision from a stale page does not undo a colleague's action", async () => {
  const { post } = await createReportedPost();
  await moderator.decide(post, "actioned");
  assert.equal((await moderator.decide(post, "reviewed", { previousStatus: "open" })).status, 409);
  assert.equal((await findReports(server, post))[0].status, "actioned");
});

test("a suspended business takes no booking until the action is undone", async () => {
  const [salon, reporter, client] = await Promise.all([openSalon(server), signUp(server), signUp(server)]);
  await reportBusiness(reporter, salon.business);
  await moderator.decide(salon.business, "actioned");
  await assert.rejects(salon.book(client, "09:00"), /404/);
  await moderator.decide(salon.business, "reviewed");
  assert.equal((await salon.book(client, "09:00")).status, "confirmed");
});

test("a client can still cancel a booking at a suspended business", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const booking = await salon.book(client, "09:00");
  await reportBusiness(client, salon.business);
  await moderator.decide(salon.business, "actioned");
  assert.equal((await client.post(`/appointments/${booking.id}/status`, { status: "cancelled" })).status, "cancelled");
});
