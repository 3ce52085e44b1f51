import { LOCALES } from "@citrine/core/locales";

import config from "./playwright.config.js";

const album = (name, use) => ({ name, testDir: "tours", use: { ...use, album: name } });

export default {
  ...config,
  testMatch: /\.(spec|album)\.js$/,
  timeout: 600_000,
  projects: [
    ...LOCALES.map((language) => album(language, { language, withNetworkStates: true })),
    album("long", { language: "fr", longNames: true }),
  ],
};
