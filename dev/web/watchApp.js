import { setTimeout as sleep } from "node:timers/promises";

import { exportApp, sourcesDigest } from "./exportApp.js";

const CHECK_EVERY_MS = 1000;

/** Builds the app, and again whenever its sources change. `onBuilt` gets a name for each build. */
export const watchApp = async (onBuilt) => {
  let tried = sourcesDigest();
  await exportApp();
  onBuilt(tried);

  const keepBuilding = async () => {
    for (;;) {
      await sleep(CHECK_EVERY_MS);
      try {
        if (sourcesDigest() === tried) continue;
        tried = sourcesDigest();
        await exportApp();
        onBuilt(tried);
      } catch (error) {
        console.error(error.message);
      }
    }
  };
  keepBuilding();
};
