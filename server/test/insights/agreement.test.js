import assert from "node:assert/strict";
import { before, beforeEach, describe, test } from "node:test";

import { fromCents, sumAmounts } from "@citrine/core/money";
import { getPeriod, listDates } from "@citrine/core/periods";
import { addDays } from "@citrine/core/time";
import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { seededRandom } from "@citrine/dev/kit/random.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { downloadRows } from "../exports/support.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

// The range crosses a month's end, and the clock changes of Madrid (28 March) and Auckland (4 April).
const GENERATED_RANGE = { from: "2027-03-21", to: "2027-04-05" };
const TIMES = ["00:00", "00:30", "12:00", "23:30", "23:55"];
const INCOME_HEADING = "Income (GBP)";

/** A salon with seeded visits, partial payments, product sales, expenses, backdated entries and voids. */
const generateSalon = async (timezone) => {
  const random = seededRandom(timezone);
  const salon = await openSalon(server, {
    owner: { locale: "en" },
    business: { country: "GB", timezone },
    team: ["Lucía", "Marco", "Inès"],
  });
  const cashBook = cashBookOf(server, salon);
  const serviceIds = [salon.service.id];
  for (const [name, price] of Object.entries({ Colour: "58.33", Wash: "7.01", Advice: "0" })) {
    serviceIds.push((await salon.owner.post(`${salon.path}/services`, { name, price, durationMin: 5 })).id);
  }
  await Promise.all(salon.team.map(({ id }) => salon.owner.patch(`/staff/${id}`, { serviceIds })));

  const countedIncome = [];
  const addEntry = async (date, details) => {
    const amount = fromCents(1 + random.below(20_000));
    const forDay = random.chance(0.1) ? addDays(date, -1) : undefined;
    const entry = await cashBook.add({ amount, forDay, ...details });
    if (random.chance(0.15)) await cashBook.void(entry);
    else if (details.type === "income") countedIncome.push({ date: forDay ?? date, amount });
  };

  const addVisit = (date, time) => {
    const serviceId = random.pick(serviceIds);
    const extraServiceIds = serviceIds.filter((id) => id !== serviceId && random.chance(0.4));
    const staffId = random.pick(salon.team).id;
    return cashBook.completeVisit(time, { date, serviceId, extraServiceIds, staffId, durationMin: 5 });
  };

  for (const date of listDates(GENERATED_RANGE)) {
    for (const time of TIMES.filter(() => random.chance(0.7))) {
      server.clock.set(salon.at(time, date));
      const appointmentId = random.chance(0.7) ? (await addVisit(date, time)).id : null;
      await addEntry(date, { type: "income", appointmentId });
      if (random.chance(0.4)) await addEntry(date, { type: random.pick(["income", "expense"]), appointmentId });
    }
  }
  return { ...salon, cashBook, countedIncome };
};

const sumRows = (rows, field = "amount") => sumAmounts(rows.map((row) => row[field]));

for (const timezone of ["Europe/Madrid", "America/Mexico_City", "Pacific/Auckland"]) {
  describe(`generated data in ${timezone}`, () => {
    let salon;
    let periods;

    before(async () => {
      salon = await generateSalon(timezone);
    });

    beforeEach(async () => {
      server.clock.set("2027-05-10T08:00:00Z");
      const replies = await Promise.all(
        ["week", "month"].map((unit) => salon.owner.get(`${salon.path}/insights?unit=${unit}&date=2027-04-01`)),
      );
      periods = replies.flatMap(({ current, previous }) => [current, previous]);
    });

    test("the total is the income that was entered and not voided", () => {
      for (const { from, to, income } of periods) {
        const expectedEntries = salon.countedIncome.filter(({ date }) => from <= date && date <= to);
        assert.ok(expectedEntries.length >= 10);
        assert.equal(income.total, sumRows(expectedEntries));
      }
    });

    test("days, services and team members each add up to the total", () => {
      for (const { income } of periods) {
        for (const rows of [income.byDay, income.byService, income.byMember]) assert.equal(sumRows(rows), income.total);
      }
    });

    test("each day agrees with Cash", async () => {
      for (const { date, amount } of periods.flatMap(({ income }) => income.byDay)) {
        assert.equal(amount, (await salon.cashBook.read(date)).totals.income, date);
      }
    });

    test("each team member's income agrees with the cash export", async () => {
      for (const { from, to, income } of periods) {
        const rows = await downloadRows(salon, "cash", { from, to });
        assert.equal(sumRows(rows, INCOME_HEADING), income.total);
        for (const { name, amount } of income.byMember) {
          const memberRows = rows.filter((row) => row["Team member"] === (name ?? ""));
          assert.equal(sumRows(memberRows, INCOME_HEADING), amount);
        }
      }
    });

    test("income from appointments agrees with the appointments export", async () => {
      const [, , april, march] = periods;
      const linkedIncome = [...april.income.byService, ...march.income.byService].filter(({ id }) => id);
      const rows = await downloadRows(salon, "appointments", getPeriod("year", april.from));
      assert.equal(sumRows(rows, "Paid (GBP)"), sumRows(linkedIncome));
    });
  });
}
