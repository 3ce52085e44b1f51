import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { connectedTo } from "@citrine/dev/api/databases.js";
import { startTcpProxy } from "@citrine/dev/kit/tcpProxy.js";
import { createThrowawayDatabase } from "@citrine/dev/kit/throwawayDatabase.js";

import { createPool } from "../../src/db/pool.js";
import { one } from "../../src/db/statement.js";
import { createLog } from "../../src/log.js";

const TIMEOUT_MS = 1000;
const TEST_OPTIONS = { timeout: 30_000 };

const database = await createThrowawayDatabase();
after(database.drop);

const sleepInDatabase = one("SELECT true AS is_finished FROM pg_sleep($durationMs / 1000.0)");
const pingDatabase = (db) => sleepInDatabase(db, { durationMs: 0 });

/** A pool with three idle connections through a proxy. */
const createProxiedPool = async (t) => {
  const proxy = await startTcpProxy(database.url);
  const pool = createPool(proxy.url, createLog("silent"), { timeoutMs: TIMEOUT_MS, idleTransactionTimeoutMs: 200 });
  // Stopping the proxy closes the pool's connections.
  t.after(proxy.stop);
  await Promise.all([pingDatabase(pool), pingDatabase(pool), pingDatabase(pool)]);
  return { proxy, pool };
};

test("a statement may run longer than the timeout", TEST_OPTIONS, async (t) => {
  const { pool } = await createProxiedPool(t);
  assert.deepEqual(await sleepInDatabase(pool, { durationMs: 1.2 * TIMEOUT_MS }), { isFinished: true });
});

test("a long statement whose response is lost fails as unavailable", TEST_OPTIONS, async (t) => {
  const { proxy, pool } = await createProxiedPool(t);
  const client = await pool.connect();
  client.once("notice", () => {
    proxy.startOutage();
    proxy.endOutage();
  });
  const noticeAndSleep = one("DO 'BEGIN RAISE NOTICE ''started''; PERFORM pg_sleep(0.7); END'");

  await assert.rejects(noticeAndSleep(client), { code: "unavailable" });
});

test("one timeout replaces all the lost connections of the pool", TEST_OPTIONS, async (t) => {
  const { proxy, pool } = await createProxiedPool(t);
  proxy.startOutage();
  proxy.endOutage();

  await assert.rejects(pingDatabase(pool), { code: "unavailable" });
  await assert.doesNotReject(pingDatabase(pool));
});

test("PostgreSQL releases the row locks of a transaction whose connection is lost", TEST_OPTIONS, async (t) => {
  const { proxy, pool } = await createProxiedPool(t);
  const client = await pool.connect();
  await client.query("BEGIN; SELECT FROM migrations FOR UPDATE");
  proxy.startOutage();

  const { rowCount } = await connectedTo(database.url, (db) => db.query("SELECT FROM migrations FOR UPDATE"));
  assert.ok(rowCount > 0);
});

test("a statement sent just after the idle transaction timeout fails as unavailable", TEST_OPTIONS, async (t) => {
  const pool = createPool(database.url, createLog("silent"), { idleTransactionTimeoutMs: 50 });
  const client = await pool.connect();
  t.after(() => client.release(true));
  await client.query("BEGIN");
  // Blocking the event loop keeps PostgreSQL's error unread until the next statement has been sent.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 500);

  await assert.rejects(pingDatabase(client), { code: "unavailable" });
});

test("ending the pool closes a connection that the database no longer answers", TEST_OPTIONS, async (t) => {
  const { proxy, pool } = await createProxiedPool(t);
  proxy.startOutage();

  await assert.doesNotReject(Promise.all([once(pool, "remove"), pool.end()]));
});
