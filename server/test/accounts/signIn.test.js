import assert from "node:assert/strict";
import { test } from "node:test";

import { callerFor } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { visitorOf } from "../support/signInSteps.js";

const server = await serverForTests();

/** The user, after asking for a code and answering it with these bodies. The code must arrive at `identifier`. */
const signInAs = async (identifier, asking, answering = asking) => {
  const { ask, verify, lastCode } = visitorOf(server, { identifier });
  await ask(asking);
  return (await verify(lastCode(), answering)).body.user;
};

test("the first sign-in makes an account with no name, in the language in which the code was asked for", async () => {
  const { displayName, role, locale, email, workplaces } = await signInAs("chloe@example.com", { locale: "fr" });
  assert.deepEqual(
    { displayName, role, locale, email, workplaces },
    { displayName: "", role: "client", locale: "fr", email: "chloe@example.com", workplaces: [] },
  );
  assert.match(server.outbox.sentTo(email)[0].text, /^Votre code Citrine est \d{6}/);
});

test("signing in again opens the same account and keeps its language", async () => {
  const person = await signUp(server, { locale: "es" });
  const { id, locale } = await signInAs(person.identifier, { locale: "fr" });
  assert.deepEqual({ id, locale }, { id: person.id, locale: "es" });
});

test("an e-mail address is one account, whatever its case and spaces", async () => {
  const first = await signInAs("ana@example.com", { identifier: "Ana@Example.com " }, {});
  const second = await signInAs("ana@example.com", {}, { identifier: " ANA@example.COM" });
  assert.equal(first.email, "ana@example.com");
  assert.equal(second.id, first.id);
});

test("a phone number is one account in E.164, however it is typed", async () => {
  const national = await signInAs("+34612345678", { identifier: "612 34 56 78", country: "ES" });
  const dialled = await signInAs("+34612345678", { identifier: "0034612345678", country: "ES" });
  const french = await signInAs("+33612345678", { identifier: "06.12.34.56.78", country: "fr" });

  assert.deepEqual([national.phone, dialled.phone, french.phone], ["+34612345678", "+34612345678", "+33612345678"]);
  assert.equal(dialled.id, national.id);
  assert.notEqual(french.id, national.id);
});

test("a code may be typed in groups", async () => {
  const { ask, verify, lastCode } = visitorOf(server);
  await ask();
  assert.equal(outcome(await verify(` ${lastCode().slice(0, 3)} - ${lastCode().slice(3)}`)), "200");
});

test("the answers are the same whether or not the account exists", async () => {
  const answersFor = async (identifier) => {
    const { ask, verify } = visitorOf(server, { identifier });
    const replies = [await ask(), await ask(), await verify("wrong")];
    return replies.map(({ status, body, headers }) => ({ status, body, headers: [...headers.keys()] }));
  };
  assert.deepEqual(await answersFor((await signUp(server)).identifier), await answersFor("unknown@example.com"));
});

test("an address that can't be read gets a 400 that says why", async () => {
  const faults = [
    [{ identifier: " " }, { identifier: "required" }],
    [{ identifier: "ana@example" }, { identifier: "invalid_email" }],
    [{ identifier: "ana.example.com" }, { identifier: "invalid_email" }],
    [{ identifier: "ana@example.com\r\nBcc: eva@example.com" }, { identifier: "invalid_email" }],
    [{ identifier: "612 34", country: "ES" }, { identifier: "invalid_phone" }],
    [{ identifier: "612 34 56 78" }, { identifier: "needs_country_code" }],
    [{ identifier: "612 34 56 78", country: "Spain" }, { country: "invalid" }],
    [{ locale: "de" }, { locale: "invalid" }],
  ];
  for (const [request, fields] of faults) {
    const { status, body } = await visitorOf(server).ask(request);
    assert.deepEqual({ status, fields: body.error.fields }, { status: 400, fields });
  }
});

test("a guest gets every country with its calling code, named and ordered in their language", async () => {
  const { items } = await callerFor(server).get("/countries?locale=fr");
  const names = items.map(({ name }) => name);

  assert.deepEqual(items[names.indexOf("Espagne")], { code: "ES", name: "Espagne", callingCode: "+34" });
  assert.ok(names.indexOf("Danemark") < names.indexOf("Égypte") && names.indexOf("Égypte") < names.indexOf("France"));
  assert.ok(items.length > 240 && items.every(({ code, name }) => name !== code));
});
