import { execFile } from "node:child_process";
import { hash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

import express from "express";

const ROOT = join(import.meta.dirname, "../..");
const EXPORT = join(ROOT, "dev/dist");
const SOURCES = ["app/src", "core/src", "dev/app"];

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Without these, Expo's commands call its servers and announce themselves on the network. */
const EXPO_OPTIONS = {
  cwd: join(ROOT, "dev"),
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
};

export const listSourceFiles = () => [
  ...SOURCES.flatMap((directory) => readdirSync(join(ROOT, directory), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name)),
  join(ROOT, "package-lock.json"),
];

const hashSources = () => hash("sha1", Buffer.concat(listSourceFiles().map((file) => readFileSync(file))));

/** Builds the dev entry's production bundle, unless the last one is of the same sources. */
export const exportApp = async () => {
  const stamp = join(EXPORT, `.${hashSources()}`);
  if (existsSync(stamp)) return;
  await promisify(execFile)(process.execPath, [EXPO_CLI, "export", "-p", "web", "--output-dir", EXPORT], EXPO_OPTIONS);
  writeFileSync(stamp, "");
};

/** Serves that bundle at /app. */
export const exportedAppPages = () =>
  express
    .Router()
    .get("/app", (_request, response) => response.sendFile("index.html", { root: EXPORT }))
    .get(["/_expo/*file", "/assets/*file", "/favicon.ico"], express.static(EXPORT));
