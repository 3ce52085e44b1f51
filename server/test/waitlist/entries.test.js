import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays } from "@citrine/core/time";
import { reportBusiness } from "@citrine/dev/kit/moderation.js";
import { TUESDAY } from "@citrine/dev/kit/salon.js";

import { addService, move, setStatus } from "../booking/steps.js";
import { listNoticesOfType } from "../reminders/support.js";
import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { createFullDay, listEntries } from "./support.js";

const server = await serverForTests();

const WEDNESDAY = "2027-06-16";

const bookWednesday = ({ salon, client }) => salon.book(client, "09:00", { date: WEDNESDAY });

const blockClient = async ({ salon, client }) => {
  await client.put(`${salon.path}/follow`);
  await salon.owner.put(`${salon.path}/blocks/${client.id}`);
};

test("an entry is listed with its business, services, team member and date", async () => {
  const { salon, client, joinWaitlist } = await createFullDay(server);
  await joinWaitlist({ staffId: salon.team[0].id, extraServiceIds: [(await addService(salon)).id] });

  const [{ business, lines, staffName, date }] = await listEntries(client);
  assert.deepEqual(
    [business.name, lines.map(({ name }) => name), staffName, date],
    ["Estudio Alba", ["Cut and finish", "Beard trim"], "Lucía", TUESDAY],
  );
});

test("concurrent identical requests create one entry", async () => {
  const { client, attemptJoin } = await createFullDay(server);
  assert.deepEqual(await outcomesOf(4, () => attemptJoin()), { 201: 4 });
  assert.equal((await listEntries(client)).length, 1);
});

test("a day with a free time is refused", async () => {
  const { attemptJoin } = await createFullDay(server);
  assert.equal(outcome(await attemptJoin({ date: WEDNESDAY })), "409 day_not_full");
});

test("a date in the past or beyond the booking horizon is refused", async () => {
  const { attemptJoin } = await createFullDay(server);
  for (const date of ["2027-06-09", "2027-08-10"]) {
    assert.equal(outcome(await attemptJoin({ date })), "409 date_not_bookable");
  }
});

test("a service that nobody offers is refused", async () => {
  const { salon, attemptJoin } = await createFullDay(server);
  const service = await addService(salon, { staffIds: [] });
  assert.equal(outcome(await attemptJoin({ serviceId: service.id })), "400 not_offered");
});

test("another business's service or team member is not found", async () => {
  const [{ attemptJoin }, { salon: otherSalon }] = await Promise.all([createFullDay(server), createFullDay(server)]);
  for (const details of [{ serviceId: otherSalon.service.id }, { staffId: otherSalon.team[0].id }]) {
    assert.equal(outcome(await attemptJoin(details)), "404 not_found");
  }
});

test("a blocked client is refused", async () => {
  const fixture = await createFullDay(server);
  await blockClient(fixture);
  assert.equal(outcome(await fixture.attemptJoin()), "403 blocked");
});

test("a client holds at most 20 entries", async () => {
  const { attemptJoin } = await createFullDay(server, { service: { durationMin: 120 } });
  assert.deepEqual(await outcomesOf(22, (index) => attemptJoin({ date: addDays(TUESDAY, index) })), {
    201: 20,
    "409 too_many_waitlist_entries": 2,
  });
});

test("an entry lapses at midnight in the business's time zone", async () => {
  const { salon, client, joinWaitlist } = await createFullDay(server);
  const entry = await joinWaitlist();
  await server.setClock(salon.at("23:59"));
  assert.deepEqual(await listEntries(client), [entry]);

  await server.setClock(salon.at("00:00", WEDNESDAY));
  assert.equal((await server.db.query("SELECT FROM waitlist_entries WHERE id = $1", [entry.id])).rowCount, 0);
});

test("a booking on another day keeps the entry", async () => {
  const fixture = await createFullDay(server);
  const entry = await fixture.joinWaitlist();
  await bookWednesday(fixture);
  assert.deepEqual(await listEntries(fixture.client), [entry]);
});

const REMOVALS = {
  "the client withdraws it": ({ client, entry }) => client.delete(`/waitlist/${entry.id}`),
  "the client is blocked": blockClient,
  "the client reports the business": ({ client, salon }) => reportBusiness(client, salon.business),
  "the service is archived": ({ salon }) => salon.owner.patch(`/services/${salon.service.id}`, { active: false }),
  "the visit is booked on that day": async (fixture) => {
    const { clientRecordId } = await bookWednesday(fixture);
    await fixture.salon.bookManually("10:00", { clientRecordId });
  },
  "the visit is moved to that day": async (fixture) =>
    move(fixture.salon.owner, await bookWednesday(fixture), { start: fixture.salon.at("10:00") }),
};

for (const [reason, removeEntry] of Object.entries(REMOVALS)) {
  test(`an entry is removed without a notice when ${reason}`, async () => {
    const fixture = await createFullDay(server);
    await removeEntry({ ...fixture, entry: await fixture.joinWaitlist() });
    assert.deepEqual(await listEntries(fixture.client), []);

    await setStatus(fixture.salon.owner, fixture.booking, "cancelled");
    await server.settle();
    assert.deepEqual(await listNoticesOfType(fixture.client, "slot_freed"), []);
  });
}

test("an entry is removed with its team member", async () => {
  const { salon, client, joinWaitlist } = await createFullDay(server, { team: ["Lucía", "Marco"] });
  const staffId = salon.team[1].id;
  await salon.bookManually("09:00", { staffId });
  await joinWaitlist({ staffId });

  await salon.owner.delete(`/staff/${staffId}`);
  assert.deepEqual(await listEntries(client), []);
});
