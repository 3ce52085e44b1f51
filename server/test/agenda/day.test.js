import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { setStatus } from "../booking/steps.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const WEDNESDAY = "2027-06-16";

const agendaOf = (salon, date = TUESDAY, person = salon.owner) => person.get(`${salon.path}/agenda?date=${date}`);
const each = (field, records) => records.map((record) => record[field]);

test("a day lists its appointments by time and then team order, cancelled ones too", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const third = await setStatus(salon.owner, await salon.bookManually("11:00"), "cancelled");
  const second = await salon.bookManually("09:00", { staffId: salon.team[1].id });
  const first = await salon.bookManually("09:00");
  await salon.bookManually("00:00", { date: WEDNESDAY });

  assert.deepEqual(each("id", (await agendaOf(salon)).items), each("id", [first, second, third]));
});

test("a visit past midnight is listed on the day it starts, and carried over into the next", async () => {
  const salon = await openSalon(server);
  const { id } = await salon.bookManually("23:30");

  const wednesday = await agendaOf(salon, WEDNESDAY);
  assert.deepEqual(each("id", (await agendaOf(salon)).items), [id]);
  assert.deepEqual([wednesday.items, each("id", wednesday.carriedOver)], [[], [id]]);
});

test("the day on which the clocks go back holds all of its 25 hours", async () => {
  const salon = await openSalon(server);
  const starts = ["2027-10-30T22:00:00.000Z", "2027-10-31T22:00:00.000Z"];
  for (const start of starts) await salon.bookManually("00:00", { start });
  assert.deepEqual(each("start", (await agendaOf(salon, "2027-10-31")).items), starts);
});

test("each column has its own time off and the business's", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const { start, end } = await takeDayOff(salon, salon.team[1], TUESDAY);
  await takeDayOff(salon, null, "2027-06-24");

  assert.deepEqual(each("timeOff", (await agendaOf(salon)).team), [[], [{ start, end }]]);
  assert.deepEqual(each("length", each("timeOff", (await agendaOf(salon, "2027-06-24")).team)), [1, 1]);
});

test("a removed member keeps a column, the last, on the days when they have appointments", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inès"] });
  await salon.bookManually("10:00", { staffId: salon.team[1].id, date: "2027-06-01" });
  await removeFromTeam(server, salon, salon.team[1]);

  const { team, items } = await agendaOf(salon, "2027-06-01");
  assert.deepEqual(each("name", team), ["Lucía", "Inès", "Marco"]);
  assert.deepEqual([team[2].removed, team[2].weeklyHours, items[0].staffName], [true, [], "Marco"]);
  assert.deepEqual(each("name", (await agendaOf(salon)).team), ["Lucía", "Inès"]);
});

test("a team member sees their own column and the names on it, but no phones or requests", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  const client = await signUp(server, { identifier: "+34612345678" });
  await salon.book(client, "09:00", { staffId: salon.team[0].id });
  const his = await salon.book(client, "10:00", { staffId: salon.team[1].id });

  const agenda = await agendaOf(salon, TUESDAY, marco);
  assert.deepEqual([each("name", agenda.team), each("id", agenda.items)], [["Marco"], [his.id]]);
  assert.deepEqual([agenda.items[0].clientName, agenda.requestCount], ["Elena Ruiz", undefined]);
  assert.doesNotMatch(JSON.stringify([agenda, await marco.get(`/appointments/${his.id}`)]), /612345678/);
  assert.equal((await agendaOf(salon)).items[0].clientPhone, "+34612345678");
});

test("unanswered requests of any date are counted on every day, and listed soonest first", async () => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const client = await signUp(server);
  const later = await salon.book(client, "09:00", { date: WEDNESDAY });
  const sooner = await salon.book(client, "11:00");
  await setStatus(salon.owner, await salon.book(client, "09:00"), "confirmed");

  const first = await salon.owner.get(`${salon.path}/requests?limit=1`);
  const second = await salon.owner.get(`${salon.path}/requests?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].id, second.items[0].id, second.nextCursor], [sooner.id, later.id, null]);
  assert.equal((await agendaOf(salon, "2027-06-10")).requestCount, 2);
});
