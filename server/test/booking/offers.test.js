import assert from "node:assert/strict";
import { test } from "node:test";

import { timeOfMinute } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";
import fc from "fast-check";

import { serverForTests } from "../support/server.js";
import { addService, setStatus } from "./steps.js";

const server = await serverForTests();

const minutes = (min, max) => fc.noBias(fc.integer({ min: min / 5, max: max / 5 })).map((fives) => fives * 5);
const afterNine = (min, max) => minutes(min, max).map((minute) => timeOfMinute(9 * 60 + minute));

const EVERY_FIVE_MINUTES = Array.from({ length: 40 }, (_unused, index) => timeOfMinute(9 * 60 - 15 + index * 5));

const morning = fc.record({
  services: fc.array(fc.record({ durationMin: minutes(5, 30), bufferMin: minutes(0, 20) }), {
    minLength: 1,
    maxLength: 3,
  }),
  team: fc.array(
    fc.record({
      opens: afterNine(0, 30),
      closes: afterNine(140, 180),
      busyAt: afterNine(0, 170),
      away: minutes(0, 170),
    }),
    { minLength: 1, maxLength: 2 },
  ),
});

const setUp = async ({ services, team }) => {
  const salon = await openSalon(server, { service: services[0], team: ["Lucía", "Marco"].slice(0, team.length) });
  const extras = await Promise.all(services.slice(1).map((service) => addService(salon, service)));

  for (const [index, { opens, closes, busyAt, away }] of team.entries()) {
    const staffId = salon.team[index].id;
    const [start, end] = [away, away + 10].map((minute) => salon.at(timeOfMinute(9 * 60 + minute)));
    await salon.owner.patch(`/staff/${staffId}`, { weeklyHours: everyDay(opens, closes), timeOff: [{ start, end }] });
    await salon.bookManually(busyAt, { staffId });
  }
  return { salon, extraServiceIds: extras.map(({ id }) => id) };
};

test("every offered time can be booked, and no other", async () => {
  let timesBooked = 0;
  const offersWhatItAccepts = async (situation) => {
    const [{ salon, extraServiceIds }, client] = await Promise.all([setUp(situation), signUp(server)]);
    const offered = await salon.freeTimes({ extraServiceIds });

    const accepted = [];
    for (const time of EVERY_FIVE_MINUTES) {
      const { status, body } = await client.attempt.post("/appointments", salon.request(time, { extraServiceIds }));
      if (status === 409) continue;
      assert.equal(status, 201);
      accepted.push(time);
      await setStatus(client, body, "cancelled");
    }
    assert.deepEqual(accepted, offered);
    timesBooked += accepted.length;
  };

  await fc.assert(fc.asyncProperty(morning, offersWhatItAccepts), { seed: 20270615, numRuns: 12, endOnFailure: true });
  assert.ok(timesBooked > 40, `only ${timesBooked} times were offered`);
});
