import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays } from "@citrine/core/time";

import { serverForTests } from "../support/server.js";
import { openSalonWithList } from "./support.js";

const server = await serverForTests();

/** A client whose visits, at €25, fall on one day after another from 1 June. */
const regular = async () => {
  const salon = await openSalonWithList(server);
  const { owner, path } = salon;
  const { id } = await salon.add("Noa García");
  let days = 0;
  return {
    salon,
    id,
    visit: async (status) => {
      const booked = await salon.bookManually("10:00", { clientRecordId: id, date: addDays("2027-06-01", days++) });
      return status ? salon.setStatus(booked, status) : booked;
    },
    enter: (visit, amount, type = "income") =>
      owner.post(`${path}/cash-entries`, { type, amount, method: "cash", appointmentId: visit.id }),
    spent: async () => (await owner.get(`/clients/${id}`)).totalSpent,
  };
};

test("only completed appointments are visits, at the price that they were booked for", async () => {
  const { salon, visit, spent } = await regular();
  assert.equal(await spent(), "0.00");
  for (const status of ["completed", "completed", "no_show", "cancelled", undefined]) await visit(status);
  await salon.owner.patch(`/services/${salon.service.id}`, { price: "99" });

  const [{ visitCount, noShowCount, lastVisitAt, totalSpent }] = await salon.list("noa");
  assert.deepEqual(
    { visitCount, noShowCount, lastVisitAt, totalSpent },
    { visitCount: 2, noShowCount: 1, lastVisitAt: salon.at("10:00", "2027-06-02"), totalSpent: "50.00" },
  );
});

test("linked income replaces the price, in parts too, and an expense changes nothing", async () => {
  const { visit, enter, spent } = await regular();
  const completed = await visit("completed");
  await enter(completed, "10,10");
  await enter(completed, "20,20");
  await enter(completed, "4", "expense");
  assert.equal(await spent(), "30.30");
});

test("voided income gives way to the price again, and no charge counts as zero", async () => {
  const { salon, visit, enter, spent } = await regular();
  const completed = await visit("completed");
  const entry = await enter(completed, "250");
  await salon.owner.post(`${salon.path}/cash-entries/${entry.id}/void`, { reason: "Mistyped" });
  assert.equal(await spent(), "25.00");
  await salon.owner.post(`${salon.path}/awaiting-payment/${completed.id}/no-charge`);
  assert.equal(await spent(), "0.00");
});

test("a deposit counts once its visit is completed", async () => {
  const { salon, visit, enter, spent } = await regular();
  const booked = await visit();
  await enter(booked, "10");
  assert.equal(await spent(), "0.00");
  await salon.setStatus(booked, "completed");
  assert.equal(await spent(), "10.00");
});

test("the history pages from the latest visit back, apart from what is to come", async () => {
  const { salon, id, visit, enter } = await regular();
  await enter(await visit("completed"), "30");
  await visit("no_show");
  await visit("completed");
  const next = await salon.bookManually("10:00", { clientRecordId: id });
  await salon.bookManually("11:00");

  const read = (query) => salon.owner.get(`/clients/${id}/appointments?${new URLSearchParams(query)}`);
  const first = await read({ when: "past", limit: 2 });
  const second = await read({ when: "past", cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ spent }) => spent),
    ["25.00", null, "30.00"],
  );
  assert.deepEqual(
    (await read({ when: "upcoming" })).items.map((booking) => booking.id),
    [next.id],
  );
});
