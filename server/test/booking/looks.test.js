import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, later } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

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
