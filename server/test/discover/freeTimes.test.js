import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";

import { LIMITS } from "@citrine/core/limits";
import { everyDay, TUESDAY } from "@citrine/dev/kit/salon.js";
import { removeFromTeam } from "@citrine/dev/kit/team.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { searchNearby } from "../../src/discover/searchNearby.js";
import { serverForTests } from "../support/server.js";
import { copyBusinessTo, newArea } from "./area.js";

const TODAY = "2027-06-10";
const TOMORROW = "2027-06-11";
const LAST_BOOKABLE_DAY = "2027-08-09";

const server = await serverForTests();

const addService = (salon, name, durationMin, staffIds = [salon.team[0].id]) =>
  salon.owner.post(`${salon.path}/services`, { name, durationMin, price: "40", staffIds });

const awayUntil = (salon, end) =>
  salon.owner.patch(`/staff/${salon.team[0].id}`, { timeOff: [{ start: START_OF_TESTS, end }] });

describe("a card's next free time", () => {
  test("moves on as the day passes and as it is booked", async () => {
    const { open, card, client } = await newArea(server);
    const salon = await open("Alba");
    server.clock.set(salon.at("10:07", TODAY));
    assert.equal((await card()).nextFreeAt, salon.at("10:15", TODAY));

    await salon.book(client, "10:15", { date: TODAY });
    assert.equal((await card()).nextFreeAt, salon.at("09:00", TOMORROW));
  });

  test("is for the searched service, and otherwise for any", async () => {
    const { open, card } = await newArea(server);
    const salon = await open("Alba");
    const { id } = await addService(salon, "Balayage", 150);

    const searched = await card({ q: "balay" });
    assert.deepEqual(searched.matchedService, { id, name: "Balayage", durationMin: 150, price: "40.00" });
    assert.equal(searched.nextFreeAt, salon.at("09:00", TOMORROW));

    const byName = await card({ q: "alba" });
    assert.deepEqual([byName.matchedService, byName.nextFreeAt], [null, salon.at("10:00", TODAY)]);
  });

  test("takes the searched service to be the plainest match that someone offers", async () => {
    const { open, card } = await newArea(server);
    const salon = await open("Casa de Ana", { service: { name: "Corte y color" } });
    await addService(salon, "Corte de pelo largo", 45);
    await addService(salon, "Corte niño", 30);
    await addService(salon, "Corte", 30, []);
    const matched = async (q) => (await card({ q })).matchedService?.name;

    assert.equal(await matched("CORTE"), "Corte niño");
    assert.equal(await matched("color corte"), "Corte y color");
    assert.equal(await matched("ana largo"), "Corte de pelo largo");
    assert.equal(await matched("casa de ana"), undefined);
  });

  test("does not run into a booking that starts over a day from now", async () => {
    const { open, card } = await newArea(server);
    const salon = await open("Alba", { service: { durationMin: 150 } });
    await salon.bookManually("11:00", { date: TOMORROW });
    assert.equal((await card()).nextFreeAt, salon.at("09:00", "2027-06-12"));
  });

  test("is found as far ahead as clients can book, and no further", async () => {
    const { open, card } = await newArea(server);
    const salon = await open("Alba");
    for (const date of [TUESDAY, "2027-07-20", LAST_BOOKABLE_DAY]) {
      await awayUntil(salon, salon.at("11:00", date));
      assert.equal((await card()).nextFreeAt, salon.at("11:00", date));
    }
    await awayUntil(salon, salon.at("11:15", LAST_BOOKABLE_DAY));
    assert.equal((await card()).nextFreeAt, null);
  });

  test("is null for a client whom the business has blocked", async () => {
    const { open, card, client } = await newArea(server);
    const { owner, path } = await open("Alba");
    await client.put(`${path}/follow`);
    await owner.put(`${path}/blocks/${client.id}`);

    assert.equal((await card()).nextFreeAt, null);
  });

  test("is null without hours, an active service, or anyone left to give it", async () => {
    const { open, search } = await newArea(server);
    await open("No hours", { weeklyHours: [] });
    const archived = await open("Archived");
    await archived.owner.patch(`/services/${archived.service.id}`, { active: false });
    const left = await open("Left", { team: ["Lucía", "Marco"] });
    await left.owner.patch(`/staff/${left.team[0].id}`, { serviceIds: [] });
    await removeFromTeam(server, left, left.team[1]);

    assert.deepEqual(
      (await search()).items.map(({ nextFreeAt }) => nextFreeAt),
      [null, null, null],
    );
  });
});

describe("searching for a date", () => {
  test("keeps those who are free that day, each with its first time on it", async () => {
    const { open, search, client } = await newArea(server);
    await open("Closed", { weeklyHours: [{ weekday: 1, start: "09:00", end: "12:00" }] });
    await (await open("Full", { weeklyHours: everyDay("09:00", "10:00") })).book(client, "09:00");
    const free = await open("Free");
    await free.book(client, "09:00");

    const { items } = await search({ freeOn: TUESDAY });
    assert.deepEqual(
      items.map(({ name, nextFreeAt }) => [name, nextFreeAt]),
      [["Free", free.at("10:00")]],
    );
  });

  test("needs room for the searched service", async () => {
    const { open, names } = await newArea(server);
    await addService(await open("Alba"), "Balayage", 150);
    assert.deepEqual(await names({ freeOn: TODAY, q: "cut" }), ["Alba"]);
    assert.deepEqual(await names({ freeOn: TODAY, q: "balayage" }), []);
  });

  test("does not run into a booking that starts after midnight", async () => {
    const { open, names } = await newArea(server);
    const salon = await open("Alba", { weeklyHours: [{ weekday: 2, start: "23:30", end: "03:00" }] });
    assert.deepEqual(await names({ freeOn: TUESDAY }), ["Alba"]);

    await salon.bookManually("00:15", { date: "2027-06-16" });
    assert.deepEqual(await names({ freeOn: TUESDAY }), []);
  });

  test("reads the date on the business's own clock", async () => {
    const { open, card } = await newArea(server);
    await open("Kiwi", { business: { timezone: "Pacific/Auckland" } });
    assert.equal((await card({ freeOn: TUESDAY })).nextFreeAt, "2027-06-14T21:00:00.000Z");
  });

  test("finds nobody in the past or beyond the last bookable day", async () => {
    const { open, names } = await newArea(server);
    await open("Alba");
    assert.deepEqual(await names({ freeOn: "2027-06-09" }), []);
    assert.deepEqual(await names({ freeOn: LAST_BOOKABLE_DAY }), ["Alba"]);
    assert.deepEqual(await names({ freeOn: "2027-08-10" }), []);
  });

  test("pages past any number of businesses that are not free", async () => {
    const { open, north, pages } = await newArea(server);
    const { business } = await open("1 km");
    for (const km of [3, 4, 5, 6]) await open(`${km} km`, { km });
    await copyBusinessTo(server, business, Array(LIMITS.calendarsPerSearch).fill(north(2)));

    const names = (await pages({ freeOn: TUESDAY, limit: 2 })).map((cards) => cards.map(({ name }) => name));
    assert.deepEqual(names, [["1 km"], ["3 km", "4 km"], ["5 km", "6 km"]]);
  });
});

test("twenty cards take no more queries than one", async () => {
  const { open, centre } = await newArea(server);
  await awayUntil(await open("Away", { km: 0.5 }), "2027-07-20T00:00:00Z");
  await Promise.all(Array.from({ length: 20 }, () => open("Alba")));

  const queriesFor = async (search) => {
    const query = mock.fn((statement, values) => server.db.query(statement, values));
    const { items } = await searchNearby(
      { ...server.newContext(), db: { query } },
      { ...centre, radiusKm: 10, ...search },
    );
    assert.equal(items.filter(({ nextFreeAt }) => nextFreeAt).length, search.limit);
    return query.mock.callCount();
  };
  for (const [search, queries] of [
    [{}, 4],
    [{ q: "cut" }, 5],
    [{ q: "cut", freeOn: "2027-07-21" }, 3],
  ]) {
    assert.equal(await queriesFor({ ...search, limit: 1 }), queries);
    assert.equal(await queriesFor({ ...search, limit: 20 }), queries);
  }
});
