import { hash } from "node:crypto";
import { statSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import { exportApp, listSourceFiles } from "./exportApp.js";

const POLL_INTERVAL_MS = 1000;

// Reading the contents on every poll would stall the API, which shares this process.
const hashModificationTimes = () => {
  const modificationTimes = listSourceFiles().map((file) => statSync(file).mtimeMs);
  return hash("sha1", modificationTimes.join());
};

/** Builds the app, and again whenever its sources change. `onBuilt` receives each build's id. */
export const watchApp = async (onBuilt) => {
  let buildId;
  const buildIfChanged = async () => {
    const currentId = hashModificationTimes();
    if (currentId === buildId) return;
    buildId = currentId;
    await exportApp();
    onBuilt(buildId);
  };
  const pollSources = async () => {
    for (;;) {
      await sleep(POLL_INTERVAL_MS);
      await buildIfChanged().catch((error) => console.error(error.message));
    }
  };

  await buildIfChanged();
  pollSources();
};
