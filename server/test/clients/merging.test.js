import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { TUESDAY } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";
import { openSalonWithList } from "./support.js";

const server = await serverForTests();

const merge = (salon, keptId, duplicateId) => salon.owner.attempt.post(`/clients/${keptId}/merge`, { duplicateId });
const visit = async (salon, { id }, time) =>
  salon.setStatus(await salon.bookManually(time, { clientRecordId: id, date: "2027-06-01" }), "completed");
const idsAt = async (person, path) => (await person.get(path)).items.map(({ id }) => id);

test("a merge adds up the visits and loses no detail", async () => {
  const salon = await openSalonWithList(server);
  const kept = await salon.add("Marta Lozano", { phone: "612345678", notes: "Tint 6.1" });
  const duplicate = await salon.add("Marta L.", {
    phone: "912345678",
    email: "marta@example.com",
    notes: "No perfume",
  });
  await visit(salon, kept, "09:00");
  const { start } = await visit(salon, duplicate, "10:00");

  const { body } = await merge(salon, kept.id, duplicate.id);
  const totals = { visitCount: 2, totalSpent: "50.00", lastVisitAt: start };
  assert.deepEqual(body, {
    ...kept,
    ...totals,
    email: duplicate.email,
    notes: "Tint 6.1\nNo perfume\n+34 912 34 56 78",
  });
  assert.deepEqual(await salon.list(), [body]);
});

for (const keeps of ["the account's record", "the salon's record"]) {
  test(`keeping ${keeps}, the account gets the upcoming bookings but not the past`, async () => {
    const salon = await openSalonWithList(server);
    const client = await signUp(server);
    const own = await salon.book(client, "09:00");
    const listed = await salon.add("Elena");
    await visit(salon, listed, "09:00");
    const byPhone = await salon.bookManually("10:00", { clientRecordId: listed.id });

    const ids = [own.clientRecordId, listed.id];
    const { body: merged } = await merge(salon, ...(keeps.includes("account") ? ids : ids.toReversed()));
    assert.deepEqual(await idsAt(client, "/appointments"), [own.id, byPhone.id]);
    assert.deepEqual(await idsAt(client, "/appointments?when=past"), []);
    assert.equal((await salon.book(client, "11:00")).clientRecordId, merged.id);
  });
}

test("two records that each have an account stay apart", async () => {
  const salon = await openSalonWithList(server);
  const one = await salon.book(await signUp(server), "09:00");
  const other = await salon.book(await signUp(server), "10:00");
  assert.equal((await merge(salon, one.clientRecordId, other.clientRecordId)).code, "two_accounts");
  assert.equal((await salon.list()).length, 2);
});

test("a record takes in neither itself, the walk-ins nor another business's client", async () => {
  const salon = await openSalonWithList(server);
  const { id } = await salon.add("Noa");
  const second = await salon.owner.post("/businesses", {
    ...salon.business,
    postcode: undefined,
    pictureUrl: undefined,
  });
  const atSecond = await salon.owner.post(`/businesses/${second.id}/clients`, { name: "Noa" });
  const atRival = await (await openSalonWithList(server)).add("Noa");

  assert.equal((await merge(salon, id, id)).status, 400);
  assert.equal((await merge(salon, id, atSecond.id)).status, 400);
  assert.equal((await merge(salon, id, atRival.id)).status, 404);
  assert.equal((await merge(salon, id, (await salon.bookManually("09:00")).clientRecordId)).status, 404);
});

test("of two opposite merges at once, one wins", async () => {
  const salon = await openSalonWithList(server);
  const [one, other] = await Promise.all([salon.add("Noa"), salon.add("Noa G.")]);
  const replies = await Promise.all([merge(salon, one.id, other.id), merge(salon, other.id, one.id)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
  assert.equal((await salon.list()).length, 1);
});

test("a booking that races a merge ends up on the merged record, or is refused", async () => {
  const salon = await openSalonWithList(server);
  for (let round = 0; round < 10; round += 1) {
    const date = addDays(TUESDAY, round);
    const client = await signUp(server);
    const first = await salon.book(client, "09:00", { date });
    const kept = await salon.add("Elena");
    const request = salon.request("11:00", { date, staffId: first.staffId, clientRecordId: first.clientRecordId });

    const [own, manual] = await Promise.all([
      salon.book(client, "10:00", { date }),
      salon.owner.attempt.post(`${salon.path}/appointments`, request),
      merge(salon, kept.id, first.clientRecordId),
    ]);
    assert.ok([201, 400].includes(manual.status));
    const booked = [first.id, own.id, manual.body.id].filter(Boolean);
    assert.deepEqual(await idsAt(salon.owner, `/clients/${kept.id}/appointments`), booked);
  }
  assert.equal((await salon.list()).length, 10);
});
