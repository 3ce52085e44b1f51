import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays, timeOfMinute } from "@citrine/core/time";
import { MADRID } from "@citrine/dev/kit/people.js";
import { seededRandom } from "@citrine/dev/kit/random.js";

import { serverForTests } from "../support/server.js";
import { copyBusinessTo, newArea } from "./area.js";

const server = await serverForTests({ settings: { RATE_LIMIT_PER_MINUTE: 100_000 } });

const times = (count, make) => Array.from({ length: count }, (_none, index) => make(index));

// The reference works on vectors, so it shares nothing with the search's geohashes and haversines.
const EARTH_KM = 6371.0088;
const DEGREE = Math.PI / 180;
const vectorOf = ({ lat, lng }) => {
  const fromAxis = Math.cos(lat * DEGREE);
  return [fromAxis * Math.cos(lng * DEGREE), fromAxis * Math.sin(lng * DEGREE), Math.sin(lat * DEGREE)];
};
const pointOf = ([x, y, z]) => ({ lat: Math.atan2(z, Math.hypot(x, y)) / DEGREE, lng: Math.atan2(y, x) / DEGREE });
const arcKm = (from, to) =>
  2 * EARTH_KM * Math.asin(Math.hypot(...vectorOf(from).map((part, axis) => part - vectorOf(to)[axis])) / 2);

const CENTRES = {
  Madrid: MADRID,
  "the equator at Greenwich": { lat: 0, lng: 0 },
  "the antimeridian": { lat: -16.8, lng: 180 },
  "the antimeridian in the Arctic": { lat: 80, lng: -180 },
  "the North Pole": { lat: 90, lng: 0 },
  "the South Pole": { lat: -89.9, lng: 120 },
};

for (const [place, centre] of Object.entries(CENTRES)) {
  test(`around ${place}, paging through a search finds what measuring every business would`, async () => {
    const random = seededRandom(place);
    const somewhere = () => {
      const reach = random.pick([0.5, 3, 15, 60]) / EARTH_KM;
      return pointOf(vectorOf(centre).map((part) => part + reach * (2 * random.fraction() - 1)));
    };
    const { open, pages } = await newArea(server);
    const businesses = await copyBusinessTo(server, (await open("Alba")).business, times(150, somewhere));

    let found = 0;
    for (const from of [centre, ...times(12, somewhere)]) {
      const search = { ...from, radiusKm: random.pick([1, 2.5, 10, 25, 50]), limit: 10 + random.below(50) };
      const expected = businesses
        .filter((business) => arcKm(from, business) <= search.radiusKm)
        .sort((first, second) => arcKm(from, first) - arcKm(from, second));
      const cards = (await pages(search)).flat();
      assert.deepEqual(
        cards.map(({ id }) => id),
        expected.map(({ id }) => id),
        JSON.stringify(search),
      );
      found += cards.length;
    }
    assert.ok(found > 100);
  });
}

test("each card's free time is the first that its slot lists offer, and can be booked", async () => {
  const random = seededRandom("free times");
  const { open, search, client } = await newArea(server);
  const dates = times(16, (day) => addDays("2027-06-09", day));
  const someHours = () =>
    [...new Set(times(3, () => random.below(7)))].map((weekday) => {
      const start = 5 * (72 + random.below(216));
      return { weekday, start: timeOfMinute(start), end: timeOfMinute(start + random.pick([120, 180, 300])) };
    });

  const openAtRandom = async (index) => {
    const timezone = random.pick(["Europe/Madrid", "Pacific/Pago_Pago", "Pacific/Kiritimati", "Asia/Kathmandu"]);
    const lengths = () => ({ durationMin: random.pick([20, 45, 90]), bufferMin: random.pick([0, 15, 60]) });
    const salon = await open(`Salon ${index}`, {
      team: ["Lucía", "Marco"],
      business: { timezone },
      service: lengths(),
    });
    const colour = { name: "Colour", price: "50", staffIds: [random.pick(salon.team).id], ...lengths() };
    const services = [salon.service, await salon.owner.post(`${salon.path}/services`, colour)];
    for (const { id } of salon.team) await salon.owner.patch(`/staff/${id}`, { weeklyHours: someHours() });
    return { ...salon, services };
  };
  const salons = [];
  while (salons.length < 5) salons.push(await openAtRandom(salons.length));

  const firstOffer = async ({ path, services }, { q, freeOn }) => {
    for (const date of freeOn ? [freeOn] : dates) {
      const offers = [];
      for (const { id: serviceId } of services.filter(({ name }) => !q || name === q)) {
        const [slot] = (await client.get(`${path}/slots?date=${date}&serviceId=${serviceId}`)).items;
        if (slot) offers.push({ serviceId, start: slot.start });
      }
      if (offers.length) return offers.sort((first, second) => first.start.localeCompare(second.start))[0];
    }
    return undefined;
  };

  let booked = 0;
  for (let round = 0; round < 8; round += 1) {
    const filters = {
      ...(round % 2 && { q: "Colour" }),
      ...(round % 3 === 2 && { freeOn: dates[1 + random.below(7)] }),
    };
    const { items } = await search(filters);
    for (const salon of salons) {
      const offer = await firstOffer(salon, filters);
      assert.equal(items.find(({ id }) => id === salon.business.id)?.nextFreeAt, offer?.start);
      if (!offer) continue;
      await client.post("/appointments", offer);
      booked += 1;
    }
  }
  assert.ok(booked > 30);
});
