import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";

import { signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";

const PROJECT = join(import.meta.dirname, "../../..");

const server = await serverForTests();
const reader = await signUp(server);
const folder = await mkdtemp(join(tmpdir(), "citrine-postcodes-"));
after(() => rm(folder, { recursive: true }));

const line = (country, postcode, town, lat, lng) =>
  [country, postcode, town, "", "", "", "", "", "", lat, lng, 4].join("\t");

const load = async (...lines) => {
  await writeFile(join(folder, "codes.txt"), lines.join("\r\n"));
  const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL };
  const command = ["--prefix", PROJECT, "--no-update-notifier", "run", "postcodes", "--", "codes.txt"];
  return promisify(execFile)("npm", command, { cwd: folder, env });
};

const townOf = async (q, country) => {
  const { items } = await reader.get(`/places?${new URLSearchParams({ q, country })}`);
  return items.find((place) => place.country === country)?.name;
};

test("a file replaces the postcodes of its own countries, and leaves the others", async () => {
  const { stdout } = await load(
    line("DE", "10115", "Berlin", 52.53, 13.38),
    line("GB", "SW1A 1AA", "London", 51.5, -0.14),
  );
  assert.match(stdout, /loaded for DE, GB: 2/);
  assert.equal(await townOf("10115", "DE"), "Berlin");

  await load(`\ufeff${line("DE", "80331", "München", 48.14, 11.57)}`, "");
  const towns = await Promise.all([
    townOf("10115", "DE"),
    townOf("80331", "DE"),
    townOf("sw1a1aa", "GB"),
    townOf("28004", "ES"),
  ]);
  assert.deepEqual(towns, [undefined, "München", "London", "Madrid"]);
});

test("a file with a bad line is refused by its number, and changes nothing", async () => {
  await assert.rejects(load(line("ES", "00001", "Nowhere", 40, -3), "ES,00002,Comma"), { code: 1, stderr: /Line 2 / });
  assert.equal(await townOf("28004", "ES"), "Madrid");
});
