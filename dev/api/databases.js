import { userInfo } from "node:os";

import pg from "pg";

const DEV_MARK = "Made by Citrine's dev entry";
const EXAMPLE = "  DATABASE_URL=postgres://user:password@localhost:5432/citrine_dev";
const DUPLICATE_DATABASE = "42P04";
const NO_SUCH_DATABASE = "3D000";

const TERMINATE_OWN_CONNECTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = session_user`;

/** Something that the developer has to put right; its message says how. */
export class SetupError extends Error {}

export const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

export const devDatabaseUrl = () => {
  const url = URL.parse(process.env.DATABASE_URL || "postgres://localhost:5432");
  if (!url) throw new SetupError(`DATABASE_URL is not valid. Write it like this:\n${EXAMPLE}`);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return nameOf(url) ? url.href : withDatabase(url, "citrine_dev");
};

const unreachable = (url, error) =>
  new SetupError(
    `PostgreSQL at ${new URL(url).host} did not let us in (${error.message || error.code}).\n` +
      "Start it, or set DATABASE_URL to its address, with a user who may create databases:\n" +
      EXAMPLE,
    { cause: error },
  );

export const connectedTo = async (url, work) => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error) => {
    throw unreachable(url, error);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
};

export const onServerOf = (url, work) => connectedTo(withDatabase(url, "postgres"), work);

export const createDatabase = (url, template = "template0") =>
  onServerOf(url, (client) =>
    client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(nameOf(url))} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
    ),
  );

// Not `WITH (FORCE)`, which fails for a user who is no superuser while autovacuum is running in the database.
export const dropDatabase = (url) =>
  onServerOf(url, async (client) => {
    await client.query(TERMINATE_OWN_CONNECTIONS, [nameOf(url)]);
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(nameOf(url))}`);
  });

const claim = async (client) => {
  const { rows } = await client.query(`
    SELECT datname AS name, shobj_description(oid, 'pg_database') AS mark,
      EXISTS (SELECT FROM pg_stat_user_tables) AS has_tables
    FROM pg_database WHERE datname = current_database()`);
  const [{ name, mark, has_tables: hasTables }] = rows;
  if (mark === DEV_MARK) return;
  if (hasTables) {
    throw new SetupError(
      `The database "${name}" holds data that the dev entry did not make, and dev shows every sign-in code.\n` +
        "Set DATABASE_URL to a new or empty database.",
    );
  }
  await client.query(`COMMENT ON DATABASE ${pg.escapeIdentifier(name)} IS ${pg.escapeLiteral(DEV_MARK)}`);
};

/** Creates the database if it is missing, and refuses one that dev did not make. */
export const openDevDatabase = async (url) => {
  try {
    await connectedTo(url, claim);
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url).catch((refusal) => {
      if (refusal.code !== DUPLICATE_DATABASE) throw unreachable(url, refusal.cause ?? refusal);
    });
    await connectedTo(url, claim);
  }
};
