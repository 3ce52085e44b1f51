import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { setStatus } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const STEPS_TO = {
  pending: [],
  confirmed: ["confirmed"],
  completed: ["confirmed", "completed"],
  no_show: ["confirmed", "no_show"],
  cancelled: ["cancelled"],
};
const STATUSES = Object.keys(STEPS_TO);

const ALLOWED = {
  owner: { pending: ["confirmed", "cancelled"], confirmed: ["completed", "no_show", "cancelled"] },
  member: { confirmed: ["completed", "no_show"] },
  client: { pending: ["cancelled"], confirmed: ["cancelled"] },
  colleague: {},
};

const refusalFor = (who, status) => {
  if (who === "colleague") return "not_found";
  return who === "owner" || Object.values(ALLOWED[who]).flat().includes(status) ? "bad_transition" : "forbidden";
};

const endEarly = (salon, { id }, status) =>
  salon.owner.post(`/appointments/${id}/status`, { status, freeRemaining: true });

for (const [who, allowed] of Object.entries(ALLOWED)) {
  test(`the ${who} makes exactly the status changes that are theirs`, async () => {
    const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inès"], business: { approveBookings: true } });
    const people = {
      owner: salon.owner,
      member: await joinTeam(server, salon, salon.team[1]),
      colleague: await joinTeam(server, salon, salon.team[2]),
      client: await signUp(server),
    };
    let day = 15;
    const appointmentThatIs = async (status) => {
      const booking = await salon.book(people.client, "10:00", { date: `2027-06-${day++}`, staffId: salon.team[1].id });
      for (const step of STEPS_TO[status]) await setStatus(salon.owner, booking, step);
      return booking;
    };

    for (const from of STATUSES) {
      const untouched = await appointmentThatIs(from);
      for (const to of STATUSES) {
        const isAllowed = allowed[from]?.includes(to);
        const appointment = isAllowed ? await appointmentThatIs(from) : untouched;
        const { code } = await setStatus(people[who].attempt, appointment, to);
        const { status } = await salon.owner.get(`/appointments/${appointment.id}`);
        const expected = isAllowed ? { code: undefined, status: to } : { code: refusalFor(who, to), status: from };
        assert.deepEqual({ from, to, code, status }, { from, to, ...expected });
      }
    }
  });
}

test("a cancellation says which side made it", async () => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  assert.equal((await setStatus(client, await salon.book(client, "10:00"), "cancelled")).cancelledBy, "client");
  assert.equal((await setStatus(salon.owner, await salon.book(client, "10:00"), "cancelled")).cancelledBy, "business");
});

test("of rival final statuses set at once, one stands", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  const client = await signUp(server);
  const booking = await salon.book(client, "10:00", { staffId: salon.team[1].id });

  const tries = [
    [salon.owner, "completed"],
    [marco, "completed"],
    [marco, "no_show"],
    [client, "cancelled"],
  ];
  const replies = await Promise.all(
    [...tries, ...tries].map(([person, status]) => setStatus(person.attempt, booking, status)),
  );

  assert.equal(replies.filter(({ code }) => code === "bad_transition").length, 7);
  const winner = replies.find(({ status }) => status === 200);
  assert.equal((await client.get(`/appointments/${booking.id}`)).status, winner.body.status);
});

test("a request approved from five phones at once tells its client once", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const client = await signUp(server);
  const request = await salon.book(client, "10:00");
  await Promise.all(Array.from({ length: 5 }, () => setStatus(salon.owner.attempt, request, "confirmed")));
  assert.equal((await client.get("/notifications")).items.length, 1);
});

test("an early finish frees what is left after its clean-up, and a no-show needs no clean-up", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"], service: { bufferMin: 10 } });
  const [finished, missed] = await Promise.all(
    salon.team.map(({ id }) => salon.bookManually("10:00", { staffId: id })),
  );
  await server.clock.set(salon.at("10:22"));

  const { end, blockedUntil } = await endEarly(salon, finished, "completed");
  assert.deepEqual([end, blockedUntil], [salon.at("10:25"), salon.at("10:35")]);
  assert.deepEqual(await salon.freeTimes(), ["10:45", "11:00"]);

  assert.equal((await endEarly(salon, missed, "no_show")).blockedUntil, salon.at("10:25"));
  assert.deepEqual(await salon.freeTimes(), ["10:30", "10:45", "11:00"]);
});

test("a visit keeps its end unless asked, and is never lengthened or emptied", async () => {
  const salon = await openSalon(server);
  const [over, running, ahead] = await Promise.all(["09:00", "10:00", "11:00"].map((time) => salon.bookManually(time)));
  await server.clock.set(salon.at("10:22"));

  assert.equal((await setStatus(salon.owner, running, "completed")).end, running.end);
  assert.equal((await endEarly(salon, over, "completed")).end, over.end);
  assert.equal((await endEarly(salon, ahead, "no_show")).end, salon.at("11:05"));
});
