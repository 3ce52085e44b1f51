import { hash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { migrate } from "@citrine/server/db/migrate";
import { createPool } from "@citrine/server/db/pool";
import { createLog } from "@citrine/server/log";

import { createDatabase, devDatabaseUrl, dropDatabase, onServerOf, withDatabase } from "../api/databases.js";

const SERVER = join(import.meta.dirname, "../../server");
const TEMPLATE_SOURCES = ["migrations", "src/places"];

const digest = (text) => hash("sha1", text).slice(0, 10);
const urlOf = (name) => withDatabase(devDatabaseUrl(), name);

const sourcesDigest = () =>
  digest(
    TEMPLATE_SOURCES.flatMap((folder) => readdirSync(join(SERVER, folder), { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name)))
      .join(),
  );

const buildTemplate = async (admin, name) => {
  const draft = `${name}_draft`;
  const log = createLog("error");
  await createDatabase(urlOf(draft));
  const pool = createPool(urlOf(draft), log);
  await migrate(pool, log).finally(() => pool.end());
  await admin.query(`ALTER DATABASE ${draft} RENAME TO ${name}`);
};

/** Each checkout keeps one migrated database to copy, and makes it again when its sources change. */
const ensureTemplate = () =>
  onServerOf(devDatabaseUrl(), async (admin) => {
    const prefix = `citrine_template_${digest(SERVER)}`;
    const name = `${prefix}_${sourcesDigest()}`;
    await admin.query("SELECT pg_advisory_lock(hashtext($1))", [prefix]);
    const { rows } = await admin.query("SELECT datname FROM pg_database WHERE starts_with(datname, $1)", [prefix]);
    if (!rows.some(({ datname }) => datname === name)) {
      for (const { datname } of rows) await dropDatabase(urlOf(datname));
      await buildTemplate(admin, name);
    }
    return name;
  });

/** A migrated database of its own on the dev PostgreSQL: `{url, drop}`. */
export const createThrowawayDatabase = async () => {
  const url = urlOf(`citrine_throwaway_${randomBytes(6).toString("hex")}`);
  await createDatabase(url, await ensureTemplate());
  return { url, drop: () => dropDatabase(url) };
};
