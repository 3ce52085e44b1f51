import { createRequire } from "node:module";

// The app's package is not an ES module to Node, so Playwright compiles its files only when they are required.
const require = createRequire(import.meta.url);

export const { i18nFor } = require("../../app/src/i18n/i18n.js");
export const { strings } = require("../../app/src/i18n/strings.js");
