import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { createDatabase, devDatabaseUrl, dropDatabase, withDatabase } from "@citrine/dev/api/databases.js";
import { startProductionServer } from "@citrine/dev/kit/childServer.js";

test("two servers start and migrate an empty database at the same time", async (context) => {
  const databaseUrl = withDatabase(devDatabaseUrl(), `citrine_throwaway_${randomBytes(6).toString("hex")}`);
  const mediaDirectory = await mkdtemp(join(tmpdir(), "citrine-media-"));
  await createDatabase(databaseUrl);
  context.after(() => Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]));
  const settings = { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory, SMTP_URL: "smtp://127.0.0.1" };
  const startAndStopServer = async () => (await startProductionServer(settings)).stop();

  const exitCodes = await Promise.all([startAndStopServer(), startAndStopServer()]);

  assert.deepEqual(exitCodes, [0, 0]);
});
