import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { freePort } from "./freePort.js";

const ROOT = join(import.meta.dirname, "../..");

export const PRODUCTION_ENTRY = "server/src/main.js";
export const DEV_ENTRY = "dev/api/main.js";

const postgresVariables = Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name)));

/** Runs an entry with these settings and no others. `ended` resolves to its exit code; `output()` is all it printed. */
export const runEntry = (entry, settings) => {
  const child = spawn(process.execPath, [entry], { cwd: ROOT, env: { ...postgresVariables, ...settings } });
  const printed = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (bytes) => printed.push(bytes));
  const ended = once(child, "close").then(([code]) => code);
  return {
    child,
    ended,
    output: () => Buffer.concat(printed).toString(),
    stop: (signal = "SIGTERM") => {
      child.kill(signal);
      return ended;
    },
  };
};

/** Like `runEntry`, on a free port unless given one. Resolves, with its `url`, once it answers. */
export const startEntry = async (entry, settings) => {
  const PORT = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const running = runEntry(entry, { PORT, PUBLIC_URL: url, ...settings });
  const answers = async () => (await fetch(`${url}/health`).catch(() => null))?.ok;
  while (!(await answers())) {
    if (await Promise.race([running.ended.then(() => true), sleep(50)])) {
      throw new Error(`${entry} ended before it answered:\n${running.output()}`);
    }
  }
  return { ...running, url };
};

/** The production server in a process of its own. `settings` must name DATABASE_URL, MEDIA_DIR and SMTP_URL. */
export const startProductionServer = (settings) =>
  startEntry(PRODUCTION_ENTRY, {
    APP_SECRET: randomBytes(24).toString("hex"),
    MAIL_FROM: "Citrine <hello@citrine.example>",
    ...settings,
  });
