import { join } from "node:path";

import express from "express";

const DEV = join(import.meta.dirname, "..");

/** The page with two phones and the panel. It restarts the phones when `currentBuild()` changes. */
export const panelPages = (currentBuild) =>
  express
    .Router()
    .get("/", (_request, response) => response.sendFile("panel/index.html", { root: DEV }))
    .get(["/panel/:file", "/app/phoneKeys.js", "/demo/logins.js"], express.static(DEV))
    .get("/dev/build", (_request, response) => response.json({ build: currentBuild() }));
