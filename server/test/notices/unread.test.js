import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const listNotices = async (person, query = {}) =>
  (await person.get(`/notifications?${new URLSearchParams(query)}`)).items;
const getUnread = (person) => person.get("/notifications/unread");

/** Creates an owner with two notices at their own business and one as another business's client. */
const createOwnerWithNotices = async () => {
  const [salon, otherSalon, client] = await Promise.all([openSalon(server), openSalon(server), signUp(server)]);
  await salon.book(client, "09:00");
  await salon.book(client, "10:00");
  const booking = await otherSalon.book(salon.owner, "11:00");
  await otherSalon.owner.post(`/appointments/${booking.id}/status`, { status: "cancelled" });
  return { owner: salon.owner, businessId: salon.business.id, otherOwner: otherSalon.owner };
};

test("a new account has no unread notices", async () => {
  assert.deepEqual(await getUnread(await signUp(server)), { count: 0, countBySide: {}, latestAt: null });
});

test("unread notices are counted per side", async () => {
  const { owner, businessId } = await createOwnerWithNotices();
  assert.deepEqual(await getUnread(owner), {
    count: 3,
    countBySide: { client: 1, [businessId]: 2 },
    latestAt: START_OF_TESTS,
  });
});

test("sideId restricts the list to that side", async () => {
  const { owner, businessId } = await createOwnerWithNotices();
  const listKinds = async (sideId) => (await listNotices(owner, { sideId })).map(({ kind }) => kind);

  assert.deepEqual(await listKinds("client"), ["business_cancelled"]);
  assert.deepEqual(await listKinds(businessId), ["team_booked", "team_booked"]);
});

test("marking one notice leaves the others unread", async () => {
  const { owner } = await createOwnerWithNotices();
  const [newest] = await listNotices(owner);

  await owner.post(`/notifications/${newest.id}/read`);
  assert.deepEqual(
    (await listNotices(owner)).map(({ read }) => read),
    [true, false, false],
  );
});

test("marking one side leaves the other side unread", async () => {
  const { owner, businessId } = await createOwnerWithNotices();
  await owner.post("/notifications/read", { sideId: businessId });
  assert.deepEqual((await getUnread(owner)).countBySide, { client: 1 });
});

test("marking all affects only the caller's notices", async () => {
  const { owner, otherOwner } = await createOwnerWithNotices();
  await owner.post("/notifications/read", {});

  assert.equal((await getUnread(owner)).count, 0);
  assert.equal((await getUnread(otherOwner)).count, 1);
});

test("reminderId marks only the notice that delivered that reminder", async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await salon.book(client, "10:00");
  const { items: reminders } = await client.get("/me/reminders");
  for (const { dueAt } of reminders) await server.setClock(dueAt);

  await client.post("/notifications/read", { reminderId: reminders[0].id });
  const unreadNotices = (await listNotices(client)).filter(({ read }) => !read);
  assert.deepEqual(
    unreadNotices.map(({ reminderId }) => reminderId),
    [reminders[1].id],
  );
});
