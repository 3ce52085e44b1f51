import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { kmBetween } from "@citrine/core/distance";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";

const BARCELONA = { lat: 41.39, lng: 2.16 };
const PIN = { lat: 40.46, lng: -3.66 };

const server = await serverForTests();

const open = async (details) => {
  const owner = await signUp(server);
  const usual = { name: "Alba", category: "hair", address: "Calle del Pez 12", country: "ES", phone: "+34910000000" };
  const { body } = await owner.attempt.post("/businesses", { ...usual, ...details });
  return { ...body, change: async (changes) => (await owner.attempt.patch(`/businesses/${body.id}`, changes)).body };
};

const assertNear = ({ point }, expected) => assert.ok(kmBetween(point, expected) < 3, JSON.stringify(point));

describe("a new business", () => {
  test("starts at its postcode, with the time zone and currency of that place", async () => {
    const summary = async (details) =>
      open(details).then(({ locality, timezone, currency }) => [locality, timezone, currency]);
    assert.deepEqual(await summary({ postcode: "10001" }), ["Cáceres", "Europe/Madrid", "EUR"]);
    assert.deepEqual(await summary({ postcode: "10001", country: "US" }), ["New York", "America/New_York", "USD"]);
    assert.deepEqual(await summary({ postcode: "38001" }), ["Santa Cruz de Tenerife", "Atlantic/Canary", "EUR"]);
    assert.equal((await open({ postcode: "8001" })).postcode, "08001");
  });

  test("stays on its pin, whatever its postcode", async () => {
    const { point, locality } = await open({ point: PIN, postcode: "08001" });
    assert.deepEqual([point, locality], [PIN, "Madrid"]);
  });

  test("is placed by its address alone, though the street is named after another town", async () => {
    for (const address of [
      "Calle de Toledo 12, Madrid",
      "Calle de Toledo 12 Madrid",
      "C/ Toledo, 12, 28005 Madrid, España",
    ]) {
      assertNear(await open({ address }), MADRID);
    }
  });

  test("does not take a house number for a postcode", async () => {
    assert.equal((await open({ address: "10001 Main Street, Houston, TX", country: "US" })).locality, "Houston");
  });

  test("is placed by its town in a country without postcode data", async () => {
    const { locality, postcode } = await open({ address: "Torstraße 1, Berlin", postcode: "10119", country: "DE" });
    assert.deepEqual([locality, postcode], ["Berlin", "10119"]);
  });

  test("is refused rather than guessed at when its place is unknown", async () => {
    assert.deepEqual((await open({ postcode: "75011" })).error.fields, { postcode: "unknown_place" });
    assert.deepEqual((await open({ address: "Calle de Toledo 12" })).error.fields, { address: "unknown_place" });
  });
});

describe("editing a business", () => {
  const openOnPin = () => open({ point: PIN, postcode: "28043", address: "Calle del Pez 12, Madrid" });

  test("leaves the pin alone unless the place changes", async () => {
    const { change } = await openOnPin();
    for (const edit of [
      { name: "Luna" },
      { address: "Calle del Pez 14, 2º, Madrid" },
      { postcode: "28043" },
      { postcode: "28 043" },
      { postcode: "" },
    ]) {
      assert.deepEqual((await change(edit)).point, PIN, JSON.stringify(edit));
    }
  });

  test("moves it to a new postcode, town or pin", async () => {
    for (const edit of [{ postcode: "08001" }, { address: "Carrer de Pelai 3, Barcelona" }, { point: BARCELONA }]) {
      const moved = await (await openOnPin()).change(edit);
      assertNear(moved, BARCELONA);
      assert.deepEqual([moved.locality, moved.geohash.slice(0, 3)], ["Barcelona", "sp3"]);
    }
  });

  test("saves nothing with an unknown postcode", async () => {
    const { change } = await openOnPin();
    assert.deepEqual((await change({ name: "Luna", postcode: "99999" })).error.fields, { postcode: "unknown_place" });
    assert.equal((await change({})).name, "Alba");
  });
});
