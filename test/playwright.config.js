import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { defineConfig } from "@playwright/test";

// The headless shell comes first: the full browser also builds a window and its toolbar for every context.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser"];

const listCandidatePaths = (name) => process.env.PATH.split(delimiter).map((directory) => join(directory, name));
const chromium = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.flatMap(listCandidatePaths).find(existsSync);
if (!chromium) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its program.");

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
    launchOptions: {
      executablePath: chromium,
      args: [
        "--disable-gpu",
        "--disable-quic",
        // Otherwise each canvas.toBlob waits seconds for an idle period, which a headless page does not get.
        "--enable-blink-features=NoIdleEncodingForWebTests",
      ],
    },
    viewport: { width: 390, height: 844 },
    locale: "en-ES",
    timezoneId: "Europe/Madrid",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "journeys", testDir: "journeys" },
    { name: "tours", testDir: "tours", use: { language: "fr" } },
  ],
});
