import { join } from "node:path";

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from "@citrine/dev/kit/chromium.js";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./support/globalSetup.js",
  // Node runs these as they are. Playwright would otherwise pass the whole server through Babel.
  build: { external: ["core", "server", "dev"].map((workspace) => join(import.meta.dirname, "..", workspace, "**")) },
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "journeys", testDir: "journeys" },
    { name: "tours", testDir: "tours", use: { language: "fr" } },
  ],
});
