import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { DAY, later } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { reportPost, signInModerator } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { waitUntilBlocked } from "../support/locks.js";
import { serverForTests } from "../support/server.js";
import { move, refusalOf } from "./steps.js";

const server = await serverForTests();

const getStatus = async (person, url) => (await person.attempt.get(url)).status;

/** Publishes a post with `postDetails` and books its first photo. */
const bookLook = async (postDetails) => {
  const [salon, client] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco"] }), signUp(server)]);
  const post = await publish(salon, { serviceId: salon.service.id, ...postDetails });
  const appointment = await salon.book(client, "10:00", { postId: post.id, staffId: salon.team[1].id });
  return { salon, client, post, appointment, photoUrl: post.mediaUrls[0] };
};

const deletePost = async ({ owner }, { id }) => {
  await owner.delete(`/posts/${id}`);
  await server.settle();
};

const decideReport = async (post, status) => (await signInModerator(server)).decide(post, status);

const hidePost = async (post) => {
  await reportPost(await signUp(server), post);
  await decideReport(post, "actioned");
};

const getLookPhotoUrl = async (person, { id }) => (await person.get(`/appointments/${id}`)).lookPhotoUrl;

test("an appointment references the post and the photo at photoIndex", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const mediaUrls = [await uploadPicture(salon.owner), await uploadPicture(salon.owner)];
  const post = await publish(salon, { mediaUrls });

  const { id } = await salon.book(client, "10:00", { postId: post.id, photoIndex: 1 });

  const { postId, lookPhotoUrl } = await salon.owner.get(`/appointments/${id}`);
  assert.deepEqual({ postId, lookPhotoUrl }, { postId: post.id, lookPhotoUrl: mediaUrls[1] });
});

test("after a story expires, only the client and the team can load the look photo", async () => {
  const { salon, client, photoUrl } = await bookLook({ kind: "story" });
  const member = await joinTeam(server, salon, salon.team[1]);
  const otherClient = await signUp(server);
  await salon.book(otherClient, "11:00");
  const otherOwner = (await openSalon(server)).owner;

  await server.setClock(later(START_OF_TESTS, DAY));

  const viewers = { client, owner: salon.owner, member, otherClient, otherOwner, guest: callerFor(server) };
  const statuses = {};
  for (const [role, viewer] of Object.entries(viewers)) statuses[role] = await getStatus(viewer, photoUrl);
  assert.deepEqual(statuses, { client: 200, owner: 200, member: 200, otherClient: 404, otherOwner: 404, guest: 401 });
});

test("deleting the post clears postId and keeps the photo", async () => {
  const { salon, client, post, appointment, photoUrl } = await bookLook();

  await deletePost(salon, post);

  const { postId, lookPhotoUrl } = await client.get(`/appointments/${appointment.id}`);
  assert.deepEqual({ postId, lookPhotoUrl }, { postId: null, lookPhotoUrl: photoUrl });
  assert.equal(await getStatus(client, photoUrl), 200);
});

test("booking one photo gives no access to the deleted post's other photos", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const mediaUrls = [await uploadPicture(salon.owner), await uploadPicture(salon.owner)];
  const post = await publish(salon, { mediaUrls });
  await salon.book(client, "10:00", { postId: post.id, photoIndex: 1 });

  await deletePost(salon, post);

  assert.equal(await getStatus(client, mediaUrls[0]), 404);
});

test("a removed team member loses access to the look photo", async () => {
  const { salon, post, appointment, photoUrl } = await bookLook();
  const member = await joinTeam(server, salon, salon.team[1]);
  await deletePost(salon, post);
  await move(salon.owner, appointment, { start: appointment.start, staffId: salon.team[0].id });

  await removeFromTeam(server, salon, salon.team[1]);

  assert.equal(await getStatus(member, photoUrl), 404);
});

test("rescheduling keeps the look photo", async () => {
  const { salon, client, appointment, photoUrl } = await bookLook();

  const moved = await move(client, appointment, { start: salon.at("11:00") });

  assert.equal(moved.lookPhotoUrl, photoUrl);
});

test("deleting the owner's account removes the look photo", async () => {
  const { salon, client, appointment, photoUrl } = await bookLook();

  await salon.owner.delete("/me");
  await server.settle();

  assert.equal((await client.get(`/appointments/${appointment.id}`)).lookPhotoUrl, null);
  assert.equal(await getStatus(client, photoUrl), 404);
});

test("hiding a post removes its photo from the appointments booked from it", async () => {
  const { client, post, appointment, photoUrl } = await bookLook();

  await hidePost(post);

  assert.equal(await getLookPhotoUrl(client, appointment), null);
  assert.equal(await getStatus(client, photoUrl), 404);
});

test("hiding a post removes its photo from a concurrent booking", async (t) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const post = await publish(salon);
  const blocker = await server.db.connect();
  t.after(() => blocker.release(true));
  // The appointment's INSERT reads this table, so the booking blocks after it has read the post.
  await blocker.query("BEGIN; LOCK TABLE waitlist_entries");
  const booking = salon.book(client, "10:00", { postId: post.id });
  await waitUntilBlocked(server, 1);

  const hiding = hidePost(post);
  await waitUntilBlocked(server, 2);
  await blocker.query("COMMIT");
  const [appointment] = await Promise.all([booking, hiding]);

  assert.equal(await getLookPhotoUrl(client, appointment), null);
});

test("restoring a hidden post returns its photo to the appointment", async () => {
  const { client, post, appointment, photoUrl } = await bookLook();
  await hidePost(post);

  await decideReport(post, "reviewed");

  assert.equal(await getLookPhotoUrl(client, appointment), photoUrl);
});

test("deleting a hidden post does not return its photo to the appointment", async () => {
  const { salon, client, post, appointment } = await bookLook();
  await hidePost(post);

  await deletePost(salon, post);

  assert.equal(await getLookPhotoUrl(client, appointment), null);
});

test("migration 016 hides the photo of a post that was already hidden, and keeps it for a restore", async () => {
  const { client, post, appointment, photoUrl } = await bookLook();
  await hidePost(post);
  const migrationSql = await readFile(new URL("../../migrations/016_hidden_looks.sql", import.meta.url), "utf8");
  await server.db.query("UPDATE appointments SET look_media_id = hidden_look_media_id WHERE post_id = $1", [post.id]);

  await server.db.query(`ALTER TABLE appointments DROP hidden_look_media_id; ${migrationSql}`);

  assert.equal(await getLookPhotoUrl(client, appointment), null);
  await decideReport(post, "reviewed");
  assert.equal(await getLookPhotoUrl(client, appointment), photoUrl);
});

test("a private post cannot be booked by a non-follower", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const post = await publish(salon);
  await salon.owner.patch(salon.path, { isPrivate: true });

  assert.equal(await refusalOf(client, salon.request("10:00", { postId: post.id })), "look_unavailable");
});

test("another business's post cannot be booked", async () => {
  const [salon, otherSalon, client] = await Promise.all([openSalon(server), openSalon(server), signUp(server)]);
  const post = await publish(otherSalon);

  assert.equal(await refusalOf(client, salon.request("10:00", { postId: post.id })), "look_unavailable");
});

test("a photoIndex beyond the post's photos is invalid", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const post = await publish(salon);

  const { body } = await client.attempt.post(
    "/appointments",
    salon.request("10:00", { postId: post.id, photoIndex: 1 }),
  );

  assert.deepEqual(body.error.fields, { photoIndex: "invalid" });
});
