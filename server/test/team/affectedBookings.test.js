import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const client = await signUp(server);

const openTeamSalon = async (options) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"], ...options });
  const {
    owner,
    path,
    team: [lucia, marco, ines],
  } = salon;
  const list = (query = "") => owner.get(`${path}/affected-bookings?${query}`);
  return {
    ...salon,
    lucia,
    marco,
    ines,
    list,
    listed: async () => (await list()).items.map(({ id, reason }) => [id, reason]),
    change: (member, changes) => owner.patch(`/staff/${member.id}`, changes),
    bookWith: (member, time, date) => salon.bookManually(time, { staffId: member.id, date }),
    handOver: (bookings, colleague) =>
      owner.attempt.post(`${path}/affected-bookings/hand-over`, {
        appointmentIds: idsOf(bookings),
        staffId: colleague?.id,
      }),
  };
};

const idsOf = (records) => records.map(({ id }) => id);

describe("which bookings a change affects", () => {
  test("a sick day lists that member's bookings that are not over, and cancels none", async () => {
    const salon = await openTeamSalon();
    const { marco, bookWith } = salon;
    const [, underWay, cancelled] = await Promise.all(["09:00", "10:00", "11:00"].map((time) => bookWith(marco, time)));
    await Promise.all([bookWith(salon.lucia, "11:00"), bookWith(marco, "10:00", "2027-06-16")]);
    await salon.owner.post(`/appointments/${cancelled.id}/status`, { status: "cancelled" });
    await server.clock.set(salon.at("10:05"));

    assert.deepEqual(idsOf((await takeDayOff(salon, marco)).affected), [underWay.id]);
    assert.deepEqual(await salon.listed(), [[underWay.id, "time_off"]]);
    assert.equal((await salon.owner.get(`/appointments/${underWay.id}`)).status, "confirmed");
  });

  test("shorter hours list what no longer fits, but not what was booked outside hours on purpose", async () => {
    const { marco, bookWith, change, listed } = await openTeamSalon();
    const [, cutShort] = await Promise.all(["09:00", "11:00", "15:00"].map((time) => bookWith(marco, time)));
    const { affected } = await change(marco, { weeklyHours: everyDay("09:00", "11:30") });
    assert.deepEqual(idsOf(affected), [cutShort.id]);

    assert.deepEqual((await change(marco, { name: "Marcos" })).affected, []);
    assert.deepEqual(await listed(), [[cutShort.id, "outside_hours"]]);
  });

  test("time off lists a booking made outside hours too, until it is taken back", async () => {
    const { marco, at, bookWith, change, listed } = await openTeamSalon();
    const favour = await bookWith(marco, "15:00");
    await change(marco, { timeOff: [{ start: at("15:30"), end: at("18:00") }] });
    assert.deepEqual(await listed(), [[favour.id, "time_off"]]);

    await change(marco, { timeOff: [] });
    assert.deepEqual(await listed(), []);
  });

  test("a closure lists everyone's bookings in pages, with nobody free, until it is removed", async () => {
    const salon = await openTeamSalon();
    const bookings = await Promise.all(salon.team.map((member) => salon.bookWith(member, "10:00")));
    const closure = await takeDayOff(salon, null);

    const first = await salon.list("limit=2");
    const second = await salon.list(`limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(bookings).sort());
    assert.deepEqual([first.total, second.total, second.nextCursor, first.items[0].freeColleagues], [3, 3, null, []]);

    await salon.owner.delete(`/time-off/${closure.id}`);
    assert.equal((await salon.list()).total, 0);
  });

  test("a booking leaves the list once it is moved, cancelled or kept", async () => {
    const salon = await openTeamSalon();
    const { owner, marco } = salon;
    const [moved, cancelled, kept] = await Promise.all(
      ["09:00", "10:00", "11:00"].map((time) => salon.bookWith(marco, time)),
    );
    await takeDayOff(salon, marco);

    await owner.post(`/appointments/${moved.id}/reschedule`, { start: salon.at("09:00", "2027-06-16") });
    await owner.post(`/appointments/${cancelled.id}/status`, { status: "cancelled" });
    assert.deepEqual(await salon.listed(), [[kept.id, "time_off"]]);

    await owner.post(`${salon.path}/affected-bookings/${kept.id}/keep`);
    await takeDayOff(salon, marco, "2027-06-20");
    assert.deepEqual(await salon.listed(), []);
  });

  const CHANGES = {
    "time off": (salon) => takeDayOff(salon, salon.marco),
    "a closure": (salon) => takeDayOff(salon, null),
    "new hours": ({ change, marco }) => change(marco, { weeklyHours: [] }),
    "a removal": ({ owner, marco }) => owner.delete(`/staff/${marco.id}`),
  };
  for (const [name, makeChange] of Object.entries(CHANGES)) {
    test(`a booking that races ${name} is either refused or listed`, async () => {
      const salon = await openTeamSalon({ weeklyHours: everyDay("10:00", "20:00") });
      const book = (hour) =>
        client.attempt.post("/appointments", salon.request(`${hour}:00`, { staffId: salon.marco.id }));
      const earlier = [10, 11, 12, 13].map(book);
      const change = makeChange(salon);
      const replies = await Promise.all([...earlier, ...[14, 15, 16, 17, 18].map(book)]);

      const booked = replies.filter(({ status }) => status === 201).map(({ body }) => body);
      assert.deepEqual(idsOf((await change).affected), idsOf(booked));
      assert.deepEqual(idsOf((await salon.list()).items), idsOf(booked));
      assert.ok(replies.every(({ status }) => status < 500));
    });
  }
});

describe("handing bookings over", () => {
  test("a colleague must offer the service, be at work, and be free for its clean-up too", async () => {
    const team = ["Lucía", "Marco", "Other services", "Starts later", "Away", "Busy right after"];
    const salon = await openTeamSalon({ team, service: { bufferMin: 15 } });
    const [lucia, marco, otherServices, startsLater, away, busy] = salon.team;
    const booking = await salon.bookWith(marco, "10:00");
    await salon.change(otherServices, { serviceIds: [] });
    await salon.change(startsLater, { weeklyHours: everyDay("10:30", "12:00") });
    await Promise.all([takeDayOff(salon, away), takeDayOff(salon, marco), salon.bookWith(busy, "11:00")]);

    assert.deepEqual((await salon.list()).items[0].freeColleagues, [{ id: lucia.id, name: "Lucía" }]);
    for (const colleague of salon.team.slice(1))
      assert.equal((await salon.handOver([booking], colleague)).code, "nobody_free");
  });

  test("it keeps its time, and two taps tell the client once", async () => {
    const [salon, elena] = await Promise.all([openTeamSalon(), signUp(server)]);
    const booking = await salon.book(elena, "10:00", { staffId: salon.marco.id });
    await takeDayOff(salon, salon.marco);

    const replies = await Promise.all([1, 2].map(() => salon.handOver([booking], salon.ines)));

    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const { staffName, start, status } = await elena.get(`/appointments/${booking.id}`);
    assert.deepEqual([staffName, start, status], ["Inés", booking.start, "confirmed"]);
    const { items } = await elena.get("/notifications");
    assert.equal(items.filter(({ body }) => body.includes("Inés")).length, 1);
    assert.deepEqual(await salon.listed(), []);
  });

  test("sharing out gives nobody two at once, and leaves what does not fit", async () => {
    const salon = await openTeamSalon();
    const { marco, ines, bookWith } = salon;
    const bookings = await Promise.all([bookWith(marco, "09:00"), bookWith(ines, "09:30"), bookWith(ines, "11:00")]);
    await Promise.all([takeDayOff(salon, marco), takeDayOff(salon, ines)]);

    const { body } = await salon.handOver(bookings);

    assert.deepEqual(idsOf(body.items), [bookings[0].id, bookings[2].id]);
    assert.deepEqual(await salon.listed(), [[bookings[1].id, "time_off"]]);
  });

  test("a hand-over and a client who want the same colleague give one winner", async () => {
    const salon = await openTeamSalon();
    const booking = await salon.bookWith(salon.marco, "10:00");
    await takeDayOff(salon, salon.marco);
    const replies = await Promise.all([
      salon.handOver([booking], salon.ines),
      client.attempt.post("/appointments", salon.request("10:30", { staffId: salon.ines.id })),
    ]);
    assert.deepEqual(replies.map(({ status }) => (status < 300 ? "won" : status)).sort(), [409, "won"]);
  });

  test("another business's booking can be neither handed over nor kept", async () => {
    const [salon, rival] = await Promise.all([openTeamSalon(), openTeamSalon()]);
    const booking = await salon.bookWith(salon.marco, "10:00");
    await takeDayOff(salon, salon.marco);

    assert.equal((await rival.handOver([booking])).status, 409);
    assert.equal((await salon.handOver([booking], rival.ines)).code, "nobody_free");
    await rival.owner.post(`${rival.path}/affected-bookings/${booking.id}/keep`);
    assert.deepEqual(await salon.listed(), [[booking.id, "time_off"]]);
  });
});
