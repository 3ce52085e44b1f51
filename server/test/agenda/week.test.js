import assert from "node:assert/strict";
import { test } from "node:test";

import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { joinTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const readWeek = (caller, salon, member) =>
  caller.get(`${salon.path}/agenda/week?date=${TUESDAY}&staffId=${member.id}`);

test("a week runs from Monday to Sunday in the business's time zone", async () => {
  const salon = await openSalon(server);
  await salon.bookManually("23:00", { date: "2027-06-13" });
  const monday = await salon.bookManually("00:00", { date: "2027-06-14" });
  const sunday = await salon.bookManually("23:00", { date: "2027-06-20" });
  await salon.bookManually("00:00", { date: "2027-06-21" });

  const { items } = await readWeek(salon.owner, salon, salon.team[0]);

  assert.deepEqual(
    items.map(({ id }) => id),
    [monday.id, sunday.id],
  );
});

test("a member's week has their time off and none of a colleague's appointments", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  await salon.bookManually("10:00");
  await takeDayOff(salon, salon.team[1], "2027-06-19");

  const { items, team } = await readWeek(marco, salon, salon.team[1]);

  assert.deepEqual(items, []);
  assert.deepEqual(
    team.map(({ name, timeOff }) => [name, timeOff.length]),
    [["Marco", 1]],
  );
});

test("a team member is refused a colleague's week", async () => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);

  assert.equal(outcome(await readWeek(marco.attempt, salon, salon.team[0])), "403 forbidden");
});

test("a member of another business is not found", async () => {
  const [salon, otherSalon] = [await openSalon(server), await openSalon(server)];

  assert.equal(outcome(await readWeek(salon.owner.attempt, salon, otherSalon.team[0])), "404 not_found");
});
