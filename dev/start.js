import { launchDevServer } from "./api/launch.js";
import { loadDemoOnce } from "./demo/loadDemo.js";
import { exportedAppPages } from "./web/exportApp.js";
import { panelPages } from "./web/panelPages.js";
import { watchApp } from "./web/watchApp.js";

// The demo plays weeks of a salon's work in seconds.
process.env.RATE_LIMIT_PER_MINUTE ??= "100000";

let build;
console.log("Preparing the database…");
const server = await launchDevServer({ pages: [panelPages(() => build), exportedAppPages()] });

console.log("Preparing the app and the demo town (a minute or two the first time)…");
await Promise.all([watchApp((name) => (build = name)), loadDemoOnce(server)]);

console.log(`\nCitrine is at ${server.url}`);
