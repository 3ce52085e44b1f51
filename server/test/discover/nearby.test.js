import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { kmBetween } from "@citrine/core/distance";
import ngeohash from "ngeohash";

import { serverForTests } from "../support/server.js";
import { copyBusinessTo, newArea } from "./area.js";

const server = await serverForTests();

test("businesses within the radius come nearest first, and the radius is 10 km unless given", async () => {
  const { open, names, card } = await newArea(server);
  for (const km of [30, 3, 9.99, 10.01]) await open(`${km}`, { km });

  assert.deepEqual(await names(), ["3", "9.99"]);
  assert.deepEqual(await names({ radiusKm: 50 }), ["3", "9.99", "10.01", "30"]);
  assert.deepEqual(await names({ radiusKm: "2,5" }), []);
  assert.equal((await card()).distanceKm, 3);
});

test("a card has its rating average and count", async () => {
  const { open, card } = await newArea(server);
  const { business } = await open("Alba");
  const rating = async () => card().then(({ ratingAverage, ratingCount }) => [ratingAverage, ratingCount]);
  assert.deepEqual(await rating(), [null, 0]);

  await server.db.query("UPDATE businesses SET rating_count = 3, rating_stars = 14 WHERE id = $1", [business.id]);
  assert.deepEqual(await rating(), [4.67, 3]);
});

test("a private business is found, and a suspended one is not", async () => {
  const { open, names } = await newArea(server);
  await open("Private", { business: { isPrivate: true } });
  const { business } = await open("Suspended");
  await server.db.query("UPDATE businesses SET suspended_at = now() WHERE id = $1", [business.id]);
  assert.deepEqual(await names(), ["Private"]);
});

test("pages neither repeat nor skip businesses that are equally far", async () => {
  const { open, north, pages } = await newArea(server);
  await copyBusinessTo(server, (await open("Alba")).business, Array(44).fill(north(2)));
  const cards = await pages();
  assert.deepEqual(
    cards.map(({ length }) => length),
    [20, 20, 5],
  );
  assert.equal(new Set(cards.flat().map(({ id }) => id)).size, 45);
});

test("a bad search is refused, naming its field", async () => {
  const { client, pathFor } = await newArea(server);
  const mistakes = [
    { lat: 91 },
    { lng: "" },
    { radiusKm: 0.9 },
    { radiusKm: 51 },
    { category: "cars" },
    { q: "\0" },
    { freeOn: "2027-02-30" },
    { cursor: "abc" },
    { limit: 101 },
  ];
  for (const mistake of mistakes) {
    const { status, body } = await client.attempt.get(pathFor(mistake));
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(mistake)]);
  }
});

describe("text", () => {
  test("ignores case, accents, ligatures, quotes, punctuation and the order of words", async () => {
    const { open, names } = await newArea(server);
    const searches = {
      "L’Œil d’Inès": ["l'oeil", "L‘ŒIL", "loeil dines", "«inès»", '"ines"', "ine\u0300s", "l´oeil"],
      "Peluquería Núñez": ["PELUQUERIA", "nunez  peluq", "nuñez,", "Núñez.", "¿peluquería?"],
      "Jean-Luc & Co": ["jean luc", "Jean–Luc", "luc&co"],
    };
    for (const name of Object.keys(searches)) await open(name);
    for (const [name, typed] of Object.entries(searches)) {
      for (const q of typed) assert.deepEqual(await names({ q }), [name], q);
    }
  });

  test("is never a pattern", async () => {
    const { open, names } = await newArea(server);
    await open("100% Rizos");
    await open("Alba");
    for (const q of ["100%", "%rizos", "_rizos_", "rizos\\"]) assert.deepEqual(await names({ q }), ["100% Rizos"], q);
  });

  test("follows the names of the business and its active services, within the category", async () => {
    const { open, names } = await newArea(server);
    const { owner, path, service } = await open("Alba", { service: { name: "Manicura" } });
    await open("Luna", { km: 2, business: { category: "nails" }, service: { name: "Manicura rusa" } });
    assert.deepEqual(await names({ q: "manicura" }), ["Alba", "Luna"]);
    assert.deepEqual(await names({ q: "manicura", category: "nails" }), ["Luna"]);

    await owner.patch(`/services/${service.id}`, { active: false });
    await owner.patch(path, { name: "Aurora" });
    assert.deepEqual(await names({ q: "manicura" }), ["Luna"]);
    assert.deepEqual([await names({ q: "alba" }), await names({ q: "aurora" })], [[], ["Aurora"]]);
  });
});

describe("a home", () => {
  const openHome = (open, point) =>
    open("Casa", { business: { point, hideAddress: true, address: "Calle Secreta 7", postcode: "28004" } });

  test("shows a coarse point, and nothing of its street, in search and on its profile", async () => {
    const { open, north, card, client } = await newArea(server);
    const { path } = await openHome(open, north(2));

    for (const shown of [await card(), await client.get(path)]) {
      const { latitude, longitude } = ngeohash.decode(shown.geohash);
      assert.equal(shown.geohash.length, 6);
      assert.deepEqual(shown.point, { lat: latitude, lng: longitude });
      assert.doesNotMatch(JSON.stringify(shown), new RegExp(`Secreta|"28004"|${north(2).lat}`));
      assert.ok(kmBetween(shown.point, north(2)) < 0.7);
    }
    assert.equal(await card({ q: "secreta" }), undefined);
  });

  test("cannot be told from a neighbour's by distance or radius, from any side", async () => {
    const { open, centre, search } = await newArea(server);
    const [south, west, north, east] = ngeohash.decode_bbox(ngeohash.encode(centre.lat, centre.lng, 6));
    await openHome(open, { lat: south + 1e-4, lng: west + 1e-4 });
    await openHome(open, { lat: north - 1e-4, lng: east - 1e-4 });

    const counts = new Set();
    for (const lat of [south - 0.007, south, north + 0.007]) {
      for (const lng of [west - 0.008, west, east + 0.008]) {
        const { items } = await search({ lat, lng, radiusKm: 1 });
        counts.add(items.length);
        assert.equal(items[0]?.distanceKm, items[1]?.distanceKm);
      }
    }
    assert.deepEqual(counts, new Set([0, 2]));
  });

  test("gives its street to a client only while their booking is confirmed", async () => {
    const { open, north, client } = await newArea(server);
    const home = await openHome(open, north(2));
    const { id } = await home.book(client, "10:00");
    const addressSeen = async () => (await client.get(home.path)).address;
    assert.equal(await addressSeen(), null);

    await home.owner.post(`/appointments/${id}/status`, { status: "confirmed" });
    assert.equal(await addressSeen(), "Calle Secreta 7");
    await client.post(`/appointments/${id}/status`, { status: "cancelled" });
    assert.equal(await addressSeen(), null);
  });

  test("is hidden as soon as its owner says that it is one", async () => {
    const { open, card } = await newArea(server);
    const { owner, path, business } = await open("Casa");
    await owner.patch(path, { hideAddress: true, approveBookings: false });
    const { address, geohash, approveBookings, point } = await card();
    assert.deepEqual([address, geohash, approveBookings], [null, business.geohash.slice(0, 6), true]);
    assert.notDeepEqual(point, business.point);
  });
});
