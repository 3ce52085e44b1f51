import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import { before, describe, test } from "node:test";

import { keyedHash } from "../../src/accounts/keyedHash.js";
import { serverForTests } from "../support/server.js";
import { findReferringTables, findTablesContaining } from "./catalogue.js";
import { createFixture } from "./fixture.js";

const server = await serverForTests();

const getMediaIds = ({ pictureUrls }) => pictureUrls.map((url) => basename(url, ".jpg"));

const listMediaFiles = async (person) =>
  (await readdir(server.settings.MEDIA_DIR)).filter((name) => getMediaIds(person).includes(name.split(".")[0]));

// A new table fails here until createFixture fills it, and then fails below until deletion handles it.
describe("the fixture has rows in every table that refers to", () => {
  let fixture;
  before(async () => (fixture = await createFixture(server)));

  const findUncoveredTables = async (table, columnPattern, ids) => {
    const covered = await findTablesContaining(server, ids);
    return (await findReferringTables(server, table, columnPattern)).filter((name) => !covered.includes(name));
  };

  test("users", async () => {
    const userIds = [fixture.client.id, fixture.member.id, fixture.owner.id];
    assert.deepEqual(await findUncoveredTables("users", "(user|person|owner)_id$", userIds), []);
  });

  test("businesses", async () => {
    assert.deepEqual(await findUncoveredTables("businesses", "business_id$", [fixture.salon.business.id]), []);
  });
});

for (const [role, expectedTables] of [
  ["client", ["users"]],
  ["member", ["users"]],
  ["owner", ["businesses", "users"]],
]) {
  describe(`after the ${role} deletes their account`, () => {
    let person;
    let filesBefore;
    before(async () => {
      person = (await createFixture(server))[role];
      filesBefore = await listMediaFiles(person);
      await person.delete("/me");
    });

    test("no table holds their name, addresses, phone or push token", async () => {
      assert.deepEqual(await findTablesContaining(server, person.personalTexts), []);
    });

    test("no table holds a hash of their id, e-mail or phone", async () => {
      const hashes = [person.id, ...person.personalTexts].map((text) => keyedHash(server, text));
      assert.deepEqual(await findTablesContaining(server, hashes), []);
    });

    test(`their id remains only in ${expectedTables.join(" and ")}`, async () => {
      assert.deepEqual(await findTablesContaining(server, [person.id]), expectedTables);
    });

    test("their pictures are gone from the media directory and every table", async () => {
      assert.equal(filesBefore.length, 2 * person.pictureUrls.length);
      assert.deepEqual(await listMediaFiles(person), []);
      assert.deepEqual(await findTablesContaining(server, getMediaIds(person)), []);
    });
  });
}

describe("an erased business", () => {
  let fixture;
  before(async () => {
    fixture = await createFixture(server);
    await fixture.owner.delete("/me");
  });

  test("remains only where its clients' appointments and the moderation history need it", async () => {
    const tables = await findTablesContaining(server, [fixture.salon.business.id]);
    // A delayed waitlist check may still be queued. It holds the id alone.
    const ownTables = tables.filter((name) => !name.startsWith("graphile_worker."));
    assert.deepEqual(ownTables, ["appointments", "businesses", "client_records", "notices", "reports", "staff"]);
  });

  test("keeps no name or contact detail of its clients or team", async () => {
    const { client, member, offlineClient } = fixture;
    const texts = [...client.personalTexts, ...member.personalTexts, offlineClient.name];
    assert.deepEqual(await findTablesContaining(server, texts), ["users"]);
  });
});
