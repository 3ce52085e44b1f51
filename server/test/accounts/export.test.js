import assert from "node:assert/strict";
import { basename } from "node:path";
import { test } from "node:test";

import { fileForm } from "@citrine/dev/kit/caller.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { unzipSync } from "fflate";

import { createFixture } from "../deletion/fixture.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();
const { owner, member, client, offlineClient } = await createFixture(server);

/** The row count of each section that has rows. Notifications are left out, since their number is not the point. */
const countRows = ({ notifications: _notifications, ...data }) =>
  Object.fromEntries(
    Object.entries(data)
      .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
      .map(([name, rows]) => [name, rows.length]),
  );

test("the export is a JSON attachment named by its date", async () => {
  const { headers, body } = await client.attempt.get("/me/export");
  assert.equal(headers.get("content-disposition"), "attachment; filename=citrine-2027-06-10.json");
  assert.deepEqual(body.profile, await client.get("/me"));
});

test("a client's export holds their own activity", async () => {
  const expected = { sessions: 1, pictures: 2, bookings: 4, waitlist: 1, follows: 1, mutes: 1, reports: 1 };
  assert.deepEqual(countRows(await client.get("/me/export")), expected);
});

test("a team member's export holds none of the business's records", async () => {
  assert.deepEqual(countRows(await member.get("/me/export")), { sessions: 1, pictures: 2, memberships: 1 });
});

test("an owner's export holds the records of their business and of no other", async () => {
  assert.deepEqual(countRows(await owner.get("/me/export")), {
    sessions: 1,
    pictures: 5,
    memberships: 1,
    businesses: 1,
    services: 1,
    staff: 2,
    timeOff: 2,
    clients: 2,
    appointments: 5,
    cashEntries: 2,
    cashClosings: 1,
    posts: 2,
    postPhotos: 2,
    followers: 1,
  });
});

test("a client's export names no other client", async () => {
  assert.ok(!JSON.stringify(await client.get("/me/export")).includes(offlineClient.name));
});

test("a section of more than one chunk is complete and valid JSON", async () => {
  const salon = await openSalon(server);
  const csv = ["Name", ...Array.from({ length: 1200 }, (_unused, index) => `Client ${index}`)].join("\n");
  await salon.owner.post(`${salon.path}/clients/import`, fileForm(csv, "clients.csv"));
  assert.equal((await salon.owner.get("/me/export")).clients.length, 1200);
});

test("the picture archive holds the user's own uploads, byte for byte", async () => {
  const expectedFiles = {};
  for (const url of owner.pictureUrls) expectedFiles[basename(url)] = new Uint8Array(await owner.get(url));
  assert.deepEqual({ ...unzipSync(await owner.get("/me/pictures.zip")) }, expectedFiles);
});
