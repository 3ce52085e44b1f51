import { LOCALES } from "@citrine/core/locales";

import config from "./playwright.config.js";

const album = (name, use) => ({ name, testDir: "tours", use: { ...use, album: name } });

export default {
  ...config,
  timeout: 300_000,
  projects: [
    ...LOCALES.map((language) => album(language, { language })),
    album("long", { language: "fr", longNames: true }),
  ],
};
