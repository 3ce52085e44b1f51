import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { createPool } from "@citrine/server/db/pool";
import { createDiskStore } from "@citrine/server/gateways/diskStore";
import { createLog } from "@citrine/server/log";
import { enqueuePendingCopies } from "@citrine/server/messages/enqueueCopies";
import { startServer } from "@citrine/server/server";
import { readSettings } from "@citrine/server/settings";
import express from "express";

import { createClock } from "./clock.js";
import { devDatabaseUrl } from "./databases.js";
import { createOutbox } from "./outbox.js";
import { devRoutes } from "./routes.js";

export const devSettings = (given) => {
  const PORT = given.PORT || "4000";
  return readSettings({
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    APP_SECRET: "for development only",
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Citrine <hello@citrine.example>",
    MEDIA_DIR: join(import.meta.dirname, "../.data/media"),
    LOG_LEVEL: "warn",
    DATABASE_URL: devDatabaseUrl(),
    ...given,
    PORT,
    // The dev routes give away every sign-in code.
    HOST: "127.0.0.1",
  });
};

const QUEUE_IS_BUSY = `
  SELECT FROM graphile_worker.jobs
  WHERE locked_at > $1 OR (locked_at IS NULL AND run_at <= now() AND attempts < max_attempts)
  UNION ALL SELECT FROM pending_copies LIMIT 1`;

// The queue's backoff follows the database's clock, so setting the dev clock would not bring a retry forward.
const RETRY_FAILED_JOBS = `
  SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
  FROM graphile_worker.jobs WHERE attempts > 0 AND locked_at IS NULL`;

/**
 * The real server with an outbox for mail and SMS and a clock that can be set.
 * `pages` is served before the API, and `world` replaces any part of the outside world.
 */
export const startDevServer = async (settings, { now = null, pages = express.Router(), world = {} } = {}) => {
  const startedAt = new Date();
  const log = world.log ?? createLog(settings.LOG_LEVEL);
  const db = createPool(settings.DATABASE_URL, log, { timeoutMs: settings.DATABASE_TIMEOUT_MS });
  const clock = createClock(now);
  const outbox = createOutbox();
  const mediaStore = await createDiskStore(settings.MEDIA_DIR);

  /** Resolves once all work that is due has been done. */
  const settle = async () => {
    await server.sweep();
    await db.query(RETRY_FAILED_JOBS);
    while ((await db.query(QUEUE_IS_BUSY, [startedAt])).rowCount > 0) {
      await enqueuePendingCopies({ db });
      await sleep(10);
    }
  };
  const setClock = (instant) => {
    clock.set(instant);
    return settle();
  };

  const server = await startServer(
    { settings, log, db, clock, mail: outbox, sms: outbox, mediaStore, ...world },
    { mount: (api) => express().use(devRoutes({ db, clock, outbox, setClock }), pages, api) },
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    settings,
    db,
    clock,
    outbox,
    settle,
    setClock,
    newContext: server.newContext,
    stop: async () => {
      await server.stop();
      await db.end();
    },
  };
};
