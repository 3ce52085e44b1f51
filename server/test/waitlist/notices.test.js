import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, TUESDAY } from "@citrine/dev/kit/salon.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { addService, move, setStatus } from "../booking/steps.js";
import { listNoticesOfType } from "../reminders/support.js";
import { outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { createFullDay, listEntries } from "./support.js";

const server = await serverForTests();

const WEDNESDAY = "2027-06-16";

const countNotices = async (client) => {
  await server.settle();
  return (await listNoticesOfType(client, "slot_freed")).length;
};
const cancelBooking = ({ salon, booking }) => setStatus(salon.owner, booking, "cancelled");
const updateFirstMember = (salon, changes) => salon.owner.patch(`/staff/${salon.team[0].id}`, changes);
const updateService = (salon, changes) => salon.owner.patch(`/services/${salon.service.id}`, changes);

const FREEING_CHANGES = {
  "a cancellation": cancelBooking,
  "a move": ({ salon, booking }) => move(salon.owner, booking, { start: salon.at("09:00", WEDNESDAY) }),
  "a shortened visit": ({ salon, booking }) => move(salon.owner, booking, { start: booking.start, durationMin: 30 }),
  "a no-show": ({ salon, booking }) => {
    server.clock.set(salon.at("09:10"));
    return salon.owner.post(`/appointments/${booking.id}/status`, { status: "no_show", freeRemaining: true });
  },
  "longer hours": ({ salon }) => updateFirstMember(salon, { weeklyHours: everyDay("09:00", "11:00") }),
  "a new team member": ({ salon }) =>
    salon.owner.post(`${salon.path}/staff`, {
      name: "Marco",
      serviceIds: [salon.service.id],
      weeklyHours: everyDay("09:00", "10:00"),
    }),
  "a shorter service": ({ salon }) => updateService(salon, { durationMin: 30 }),
};

for (const [change, applyChange] of Object.entries(FREEING_CHANGES)) {
  test(`a time freed by ${change} sends a notice`, async () => {
    const fixture = await createFullDay(server, { weeklyHours: everyDay("09:00", "10:30") });
    await fixture.joinWaitlist();
    assert.equal(await countNotices(fixture.client), 0);

    await applyChange(fixture);
    assert.equal(await countNotices(fixture.client), 1);
  });
}

test("a time freed by removed time off sends a notice", async () => {
  const { salon, client, joinWaitlist } = await createFullDay(server);
  await updateFirstMember(salon, {
    timeOff: [{ start: salon.at("09:00", WEDNESDAY), end: salon.at("10:00", WEDNESDAY) }],
  });
  await joinWaitlist({ date: WEDNESDAY });

  const [period] = (await salon.owner.get(`${salon.path}/time-off`)).items;
  await salon.owner.delete(`/time-off/${period.id}`);
  assert.equal(await countNotices(client), 1);
});

test("the notice is pushed without a sweep, and targets the picker on that service, member and date", async () => {
  const fixture = await createFullDay(server, { client: { locale: "fr" } });
  const { business, service, team } = fixture.salon;
  await fixture.joinWaitlist({ staffId: team[0].id });
  const socket = await listenAs(server, fixture.client);
  await cancelBooking(fixture);

  const { type, title, body, targetPath } = await socket.next("notification");
  assert.deepEqual(
    { type, title, body, targetPath },
    {
      type: "slot_freed",
      title: "Un créneau s’est libéré chez Estudio Alba",
      body: "Cut and finish, le mardi 15 juin. Réservez vite, il ira à la première personne qui confirme.",
      targetPath: `/book/${business.id}?serviceId=${service.id}&staffId=${team[0].id}&date=${TUESDAY}`,
    },
  );
});

test("the notice is copied by e-mail", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist();
  await cancelBooking(fixture);
  await server.settle();
  assert.equal(server.outbox.sentTo(fixture.client.identifier)[0].subject, "A time opened up at Estudio Alba");
});

test("everyone waiting is told, and only one can book the time", async () => {
  const fixture = await createFullDay(server);
  const clients = [fixture.client, await signUp(server), await signUp(server)];
  for (const client of clients) await fixture.joinWaitlist({}, client);
  await cancelBooking(fixture);

  assert.deepEqual(await Promise.all(clients.map(countNotices)), [1, 1, 1]);
  const bookFreedTime = (index) => clients[index].attempt.post("/appointments", fixture.salon.request("09:00"));
  assert.deepEqual(await outcomesOf(3, bookFreedTime), { 201: 1, "409 slot_taken": 2 });
});

test("an entry yields one notice however many times are freed", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist();
  await Promise.all(
    ["a cancellation", "longer hours", "a new team member"].map((name) => FREEING_CHANGES[name](fixture)),
  );

  assert.equal(await countNotices(fixture.client), 1);
  assert.deepEqual(await listEntries(fixture.client), []);
});

test("a client who missed the time can join again and is told again", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist();
  await cancelBooking(fixture);
  await server.settle();

  const booking = await fixture.salon.bookManually("09:00");
  await fixture.joinWaitlist();
  await cancelBooking({ ...fixture, booking });
  assert.equal(await countNotices(fixture.client), 2);
});

test("a freed time that is too short for all the services sends no notice", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist({ extraServiceIds: [(await addService(fixture.salon)).id] });
  await cancelBooking(fixture);
  assert.equal(await countNotices(fixture.client), 0);
});

test("a freed time without room for the clean-up sends no notice", async () => {
  const fixture = await createFullDay(server);
  await fixture.salon.bookManually("10:00");
  await updateService(fixture.salon, { bufferMin: 10 });
  await fixture.joinWaitlist();
  await cancelBooking(fixture);
  assert.equal(await countNotices(fixture.client), 0);
});

test("a time freed with another team member sends no notice", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist({ staffId: fixture.salon.team[0].id });
  await FREEING_CHANGES["a new team member"](fixture);
  assert.equal(await countNotices(fixture.client), 0);
});

test("a freed time that has already passed sends no notice", async () => {
  const fixture = await createFullDay(server);
  await fixture.joinWaitlist();
  server.clock.set(fixture.salon.at("09:05"));
  await cancelBooking(fixture);
  assert.equal(await countNotices(fixture.client), 0);
});

test("a cancellation that commits just after the client joined is found by the delayed check", async () => {
  const { client, booking, joinWaitlist } = await createFullDay(server);
  const connection = await server.db.connect();
  await connection.query("BEGIN");
  await connection.query("UPDATE appointments SET status = 'cancelled' WHERE id = $1", [booking.id]);
  await joinWaitlist();
  await connection.query("COMMIT");
  connection.release();

  await server.db.query(
    "SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) FROM graphile_worker.jobs",
  );
  assert.equal(await countNotices(client), 1);
});
