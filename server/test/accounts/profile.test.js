import assert from "node:assert/strict";
import { test } from "node:test";

import { signIn, signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { newAddress } from "../support/signInSteps.js";

const server = await serverForTests();

test("changes made at once from several phones are all kept, and touch nothing else", async () => {
  const person = await signUp(server);
  const before = await person.get("/me");
  const changes = [
    { displayName: "  Ana   Gil " },
    { notifPrefs: { follows: false } },
    { notifPrefs: { messages: false } },
  ];
  await Promise.all(changes.map((change) => person.patch("/me", change)));

  assert.deepEqual(await person.get("/me"), {
    ...before,
    displayName: "Ana Gil",
    notifPrefs: { reminders: true, business: true, follows: false, messages: false },
  });
});

test("the first acceptance of the terms is recorded, and can't be undone", async () => {
  const person = await signIn(server, newAddress());
  assert.equal((await person.patch("/me", { displayName: "Ana" })).termsAcceptedAt, null);
  await person.patch("/me", { acceptTerms: true });

  server.clock.set("2027-06-11T08:00:00Z");
  assert.equal((await person.patch("/me", { acceptTerms: true })).termsAcceptedAt, START_OF_TESTS);
  const { body } = await person.attempt.patch("/me", { acceptTerms: false });
  assert.deepEqual(body.error.fields, { acceptTerms: "terms_not_accepted" });
});

test("a new home point drops the label of the old one", async () => {
  const person = await signUp(server, { homeLabel: "Madrid" });
  assert.equal((await person.patch("/me", { homePoint: { lat: 48.85, lng: 2.35 } })).homeLabel, null);
});

test("an avatar must be the user's own upload, and can be removed", async () => {
  const [person, other] = [await signUp(server), await signUp(server)];
  const avatarUrl = await uploadPicture(person);

  assert.deepEqual((await other.attempt.patch("/me", { avatarUrl })).body.error.fields, {
    avatarUrl: "not_your_upload",
  });
  assert.equal((await person.patch("/me", { avatarUrl })).avatarUrl, avatarUrl);
  assert.equal((await person.patch("/me", { avatarUrl: null })).avatarUrl, null);
});

test("a role gives no rights and takes none away", async () => {
  const salon = await openSalon(server);
  const outsider = await signUp(server, { role: "business" });
  await salon.owner.patch("/me", { role: "client" });
  const agenda = `${salon.path}/agenda?date=${TUESDAY}`;

  assert.equal(outcome(await salon.owner.attempt.get(agenda)), "200");
  assert.equal(outcome(await outsider.attempt.get(agenda)), "403 forbidden");
  assert.equal((await salon.book(outsider, "10:00")).status, "confirmed");
});
