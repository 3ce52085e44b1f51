import assert from "node:assert/strict";
import { test } from "node:test";

import { lastCodeSentTo, signIn, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { changeContact } from "../support/changeContact.js";
import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { newAddress, visitorOf } from "../support/signInSteps.js";

const server = await serverForTests();

const requestCode = async (person) => {
  const identifier = newAddress();
  await person.post("/me/contact/request-code", { identifier });
  return { identifier, code: lastCodeSentTo(server, identifier) };
};

test("after a change of e-mail, the new address signs in to the account and the old one does not", async () => {
  const [person, email] = [await signUp(server), newAddress()];
  await changeContact(server, person, email);
  assert.equal((await signIn(server, email)).id, person.id);
  assert.notEqual((await signIn(server, person.identifier)).id, person.id);
});

test("the previous address is alerted to the change", async () => {
  const person = await signUp(server);
  await changeContact(server, person, newAddress());
  assert.match(server.outbox.sentTo(person.identifier)[0].text, /no longer signs in to your Citrine account/);
});

test("a phone typed in national format is added beside the e-mail", async () => {
  const person = await signUp(server);
  const typed = { identifier: "06 12 34 56 78", country: "FR" };
  await person.post("/me/contact/request-code", typed);
  const user = await person.post("/me/contact/verify", { ...typed, code: lastCodeSentTo(server, "+33612345678") });
  assert.deepEqual([user.email, user.phone], [person.identifier, "+33612345678"]);
});

test("another account's address is refused, but only after its code has been verified", async () => {
  const [person, other] = await Promise.all([signUp(server), signUp(server)]);
  assert.equal(outcome(await changeContact(server, person, other.identifier)), "409 contact_taken");
  assert.equal((await person.get("/me")).email, person.identifier);
});

test("the code works only for the account that requested it", async () => {
  const [person, other] = await Promise.all([signUp(server), signUp(server)]);
  assert.equal(outcome(await other.attempt.post("/me/contact/verify", await requestCode(person))), "401 wrong_code");
});

test("the code does not sign anyone in", async () => {
  const { identifier, code } = await requestCode(await signUp(server));
  assert.equal(outcome(await visitorOf(server, { identifier }).verify(code)), "401 wrong_code");
});

test("client records follow the change, except where the owner typed another address", async () => {
  const [client, salon, otherSalon] = await Promise.all([signUp(server), openSalon(server), openSalon(server)]);
  const recordPath = `/clients/${(await salon.book(client, "09:00")).clientRecordId}`;
  const editedPath = `/clients/${(await otherSalon.book(client, "11:00")).clientRecordId}`;
  await otherSalon.owner.patch(editedPath, { email: "office@example.com" });

  const email = newAddress();
  await changeContact(server, client, email);
  assert.equal((await salon.owner.get(recordPath)).email, email);
  assert.equal((await otherSalon.owner.get(editedPath)).email, "office@example.com");
});
