import assert from "node:assert/strict";
import { test } from "node:test";

import { LIMITS } from "@citrine/core/limits";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const DETAILS = {
  name: "Estudio Alba",
  category: "hair",
  address: "Calle del Pez 12",
  country: "ES",
  phone: "910 00 00 00",
  postcode: "28004",
};
const open = async (changes) => (await signUp(server)).attempt.post("/businesses", { ...DETAILS, ...changes });

test("a business starts at its postcode, with the time zone and currency that follow", async () => {
  const cases = [
    [{}, ["Madrid", "Europe/Madrid", "EUR", "+34910000000"]],
    [{ postcode: "38001" }, ["Santa Cruz de Tenerife", "Atlantic/Canary", "EUR", "+34910000000"]],
    [
      { country: "fr", postcode: "33 000", phone: "06.12.34.56.78" },
      ["Bordeaux", "Europe/Paris", "EUR", "+33612345678"],
    ],
    [
      { country: "US", postcode: "60601", phone: "(312) 555-0100" },
      ["Chicago", "America/Chicago", "USD", "+13125550100"],
    ],
  ];
  for (const [changes, expected] of cases) {
    const { locality, timezone, currency, phone } = (await open(changes)).body;
    assert.deepEqual([locality, timezone, currency, phone], expected);
  }
});

test("without a postcode, it starts at the town that its address names", async () => {
  const { body } = await open({ postcode: "", address: "Calle de Toledo 12, Zaragoza" });
  assert.deepEqual([body.locality, body.postcode], ["Zaragoza", null]);
});

test("the owner's pin, time zone and currency win over those that would follow", async () => {
  const { body } = await open({ postcode: "38001", point: MADRID, timezone: "europe/lisbon", currency: " gbp" });
  assert.deepEqual([body.point, body.timezone, body.currency], [MADRID, "Europe/Lisbon", "GBP"]);
});

test("a client who opens a business is its owner and first team member", async () => {
  const person = await signUp(server);
  const { id } = await person.post("/businesses", DETAILS);

  const [member, ...others] = (await person.get(`/businesses/${id}/staff`)).items;
  const [workplace] = (await person.get("/me")).workplaces;
  assert.deepEqual([member.userId, member.name, others], [person.id, "Elena Ruiz", []]);
  assert.deepEqual([workplace.businessId, workplace.staffId, workplace.isOwner], [id, member.id, true]);
});

test("bad details get a 400 that names the field, and open nothing", async () => {
  const person = await signUp(server);
  const cases = [
    [{ name: "  " }, { name: "required" }],
    [{ name: "a".repeat(61) }, { name: "too_long:60" }],
    [{ address: "Pez\u000012" }, { address: "invalid" }],
    [{ category: "plumbing" }, { category: "invalid" }],
    [{ country: "XX" }, { country: "invalid" }],
    [{ phone: "91 00" }, { phone: "invalid_phone" }],
    [{ postcode: "99999" }, { postcode: "unknown_place" }],
    [{ postcode: null }, { address: "unknown_place" }],
    [{ point: { lat: 91, lng: 0 } }, { "point.lat": "too_big:90" }],
    [{ timezone: "Europe/Atlantis" }, { timezone: "invalid" }],
    [{ currency: "ABC" }, { currency: "invalid" }],
    [{ hideAddress: "yes" }, { hideAddress: "invalid" }],
  ];
  for (const [changes, fields] of cases) {
    const { status, body } = await person.attempt.post("/businesses", { ...DETAILS, ...changes });
    assert.deepEqual([status, body.error?.fields], [400, fields]);
  }
  assert.deepEqual((await person.get("/me")).workplaces, []);
});

test("a retry after a lost reply opens one business", async () => {
  const person = await signUp(server);
  const send = () => person.post("/businesses", DETAILS, { "idempotency-key": "first-business" });
  const [first, second] = await Promise.all([send(), send()]);

  assert.equal(second.id, first.id);
  assert.equal((await person.get("/me")).workplaces.length, 1);
});

test("the limit of businesses per owner holds when they are opened at once", async () => {
  const person = await signUp(server);
  const tries = Array.from({ length: LIMITS.businessesPerOwner + 2 }, () =>
    person.attempt.post("/businesses", DETAILS),
  );
  const refusals = (await Promise.all(tries)).filter(({ status }) => status !== 201);

  assert.deepEqual(
    refusals.map(({ code }) => code),
    ["limit_reached", "limit_reached"],
  );
  assert.match(refusals[0].body.error.message, /10 businesses per owner/);
});
