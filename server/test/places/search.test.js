import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { kmBetween } from "@citrine/core/distance";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const reader = await signUp(server);

const search = (query, person = reader) => person.get(`/places?${new URLSearchParams(query)}`);
const labels = async (q, country) => (await search({ q, country })).items.map(({ label }) => label);

const findsFirst = async (label, country, ...typed) => {
  for (const q of typed) assert.equal((await labels(q, country))[0], label, `${q} in ${country}`);
};

describe("postcodes", () => {
  test("a code that three countries share is the given country's first", async () => {
    await findsFirst("28120 Ciudad Santo Domingo, Madrid, Spain", "ES", "28120");
    await findsFirst("28120 Bailleau-le-Pin, Eure-et-Loir, France", "fr", "28120");
    await findsFirst("28120 Mount Holly, North Carolina, United States", "US", "28120");
  });

  test("a code lies where it should", async () => {
    const known = [
      ["28004", "ES", MADRID],
      ["35001", "ES", { lat: 28.1, lng: -15.42 }],
      ["75018", "FR", { lat: 48.89, lng: 2.35 }],
      ["13001", "FR", { lat: 43.3, lng: 5.38 }],
      ["20000", "FR", { lat: 41.92, lng: 8.74 }],
      ["10001", "US", { lat: 40.75, lng: -74 }],
    ];
    for (const [q, country, point] of known) {
      const [place] = (await search({ q, country })).items;
      assert.ok(kmBetween(place.point, point) < 3, place.label);
    }
  });

  test("a code is found as people type it", async () => {
    await findsFirst(
      "08001 Barcelona, Spain",
      "ES",
      " 08001 ",
      "08 001",
      "08.001",
      "8001",
      "CP 08001",
      "Barcelona 08001",
    );
    await findsFirst("10001 New York, United States", "US", "10001-2345", "100012345", "NY 10001");
  });

  test("a town beside the code outweighs the country", async () => {
    await findsFirst("13001 Marseille, Bouches-du-Rhône, France", "ES", "13001 Marseille");
    await findsFirst("Berlin, Germany", "US", "10115 Berlin");
  });
});

describe("towns", () => {
  test("case, accents, ligatures, quotes and hyphens make no difference", async () => {
    await findsFirst("Málaga, Spain", "ES", "malaga", "MÁLAGA", "Ma\u0301laga");
    await findsFirst("Marcq-en-Barœul, Nord, France", "FR", "marcq en baroeul", "Marcq-en-Barœul");
    await findsFirst("Villeneuve-d'Ascq, Nord, France", "FR", "Villeneuve-d’Ascq", "villeneuve d ascq");
    await findsFirst("Saint-Étienne, Loire, France", "FR", "st etienne", "St. Étienne");
  });

  test("a town is found by its other names", async () => {
    await findsFirst("Sevilla, Spain", "FR", "Séville", "seville");
    await findsFirst("A Coruña, Spain", "ES", "La Coruña", "coruna");
    await findsFirst("New York City, New York, United States", "ES", "Nueva York", "NYC", "new york");
  });

  test("an exact match comes first, and then the largest", async () => {
    await findsFirst("Toul, Meurthe-et-Moselle, France", "FR", "Toul");
    assert.deepEqual((await labels("Toul", "FR")).slice(1, 3), [
      "Toulouse, Haute-Garonne, France",
      "Toulon, Var, France",
    ]);
  });

  test("namesakes are told apart by the country, or by what follows the name", async () => {
    await findsFirst("Toledo, Spain", "ES", "Toledo");
    await findsFirst("Toledo, Ohio, United States", "US", "Toledo");
    await findsFirst("Toledo, Spain", "US", "Toledo, España");
    await findsFirst("Portland, Maine, United States", "US", "Portland, ME", "portland maine");
  });
});

test("countries are named in the reader's language", async () => {
  const { items } = await search({ q: "Madrid" }, await signUp(server, { locale: "fr" }));
  assert.equal(items[0].label, "Madrid, Espagne");
});

test("a second page carries on from the first", async () => {
  const query = { q: "San", country: "ES", limit: 10 };
  const first = await search(query);
  const second = await search({ ...query, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ label }) => label),
    await labels("San", "ES"),
  );
});

test("nonsense finds nothing, and a bad request names its field", async () => {
  for (const q of ["zzzzqq", "%", "99999999", "💇"]) assert.deepEqual(await labels(q, "ES"), [], q);
  const { status, body } = await reader.attempt.get("/places?q=%20&country=Spain");
  assert.deepEqual([status, body.error.fields], [400, { q: "required", country: "invalid" }]);
});

test("a point gives its town, country, time zone and currency, on either side of a border", async () => {
  const at = async (lat, lng) => Object.values(await reader.get(`/places/at?lat=${lat}&lng=${lng}`));
  assert.deepEqual(await at(40.44, -3.69), ["Madrid", "ES", "Europe/Madrid", "EUR"]);
  assert.deepEqual(await at(28.12, -15.43), ["Las Palmas de Gran Canaria", "ES", "Atlantic/Canary", "EUR"]);
  assert.deepEqual((await at(32.55, -117.04)).slice(1), ["US", "America/Los_Angeles", "USD"]);
  assert.deepEqual(await at(32.53, -117.04), ["Tijuana", "MX", "America/Tijuana", "MXN"]);
  assert.deepEqual(await at(30, -40), [null, null, "Etc/GMT+3", null]);
});
