import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";
import { joinTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const salonWithMarco = async () => {
  const [salon, client] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco"] }), signUp(server)]);
  const staffId = salon.team[1].id;
  const marco = await joinTeam(server, salon, salon.team[1]);
  return { salon, client, marco, staffId, remove: () => salon.owner.delete(`/staff/${staffId}`) };
};

const onTuesday = (start, end) => ({ weekday: 2, start, end });

test("a change keeps the fields that it does not name", async () => {
  const { salon, staffId } = await salonWithMarco();
  const { name, serviceIds, weeklyHours, affected } = await salon.owner.patch(`/staff/${staffId}`, {
    name: " Marcos ",
  });
  assert.deepEqual([name, serviceIds, weeklyHours.length, affected], ["Marcos", [salon.service.id], 7, []]);
});

test("hours are read as people type them, and make a split shift's slots", async () => {
  const salon = await openSalon(server);
  const { weeklyHours } = await salon.owner.patch(`/staff/${salon.team[0].id}`, {
    weeklyHours: [onTuesday("16h30", "20"), onTuesday("10.00", "1400")],
  });
  assert.deepEqual(weeklyHours, [onTuesday("10:00", "14:00"), onTuesday("16:30", "20:00")]);
  assert.equal((await salon.freeTimes()).length, 24);
});

test("overlapping hours and another business's service are refused by field, and nothing is saved", async () => {
  const [salon, rival] = await Promise.all([openSalon(server), openSalon(server)]);
  const path = `/staff/${salon.team[0].id}`;
  const faultsOf = async (change) =>
    (await salon.owner.attempt.patch(path, { name: "Lu", ...change })).body.error.fields;

  const nightIntoMorning = [onTuesday("22:00", "02:00"), { weekday: 3, start: "01:00", end: "05:00" }];
  assert.deepEqual(await faultsOf({ weeklyHours: nightIntoMorning }), { "weeklyHours.1.start": "hours_overlap" });
  assert.deepEqual(await faultsOf({ serviceIds: [rival.service.id] }), { serviceIds: "invalid" });
  assert.equal((await salon.owner.get(path)).name, "Lucía");
});

test("a team stops at 100, however many are added at once", async () => {
  const { owner, path } = await openSalon(server);
  const replies = await Promise.all(
    Array.from({ length: 102 }, () => owner.attempt.post(`${path}/staff`, { name: "Noa" })),
  );
  assert.equal(replies.filter(({ code }) => code === "limit_reached").length, 3);
});

test("accounts, invites and time off are hidden from clients and colleagues", async () => {
  const { salon, client, marco } = await salonWithMarco();
  await takeDayOff(salon, salon.team[0]);
  const privateFields = async (reader) =>
    (await reader.get(`${salon.path}/staff`)).items.map(
      (member) => ["userId", "invitedUntil", "timeOff"].filter((field) => field in member).length,
    );
  assert.deepEqual(await Promise.all([client, marco, salon.owner].map(privateFields)), [
    [0, 0],
    [0, 3],
    [3, 3],
  ]);
});

test("the owner cannot be removed", async () => {
  const { owner, team } = await openSalon(server);
  assert.equal((await owner.attempt.delete(`/staff/${team[0].id}`)).code, "owner_stays");
});

test("a removed member loses access at once, and their open app hears of it", async () => {
  const { salon, client, marco, staffId, remove } = await salonWithMarco();
  const booking = await salon.book(client, "10:00", { staffId });
  const socket = await listenAs(server, marco);

  await remove();

  assert.deepEqual(await socket.next("team_changed"), { businessId: salon.business.id });
  assert.deepEqual((await marco.get("/me")).workplaces, []);
  assert.equal((await marco.attempt.get(`${salon.path}/agenda?date=${TUESDAY}`)).status, 403);
  assert.equal((await marco.attempt.get(`/appointments/${booking.id}`)).status, 404);
  assert.equal((await client.attempt.post("/appointments", salon.request("11:00", { staffId }))).code, "not_offered");
  socket.close();
});

test("their work notices and saved replies go, and their notices as a client stay", async () => {
  const { salon, client, marco, staffId, remove } = await salonWithMarco();
  const booking = await salon.book(client, "10:00", { staffId });
  const bookWithHimself = () =>
    marco.attempt.post("/appointments", salon.request("09:00", { staffId }), { "idempotency-key": "mine" });
  await salon.owner.post(`/appointments/${(await bookWithHimself()).body.id}/status`, { status: "cancelled" });

  await Promise.all([remove(), client.post(`/appointments/${booking.id}/status`, { status: "cancelled" })]);

  assert.deepEqual(
    (await marco.get("/notifications")).items.map(({ kind }) => kind),
    ["business_cancelled"],
  );
  assert.equal((await bookWithHimself()).code, "not_offered");
});

test("their history stays, and their coming bookings stay booked and listed", async () => {
  const { salon, client, staffId, remove } = await salonWithMarco();
  const past = await salon.bookManually("10:00", { staffId, date: "2027-06-01" });
  const coming = await salon.book(client, "10:00", { staffId });

  assert.deepEqual(await remove(), { affected: [{ id: coming.id, staffId, start: coming.start, end: coming.end }] });

  assert.equal((await salon.owner.get(`/appointments/${past.id}`)).staffName, "Marco");
  await salon.owner.post(`${salon.path}/affected-bookings/${coming.id}/keep`);
  const { items } = await salon.owner.get(`${salon.path}/affected-bookings`);
  assert.deepEqual(
    items.map(({ id, status, reason }) => [id, status, reason]),
    [[coming.id, "confirmed", "member_removed"]],
  );
});

test("two removals at once count once, and the person can be hired again", async () => {
  const { salon, marco, staffId } = await salonWithMarco();
  const replies = await Promise.all([1, 2].map(() => salon.owner.attempt.delete(`/staff/${staffId}`)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);

  const { id } = await salon.owner.post(`${salon.path}/staff`, { name: "Marco" });
  assert.equal((await marco.post("/invites/accept", await salon.owner.post(`/staff/${id}/invite`))).id, id);
});
