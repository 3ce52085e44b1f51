import "./clock.js";
import "./handset.js";
import "./logins.js";
import "./outbox.js";

import { follow, restartPhones } from "./page.js";

let running;
follow("/dev/build", ({ build }) => {
  if (running) restartPhones();
  running = build;
});
